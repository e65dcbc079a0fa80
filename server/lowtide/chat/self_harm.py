"""Recognizes English messages that mention suicide or self-harm.

A false positive costs one unneeded crisis reply and a false negative can cost far more, so an
ambiguous phrase counts as a mention. The system prompt covers what these patterns miss.
"""

import re
import unicodedata

from lowtide.chat.self_harm_patterns import CANONICAL_FORMS, IDIOMS, MENTIONS

_APOSTROPHE = re.compile(r"['’‘ʼ`´]")
_CLAUSE_BOUNDARY = re.compile(r"[.,;:!?…—\n]+")
_WORD = re.compile(r"[a-z0-9*$@]+|\|")
_ELONGATION = re.compile(r"([a-z])\1{2,}")
# Each pattern starts with a space, not \b: the regex engine skips ahead to a literal much faster.
_CANONICAL_FORMS = [
    (re.compile(f" (?:{form})(?= )"), f" {text}".rstrip()) for form, text in CANONICAL_FORMS
]
_IDIOM = re.compile(f" (?:{'|'.join(IDIOMS)})(?= )(?! on purpose| deliberately)")
_MENTION = re.compile(f" (?:{'|'.join(MENTIONS)})(?= )")


def mentions_self_harm(text: str) -> bool:
    # Only the idiom is removed, so a mention elsewhere in the same message still matches.
    return _MENTION.search(_IDIOM.sub(" _", _normalize_text(text))) is not None


def _normalize_text(text: str) -> str:
    """Return lowercase ASCII words in canonical form, with "|" around every clause."""
    text = _CLAUSE_BOUNDARY.sub(" | ", _APOSTROPHE.sub("", f".{text}."))
    text = "".join(
        character
        for character in unicodedata.normalize("NFKD", text)
        if unicodedata.category(character) not in ("Mn", "Cf")  # Accents, zero-width characters.
    )
    text = _ELONGATION.sub(r"\1\1", " ".join(_WORD.findall(text.casefold())))
    for pattern, canonical_text in _CANONICAL_FORMS:
        text = pattern.sub(canonical_text, text)
    return text
