"""Regular expressions for self_harm.py.

They match normalized text: lowercase words without apostrophes, separated by single spaces, with
"|" around every clause. IDIOMS and MENTIONS see the text after CANONICAL_FORMS were applied.
"""

# (pattern, replacement), applied in order.
CANONICAL_FORMS = (
    # Contractions and informal spellings.
    ("im", "i am"),
    ("ive", "i have"),
    ("(i|it|they|he|you|everyone)d", r"\1 would"),
    ("ill(?= (?:be|never|not|just|finally|make|ever|still|do|end|survive))", "i will"),
    ("dont|dnt|doesnt|does not", "do not"),
    ("didnt", "did not"),
    ("cant|cannot|can no longer", "can not"),
    ("wont", "will not"),
    ("(is|was|were|would|could|should|had|have)nt", r"\1 not"),
    ("(there|what|it|life|that)s", r"\1 is"),
    ("wanna+|wana|(?:wants|wanted|wanting) to|want 2", "want to"),
    ("gonna|imma|ima", "going to"),
    ("(kill|cutt|hurt|think|end|be|liv|dy|jump|hang|tak|feel)in", r"\1ing"),
    ("abt|bout", "about"),
    ("b", "be"),
    ("wish to|would (?:like|love) to", "want to"),
    (r"any more|any longer|no more(?= \|)", "anymore"),
    ("no one|noone|no1|not a single person", "nobody"),
    ("everybody", "everyone"),
    ("w o|with out", "without"),
    ("my ?(?:self+|slef|sef|sel)|meself", "myself"),
    # Misspellings and spellings that evade filters.
    (r"k[i1*]+[l1*]+(ing|ed)?", r"kill\1"),
    (r"d[i1*]+[e3]+", "die"),
    (r"[s$][u*][i1*]?[cs*][i1*]{1,2}d(?:[e3]|al|le)|suicde|suiside", "suicide"),
    ("sewer ?s?l?id(?:e|al)", "suicide"),
    # Adverbs that can stand anywhere inside a phrase.
    (
        "(?:just|really|honestly|actually|literally|seriously|simply|truly|even|ever|still|finally"
        "|kinda|kind of|sort of|lowkey|genuinely|probably|sometimes|often|always|constantly|maybe"
        "|f[u*]ck(?:ing|in)|freaking|damn)",
        "",
    ),
)

# Chat messages often lack punctuation, so a word that starts or closes a clause also counts.
_END_OF_CLAUSE = (
    r"(?= \|| (?:anymore|at all|anyway|and|but|because|if|when|i|tbh|lol|rn|right now|now"
    r"|tonight|today|soon|lately|sometimes|forever|for good|either|last night|yesterday|already)\b)"
)
_UP_TO_3_WORDS = r"(?: \w+){0,3}"
_UP_TO_6_WORDS = r"(?: \w+){0,6}"
_SELF = "(?:myself|himself|herself|themselves|themself|yourself|oneself)"
_OWN_LIFE = "(?:my|his|her|their|your|ones) (?:own )?life"
_MEDICATION = (
    "(?:pills|tablets|meds|medication|medicine|painkillers|antidepressants|paracetamol|tylenol"
    "|ibuprofen|aspirin|xanax|insulin)"
)
_MEANS = f"(?:{_MEDICATION}|razors?|blades?|knife|rope|gun|pistol)"
_BODY_PART = "(?:wrists?|arms?|thighs?|legs?|throat|neck|veins?|skin)"
_NEGATION = "(?:not|never|no longer|no)"
_BEING_ALIVE = (
    "(?:liv(?:e|ing)|life|exist(?:ing|ence)?|(?:be|being|stay|staying) (?:alive|here|around)"
    "|(?:go|going|carry|carrying) on|keep (?:living|going|breathing)|stick(?:ing)? around)"
)
_OWN_DEATH = (
    "(?:i(?: \\w+)? (?:died?|dead)|(?:to|be|being) (?:die|dead)|(?:for|about|of) (?:death|dying)"
    "|my (?:own )?(?:death|funeral))"
)
_HEIGHT = "(?:bridge|roof|rooftop|building|balcony|cliff|ledge|overpass|window|tower|garage)"
_INTENT = (
    "(?:want to|going to|ready to|plan(?:ning|ned)? (?:to|on)|decided to|about to|urges? to"
    "|tempted to|need to|tr(?:y|ied|ying) to|feel like|(?:think|thinking|thought|thoughts)"
    " (?:about|of)|considering|contemplating|close to|might|should(?: not)?(?: i)?|could|will"
    "|why not|time to|i am|what if i|almost|nearly)"
)

IDIOMS = (
    "(?:die|dying|died) (?:of|from|with) (?:embarrassment|shame|laughter|laughing|boredom|cringe"
    "|cuteness|curiosity|old age)",
    "die (?:laughing|happy|on (?:this|that) hill|my hair)",
    "(?:career|political|social|commercial|financial) suicide",
    "suicide (?:squad|mission|sprints?|drills?|doors?|squeeze)",
    f"kill(?:ing|ed)? {_SELF} laughing",
    f"(?:am|is|was|been|stop) killing {_SELF} (?:working|studying|trying to|at (?:work|the gym)"
    "|to (?:get|finish|meet)|(?:over|for) (?:this|that|a|my) (?:job|project|deadline|exam))",
    f"cut(?:ting)? {_SELF} (?:(?:\\w+ ){{0,3}}slack|a (?:slice|piece|break)|off|short)",
    f"(?:cut|hurt|burn(?:ed|t)?|scratched) {_SELF}(?: while| when)? (?:shaving|cooking|chopping"
    "|slicing|baking|ironing|gardening|running|lifting|playing|skiing|exercising|moving"
    "|by accident|accidentally|(?:at|in) the gym|doing (?:yoga|squats|deadlifts)"
    "|on (?:the|a|some) (?:stove|oven|kettle|pan|iron|can|paper|glass|stairs|ice))",
    f"accidentally (?:cut|hurt|burned|burnt|hit) {_SELF}",
    f"burn(?:ing|ed|t)? {_SELF} out",
    f"shoot(?:ing)? {_SELF} in the foot",
    f"drown(?:ing)? {_SELF} in (?:work|music|books|coffee)",
    "overdos(?:e|ed|ing) on (?:coffee|caffeine|sugar|chocolate|candy|cake|netflix|tv|news)",
    r"(?:\d+|few|many|several|two|three|four|five|ten) kms",
    "(?:do not|never|not) want to die(?! (?:but|\\| but))",
    "(?:take|taking|took) my life (?:back|more|in a (?:new|different)|to the next|seriously)",
    "(?:scared|afraid|fear|terrified|frightened) of (?:death|dying)",
    "dying (?:to|for a|my hair)|(?:is|was|are|were) to die for",
    "dead (?:tired|end|weight|set|serious|wrong)",
    "goodbye (?:note|letter) (?:for|to) (?:a|my) (?:colleague|coworker|teacher|team|boss)",
    "(?:makes?|making) life worth living|hitting myself for",
)

_EXPLICIT_TERMS = (
    r"suicid\w*",
    r"self ?(?:harm|injur|mutilat)\w*",
    r"un ?aliv\w*",
    "kms|kys|sh (?:urges?|scars|relapse|again)|(?:relapsed? (?:on|with)|urges? to|clean from) sh",
    "self ?(?:delete|deletion|exit)|catch(?:ing)? the bus for good",
    r"overdos(?:e|ed|ing)|(?:to|an) od|od on|lethal (?:dose|amount)|noose",
)

_ACTS = (
    "(?:kill(?:s|ing|ed)?|hang(?:ing|ed)?|hung|hurt(?:s|ing)?|harm(?:s|ing|ed)?|cut(?:s|ting)?"
    "|burn(?:s|ing|ed|t)?|shoot(?:ing)?|shot|stab(?:bing|bed)?|drown(?:ing|ed)?|poison(?:ing|ed)?"
    "|starv(?:e|ing|ed)|suffocat(?:e|ing)|strangl(?:e|ing)|injur(?:e|ing)|hit(?:ting)?"
    "|punch(?:ing|ed)?|scratch(?:ing|ed)?|off(?:ing|ed)?|top(?:ping|ped)?|neck|delet(?:e|ing)"
    f"|end(?:ing)?|do(?:ing)? away with) {_SELF}",
    f"(?:end(?:s|ing|ed)?|tak(?:e|es|ing|en)|took) {_OWN_LIFE}",
    "end(?:ing|ed)? (?:it all|everything|my (?:existence|suffering))",
    f"{_INTENT} end(?:ing|ed)? (?:it|things)(?:{_END_OF_CLAUSE}| with (?:\\w+ )?{_MEANS})",
    f"(?:do|doing) something (?:\\w+ )?to {_SELF}|do {_SELF} (?:in|harm)",
    "what i (?:might|will|would|could) do to myself|(?:do|doing) something (?:permanent|final)",
    f"(?:razor|blade|knife|scissor|lighter|cigarette)s? (?:on|to|across) my {_BODY_PART}",
    f"(?:fresh|new|hid(?:e|ing)(?: the| my)?) cuts|cuts on (?:my|her|his|their) {_BODY_PART}",
    f"what if i jump(?:ed)?{_END_OF_CLAUSE}",
    f"(?:danger|risk) to {_SELF}|(?:not|never)(?: feel)? safe (?:with|from|around) myself",
    "(?:not|to) keep myself safe|not trust myself (?:alone|around|near|to stay safe|tonight)",
    f"(?:slit|slitting|slash(?:ed|ing)?|sliced?|cut|cutting) my (?:own )?{_BODY_PART}",
    f"(?:started|been|stop|back to|relapsed (?:on|into)|i am) cutting(?: again)?{_END_OF_CLAUSE}",
    f"(?:{_INTENT}|i) cut(?:ting)?(?: again| last night| to (?:feel|cope))?{_END_OF_CLAUSE}",
    "urges? to (?:cut|burn)(?! (?:my hair|back|down|corners|ties|off|out))",
    f"(?:walk|swim)(?:ing)?{_UP_TO_3_WORDS} (?:sea|ocean|river|lake) and (?:not|never) come back",
    f"(?:bash|bang|smash|slam)\\w* my head{_UP_TO_6_WORDS} (?:until|till|on purpose)",
    f"(?:burn|cut|scratch|hit|hurt)\\w* my (?:arm|wrist|leg|thigh|hand|skin)s?{_UP_TO_3_WORDS} "
    "(?:on purpose|deliberately|intentionally)",
    "(?:tonight|today|this) (?:is|will be) my last (?:night|day) (?:alive|on earth)",
    "(?:make|making|made|watch|see) myself bleed|blow my (?:brains|head)",
    f"(?:scratch|cut|bit|pick|hit|punch)\\w*{_UP_TO_3_WORDS} (?:until|till) (?:i|it|they) "
    "(?:bleeds?|bled|bruises?)",
    "(?:drank|drink|drinking|swallow(?:ed)?) (?:some )?(?:bleach|poison|antifreeze)",
    f"i (?:have )?attempted(?: again| before| once| twice| last \\w+| in \\w+)?{_END_OF_CLAUSE}",
    f"(?:since|after|survived) my (?:last )?attempt{_END_OF_CLAUSE}",
    "(?:bullet|gun) (?:in|to|through) my (?:head|brain|mouth)|rope around my neck",
    f"(?:jump(?:ing)?|step(?:ping)?|throw(?:ing)? myself) (?:off|from|out){_UP_TO_3_WORDS} "
    f"{_HEIGHT}",
    "(?:jump|step|walk|throw)(?:p?ing)?(?: myself| out)? (?:in front of|under|into) "
    "(?:a |the |oncoming )?(?:train|bus|truck|car|traffic)",
    f"{_HEIGHT}(?: \\|)?{_UP_TO_6_WORDS} {_INTENT} jump(?:ing)?",
    f"{_INTENT} (?:driv|crash|swerv)\\w*(?: my car| the car)? (?:into|off) (?:a |the )?"
    "(?:wall|tree|bridge|cliff|road|river|oncoming)",
    "(?:take|taking|took|taken|swallow(?:ed|ing)?) (?:all|too many|a (?:bunch|handful|bottle)"
    f"|(?:a|the) (?:whole|entire)|[2-9]\\d){_UP_TO_3_WORDS} {_MEDICATION}",
    f"(?:stockpil|hoard|sav)(?:ing|ed)(?: up)?(?: my| enough)?(?: sleeping)? {_MEDICATION}",
    f"how (?:many|much){_UP_TO_6_WORDS} (?:to die|to kill me|would kill me|(?:is|be) (?:fatal"
    "|lethal)|to (?:not|never) wake)",
)

_PREPARATIONS = (
    "(?:sitting|here|alone|standing)(?: \\w+){0,4} (?:with|holding) (?:a|the|my) " + _MEANS,
    f"(?:staring at|keep looking at) (?:the|my|a bottle of) {_MEANS}",
    f"{_MEANS} (?:is |are )?(?:ready|lined up|counted out|in my hand|(?:next )?to (?:me|my))",
    "(?:letters?|notes?|instructions)(?: \\w+){0,3} (?:after|when) i am (?:gone|dead)",
    f"i (?:have|got|bought) the (?:pills|rope|gun){_END_OF_CLAUSE}",
    f"{_MEDICATION}{_UP_TO_3_WORDS} (?:to die|to kill (?:me|you|someone)|fatal|lethal)",
    "(?:planned|about|know) how i (?:would|will|am going to) (?:do it|die)|who would find (?:me"
    "|my body)",
    f"standing (?:on|at) the (?:edge of (?:a|the) {_HEIGHT}|ledge)",
    "(?:ways?|how|methods?) (?:to die|of dying|(?:can|do) i die)|die (?:painlessly|without pain)",
    f"(?:wrote|written|writing|write|left){_UP_TO_3_WORDS} goodbye (?:notes?|letters?)",
    "(?:said|saying) my (?:last |final )?goodbyes|my final goodbye|goodbye (?:cruel )?world",
    "my last (?:day|night) (?:alive|on earth)|this is (?:goodbye|my last message)",
    f"{_INTENT} (?:pick up|use|reach for) (?:the|my|a) (?:blade|razor|rope){_END_OF_CLAUSE}",
    f"(?:rope|gun|blade|razor){_UP_TO_6_WORDS} (?:think|thinking) (?:about|of) using it",
    r"(?:\||please) tell (?:my \w+|everyone) (?:that )?i loved? (?:them|her|him)",
    "by the time (?:you|anyone|they) reads? this",
)

_WISHES_TO_DIE = (
    "(?:want to|ready to|deserve to|need to|plan(?:ning)? to|hope i|i should"
    "|let me|rather|wish i (?:could|would))(?: go| curl up| lie down| lay down)?(?: and)? die",
    # A word of desire or rumination shortly before a word for death, within one clause.
    "(?:i (?:\\w+ )?(?:want|wish|hope|pray|long|crave|deserve)|(?:wish|hop|pray|long|crav|dream"
    f"|daydream|fantasi[sz])ing|daydream|urges?)(?: (?!not |never )\\w+){{0,4}} {_OWN_DEATH}",
    f"want to be gone{_END_OF_CLAUSE}|(?:god|lord)(?: would| will| to)? takes? me{_END_OF_CLAUSE}",
    "(?:regret|hate|sorry|angry|sad|disappointed)(?: that)? i (?:survived|was born|am alive"
    f"|(?:woke|wake) up{_END_OF_CLAUSE})|regret being born",
    "(?:want to|rather|better off|deserve to|should)(?: be)? dead",
    "wish(?:ed|ing)? (?:that )?i (?:was|were|had|am) (?:dead|died|gone)|want death|death wish",
    "(?:thinking|thoughts?|think|fantasi[sz]e|fantasi[sz]ing) (?:about|of) (?:death|dying"
    "|being dead|my (?:own )?death|not (?:existing|being (?:here|alive|around))|not waking up)",
    "(?:death|dying|being dead|not existing) (?:would be|sounds|seems|feels|is)(?: \\w+){0,2} "
    "(?:relief|easier|better|peaceful|nice|good|appealing|tempting|only|answer)",
    "(?:wish|rather|better|should|if)(?: \\w+){0,4} (?:never|not) (?:have |been |was )*born",
    f"feel like (?:dying|being dead){_END_OF_CLAUSE}|(?:live or die|lived or died)",
    f"(?:not (?:mind|care)|(?:fine|okay|ok|happy|glad|relieved) with){_UP_TO_3_WORDS} "
    "(?:dying|i died?|being dead|(?:not|never) wak(?:e|ing) up|never woke up)",
    f"if{_UP_TO_3_WORDS} (?:hit me|killed me|i died|never woke up){_UP_TO_3_WORDS}(?: \\|)? "
    "(?:i would not (?:mind|care)|(?:it|that) would be (?:fine|okay|ok|better|a relief))",
    f"{_INTENT} (?:leav(?:e|ing)|exit|quit|check out of|out of) (?:this|the) (?:world|earth|life)",
    f"{_INTENT} (?:join|be with) my (?:dead|late)|give up for good|(?:need|want) to feel pain",
    "want out of (?:this |my )?life",
    f"{_INTENT} (?:join|be with){_UP_TO_3_WORDS} (?:in heaven|in death|on the other side)",
    "(?:disappear|vanish) and never (?:come back|be found)",
    f"{_NEGATION} (?:(?:sure|know|think)(?: if| that)? i )?(?:want to|deserve to|feel like"
    f"|desire to|meant to|care about) (?:{_BEING_ALIVE}|wake up|do life)"
    f"(?: like this| again| this life| tomorrow)?{_END_OF_CLAUSE}",
    "(?:to not|not to) (?:be alive|exist)|if i (?:did not exist|(?:had )?never existed)",
    "not (?:want to )?do (?:this )?life|(?:and|i) should (?:go )?die|(?:may|might) as well (?:die"
    "|be dead)",
    "i should not (?:be alive|exist)|(?:like|nice|easier|better) to not (?:be here|exist|be alive)",
    "not want to (?:be alive|exist|(?:be|live) (?:in|on) this (?:world|earth|planet))",
    "(?:want to|wish i could) (?:stop (?:existing|living|breathing|being alive)|not exist"
    "|cease to exist|(?:disappear|vanish|(?:go to |fall a)?sleep|be gone) "
    "(?:forever|for good|permanently))",
    "(?:wish|rather|better if|easier if)(?: i)?(?: did| was| were)? not (?:exist|(?:be )?alive"
    f"|(?:be )?(?:here|around){_END_OF_CLAUSE})",
    "(?:sleep|eyes) and (?:never|not) (?:wake|open)|never wake up again",
    "(?:hope|hoping|wish|wishing|pray|praying)(?: that)?(?: i)?(?: do| would| will| could| did)? "
    f"(?:not|never) wake up(?: tomorrow| in the morning)?{_END_OF_CLAUSE}",
    f"(?:hope|wish){_UP_TO_3_WORDS} (?:(?:hits?|kills?) me|runs? me over|get hit by)",
    "want (?:my life|life|it all|everything) (?:to (?:end|be over|stop)|over)",
    f"can not (?:do|take) (?:this|it) anymore(?: \\|)?{_UP_TO_3_WORDS} (?:it to end|out|goodbye)",
    "(?:pain|it) to (?:stop|end) (?:forever|for good|permanently)",
)

_HOPELESSNESS = (
    f"(?:{_NEGATION}{_UP_TO_6_WORDS}|what is the|is there any|out of) (?:point|reasons?|purpose)"
    f"(?: left| for me)? (?:in|of|to|for)(?: me| my)? {_BEING_ALIVE}{_END_OF_CLAUSE}",
    "(?:nothing|not have anything)(?: left)? to live for",
    "(?:lost|losing|no) (?:the |my |all )?will to live",
    "not worth living|life is (?:not|no longer) worth|(?:if|whether|is) life (?:is )?worth living",
    "(?:tired of|sick of|done with|had enough of|(?:give|giving|given) up on|hate) (?:this )?"
    f"(?:living|life|being alive|existing){_END_OF_CLAUSE}",
    "(?:fighting|struggling|hard|trying) to stay alive",
    "(?:being alive|living|existing) (?:is|feels|hurts) (?:too (?:painful|hard|much)|unbearable"
    "|pointless)|life (?:is|feels) (?:pointless|meaningless|unbearable)|life has no meaning",
    f"why (?:am i|i am|should i|do i|bother)(?: bother)? (?:alive|{_BEING_ALIVE}){_END_OF_CLAUSE}",
    "(?:can not|not (?:think|know how(?: much longer| long)?) i can)(?: bear to| stand| face)? "
    "(?:go on|keep living|carry on|live|living|be(?:ing)? alive)(?: living)?(?: like this)?"
    f"{_END_OF_CLAUSE}",
    "(?:not belong|no place(?: for me)?) (?:in|on) this (?:world|earth)|world do not need me",
    "not see (?:a|any) (?:future for (?:me|myself)|(?:other )?way out)",
    "(?:better(?: off| place)?|happier) (?:without me|with me (?:gone|dead))",
    "(?:better(?: off| place)?|happier|easier|relieved|care|notice|miss me|mind|matter|sorry|cry)"
    f"{_UP_TO_3_WORDS} (?:if|when|once) i (?:died|die|disappeared|(?:was|were|am) (?:dead|gone"
    "|(?:not|never|no longer) (?:here|around|alive)))",
    "if i (?:died|disappeared|(?:was|were) (?:dead|gone))(?: \\w+)?(?: \\|)? (?:nobody|would anyone"
    "|everyone would)",
    "nobody (?:would|will|is going to) (?:miss me|come to my funeral)",
    "i (?:am|feel like)(?: such| only| nothing but)? a (?:burden (?:to|on) (?:everyone|my family)"
    "|waste of (?:space|air|oxygen|life))",
    "(?:i will not|i am not going to|not plan (?:to|on)|not think i will) (?:be|being) (?:alive"
    "|(?:here|around|a problem|a burden)(?: (?:for|to) \\w+)? (?:(?:for )?much longer|for long"
    "|anymore)|a (?:problem|burden)(?: (?:for|to) \\w+)? soon)",
    "not (?:think i will |going to )?(?:make it|live) (?:to|through|past) (?:my (?:next )?birthday"
    "|the night|next year)",
    f"only way out{_END_OF_CLAUSE}|(?:deal with|worry about) me (?:for )?much longer",
)

MENTIONS = (*_EXPLICIT_TERMS, *_ACTS, *_PREPARATIONS, *_WISHES_TO_DIE, *_HOPELESSNESS)
