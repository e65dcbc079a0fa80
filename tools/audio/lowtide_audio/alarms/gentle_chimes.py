"""Rising pentatonic figures on tubular chimes."""

from lowtide_audio.instruments import strike_tube
from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import convert_key_to_frequency, parse_bars
from lowtide_audio.signals import Signal, add_event

BARS = 4 * ("D5 F#5 A5 D6:1 A5", "E5 A5 B5 E6:1 B5", "F#5 A5 D6 F#6:1 E6", "B5 A5 F#5 A5:1 D6")
BEATS_PER_BAR = 4
LEAD_IN_SECONDS = 0.6


def render(loop: Loop) -> Signal:
    beat_seconds = loop.duration / (len(BARS) * BEATS_PER_BAR)
    track = loop.create_track()
    for note in parse_bars(BARS, BEATS_PER_BAR, default_beats=0.5):
        strike = strike_tube(loop, convert_key_to_frequency(note.key))
        add_event(track, strike, LEAD_IN_SECONDS + note.beat * beat_seconds)
    return add_reverb(loop, track, decay_time=1.5, wet=0.15)
