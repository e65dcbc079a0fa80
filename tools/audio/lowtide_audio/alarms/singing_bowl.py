"""Two small bowls a fifth apart."""

from itertools import cycle

from lowtide_audio.instruments import strike_bowl
from lowtide_audio.loop import Loop
from lowtide_audio.score import parse_frequency
from lowtide_audio.signals import Signal, add_event

NOTES = ("F4", "F4", "C5")
STRIKE_COUNT = 12


def render(loop: Loop) -> Signal:
    track = loop.create_track()
    for onset, note in zip(loop.draw_spaced_onsets(STRIKE_COUNT, jitter=0.03), cycle(NOTES)):
        add_event(track, strike_bowl(loop, parse_frequency(note)), onset)
    return track
