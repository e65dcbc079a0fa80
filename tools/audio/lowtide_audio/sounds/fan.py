"""A table fan: airflow chopped by the blades, housing resonances and motor hum."""

import numpy as np

from lowtide_audio.filters import apply_resonances
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers, pan_signal

ROTATION_RATE = 17.5
BLADE_COUNT = 3
HOUSING_RESONANCES = (290, 430, 560, 1040, 1480, 2250)
# {harmonic of the blade-pass frequency: amplitude}
BLADE_HARMONICS = {1: 0.6, 2: 1, 3: 0.6, 4: 0.55, 5: 0.3, 6: 0.25, 8: 0.2}


def render(loop: Loop) -> Signal:
    rotation = loop.generate_phase(ROTATION_RATE * loop.generate_gain(0.002, 0.3))
    air = generate_noise(loop, {60: -14, 200: -4, 500: 0, 1500: -5, 5000: -12, 14_000: -24}, 0.55)
    air *= 1 + 0.14 * np.sin(BLADE_COUNT * rotation) + 0.08 * np.sin(rotation)
    housing = apply_resonances(air, HOUSING_RESONANCES, quality=16)
    hum = np.zeros(loop.frame_count)
    for harmonic, amplitude in BLADE_HARMONICS.items():
        hum += amplitude * np.sin(harmonic * BLADE_COUNT * rotation) * loop.generate_gain(0.2, 3)
    fan = mix_layers((air, 0), (housing, -10), (pan_signal(hum, 0), -8))
    return add_reverb(loop, fan, decay_time=0.35, wet=0.15)
