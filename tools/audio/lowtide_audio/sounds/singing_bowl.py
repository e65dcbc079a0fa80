"""Three singing bowls tuned to G3, C4 and G4, struck slowly with a felt mallet."""

import numpy as np

from lowtide_audio.instruments import strike_bowl
from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import parse_frequency
from lowtide_audio.signals import SAMPLE_RATE, Signal, add_event, pan_signal

NOTES = ("C4", "C4", "G4", "C4", "C4", "G3")
PANS = {"G3": -0.4, "C4": 0.05, "G4": 0.45}
SWAY_RATE = 0.23


def render(loop: Loop) -> Signal:
    track = loop.create_track()
    for onset, note in zip(loop.draw_spaced_onsets(len(NOTES), jitter=0.08), NOTES, strict=True):
        strike = strike_bowl(loop, parse_frequency(note)) * loop.rng.uniform(0.8, 1)
        sway = 0.3 * np.sin(2 * np.pi * SWAY_RATE * np.arange(len(strike)) / SAMPLE_RATE)
        add_event(track, pan_signal(strike, PANS[note] + sway), onset)
    return add_reverb(loop, track, decay_time=2.5, wet=0.12)
