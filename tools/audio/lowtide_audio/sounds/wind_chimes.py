"""Six pentatonic tubes whose clapper swings with the breeze."""

import numpy as np

from lowtide_audio.instruments import strike_tube
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import parse_frequency
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

# In their order around the clapper.
TUBES = ("C#6", "B6", "F#6", "C#7", "E6", "G#6")
SWING_COUNT = 44


def render(loop: Loop) -> Signal:
    breeze = loop.generate_control(0.16)
    chimes = loop.create_track()
    for onset in loop.draw_spaced_onsets(SWING_COUNT, jitter=0.45):
        speed = np.interp(onset, loop.times, breeze)
        index = int(loop.rng.integers(len(TUBES)))
        # A stronger swing rebounds into more of the neighboring tubes.
        rebounds = np.cumsum(loop.rng.uniform(0.12, 0.45, 1 + loop.rng.binomial(4, speed)))
        for delay in rebounds:
            index = (index + loop.rng.choice([-1, 1, 2])) % len(TUBES)
            strike = strike_tube(loop, parse_frequency(TUBES[index])) * loop.rng.uniform(0.15, 1)
            pan = 0.75 * np.sin(2 * np.pi * (index + 0.25) / len(TUBES))
            add_event(chimes, pan_signal(strike, pan), onset + delay)
    air = generate_noise(loop, {80: -4, 300: 0, 1500: -6, 8000: -18}) * (0.4 + breeze)
    return mix_layers((add_reverb(loop, chimes, decay_time=1.4, wet=0.15), 0), (air, -18))
