"""Air rising through water: round bubbles in short strings, with a fine fizz."""

import numpy as np

from lowtide_audio.grains import create_bubble, create_bubbles, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

STRING_COUNT = 110


def render_strings(loop: Loop) -> Signal:
    """Each string begins with a large bubble, and smaller, higher ones follow it."""
    track = loop.create_track()
    for onset in loop.draw_spaced_onsets(STRING_COUNT, jitter=0.5):
        pitch, pan = loop.draw_log_uniform(240, 620), loop.rng.uniform(-0.8, 0.8)
        delays = np.cumsum(loop.rng.uniform(0.03, 0.13, loop.rng.integers(3, 9)))
        for index, delay in enumerate(delays):
            frequency = pitch * 1.08**index * loop.rng.lognormal(0, 0.18)
            bubble = create_bubble(frequency, rise=loop.rng.uniform(0.08, 0.25), sustain=0.8)
            gain = 0.88**index * loop.rng.uniform(0.5, 1)
            add_event(track, pan_signal(gain * bubble, pan), onset + delay)
    return track


def render(loop: Loop) -> Signal:
    small_bubbles = create_bubbles(loop, (700, 3200), rises=(0.04, 0.18))
    fizz_onsets = loop.draw_onsets(45, loop.generate_gain(0.7, 4))
    fizz = scatter_grains(loop, small_bubbles, fizz_onsets, spread=0.7)
    water = generate_noise(loop, {60: -3, 200: 0, 700: -5, 3000: -14, 10_000: -26})
    bubbles = add_reverb(loop, mix_layers((render_strings(loop), 0), (fizz, -8)), 0.45, wet=0.2)
    return mix_layers((bubbles, 0), (water * loop.generate_stereo_gain(0.25, 4), -15))
