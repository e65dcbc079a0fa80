"""Distant rolling thunder over light rain."""

import numpy as np

from lowtide_audio.filters import Spectrum, equalize
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, create_envelope, mix_layers, normalize_peak, pan_signal
from lowtide_audio.sounds import rain

ROLL_COUNT = 7
ECHO_COUNT = 5
TAIL: Spectrum = {35: -19, 70: -15, 150: -21, 400: -38, 1000: -58, 3000: -80}
PEAK: Spectrum = {35: -9, 70: -2, 150: 1, 400: -1, 1000: -9, 3000: -27}


def create_roll_control(loop: Loop, onsets: Signal) -> Signal:
    """Return 0 to 1: a main peal at each onset, followed by weaker echoes."""
    envelopes = []
    for onset in onsets:
        strength = loop.rng.uniform(0.7, 1)
        envelopes.append((onset, strength * create_envelope(loop.rng.uniform(0.5, 1), 3)))
        for delay in loop.rng.uniform(1, 6.5, ECHO_COUNT):
            echo = create_envelope(loop.rng.uniform(0.1, 0.4), loop.rng.uniform(0.3, 1))
            envelopes.append((onset + delay, strength * loop.rng.uniform(0.15, 0.4) * echo))
    return np.asarray(normalize_peak(np.tanh(1.3 * loop.sum_envelopes(envelopes))) ** 0.7)


def render(loop: Loop) -> Signal:
    onsets = loop.draw_spaced_onsets(ROLL_COUNT, jitter=0.2)
    rumble = loop.create_track()
    for pan in (-0.8, 0, 0.8):
        control = create_roll_control(loop, onsets + loop.rng.uniform(0, 0.7, ROLL_COUNT))
        roughness = loop.generate_gain(0.2, 1.5) * loop.generate_gain(0.4, 9)
        rumble += pan_signal(generate_morphing_noise(loop, TAIL, PEAK, control) * roughness, pan)
    rumble = add_reverb(loop, rumble, decay_time=1.5, wet=0.45)
    soft_rain = equalize(rain.render(loop), {100: 0, 1500: 0, 12_000: -10})
    return mix_layers((rumble, 0), (soft_rain, -16.5))
