"""Night traffic from an upper window: a distant rumble and cars passing in both directions."""

import numpy as np

from lowtide_audio.filters import Spectrum
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise, generate_narrowband_noise, generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers, pan_signal

CAR_COUNT = 14
FAR: Spectrum = {60: -3, 200: -7, 450: -8, 850: -5, 2000: -18, 8000: -48}
NEAR: Spectrum = {60: -5, 200: -8, 450: -7, 1000: 0, 2000: -5, 8000: -24}
DOPPLER_SHIFT = 0.04


def render_car(loop: Loop, passing_time: float) -> Signal:
    elapsed = (loop.times - passing_time + loop.duration / 2) % loop.duration - loop.duration / 2
    # Position along the road, in multiples of the listener's distance from it.
    position = elapsed / loop.rng.uniform(1.1, 2.4)
    proximity = np.exp(-((elapsed / 12) ** 2)) / np.hypot(1, position)
    bearing = position * proximity
    tires = generate_morphing_noise(loop, FAR, NEAR, proximity)
    firing_rate = loop.rng.uniform(55, 95) * (1 - DOPPLER_SHIFT * bearing)
    engine = sum(generate_narrowband_noise(loop, n * firing_rate, 6) / n for n in (1, 2, 3))
    car = (tires + 0.25 * engine) * proximity * loop.rng.uniform(0.5, 1)
    return pan_signal(car, 0.85 * loop.rng.choice([-1, 1]) * bearing)


def render(loop: Loop) -> Signal:
    cars = loop.create_track()
    for passing_time in loop.draw_spaced_onsets(CAR_COUNT, jitter=0.4):
        cars += render_car(loop, passing_time)
    distant = generate_noise(loop, {35: -4, 63: 0, 200: -4, 450: -6, 900: -4, 2000: -13, 8000: -34})
    distant *= loop.generate_stereo_gain(0.1, 0.2)
    return mix_layers((add_reverb(loop, cars, decay_time=1.1, wet=0.3), 0), (distant, -4))
