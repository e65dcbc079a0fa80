"""The unmodulated groove of a record at 33 1/3 rpm: surface noise, dust and recurring scratches."""

import numpy as np

from lowtide_audio.filters import equalize
from lowtide_audio.grains import create_burst, create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

REVOLUTION_SECONDS = 1.8
SCRATCH_COUNT = 9


def render_scratches(loop: Loop) -> Signal:
    """A scratch crosses several turns of the groove, so its pop recurs once per revolution."""
    track = loop.create_track()
    for onset in loop.draw_spaced_onsets(SCRATCH_COUNT, jitter=0.5):
        center, pan = loop.draw_log_uniform(350, 1400), loop.rng.uniform(-0.6, 0.6)
        for turn, gain in enumerate(np.hanning(loop.rng.integers(6, 12))):
            pop = gain * create_burst(loop, center, decay=0.002, quality=0.7)
            add_event(track, pan_signal(pop, pan), onset + turn * REVOLUTION_SECONDS)
    return track


def render(loop: Loop) -> Signal:
    rotation = loop.generate_phase(1 / REVOLUTION_SECONDS)
    warp = 1 + 0.18 * np.sin(rotation) + 0.08 * np.sin(2 * rotation + 1)
    surface = generate_noise(
        loop, {50: -8, 120: -2, 400: -4, 1500: -10, 5000: -12, 14_000: -20}, 0.6
    )
    clicks = create_bursts(loop, (700, 4000), (0.0002, 0.001), quality=0.7)
    dust = scatter_grains(loop, clicks, loop.draw_onsets(170, warp**3), spread=0.6)
    crackle_onsets = loop.draw_onsets(18, loop.generate_gain(0.7, 5) * warp**4)
    crackles = scatter_grains(loop, clicks, crackle_onsets, spread=0.5, pans=(-0.7, 0.7))
    groove = mix_layers(
        (surface * warp, 0), (dust, -14), (crackles, -1), (render_scratches(loop), -10)
    )
    return equalize(groove, {40: 0, 4000: 0, 16_000: -9})
