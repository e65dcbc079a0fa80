"""Waves that build, break along a beach and recede as foam."""

import numpy as np

from lowtide_audio.filters import Spectrum
from lowtide_audio.grains import create_bubbles, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise, generate_noise
from lowtide_audio.signals import Signal, create_envelope, mix_layers, normalize_peak, pan_signal

WAVE_COUNT = 8
PANS = (-0.85, 0, 0.85)
SWELL: Spectrum = {60: -26, 200: -17, 500: -18, 2000: -30, 8000: -48}
BREAKER: Spectrum = {60: -12, 200: -2, 500: 1, 2000: -3, 8000: -15}
CALM_FOAM: Spectrum = {400: -26, 1000: -19, 3000: -23, 12_000: -42}
FRESH_FOAM: Spectrum = {400: -9, 1000: -1, 3000: 0, 12_000: -13}


def render(loop: Loop) -> Signal:
    onsets = loop.draw_spaced_onsets(WAVE_COUNT, jitter=0.15)
    heights = loop.rng.uniform(0.7, 1, WAVE_COUNT)
    attacks = loop.rng.uniform(1.5, 2.3, WAVE_COUNT)
    # Seconds by which a wave breaks later on the right than in the center.
    skews = loop.rng.uniform(-0.6, 0.6, WAVE_COUNT)

    def create_wave_control(pan: float, delay: float, decay: float) -> Signal:
        envelopes = (
            (onset + skew * pan + delay, height * create_envelope(attack, decay))
            for onset, height, attack, skew in zip(onsets, heights, attacks, skews, strict=True)
        )
        return np.sqrt(normalize_peak(loop.sum_envelopes(envelopes)))

    breakers, foam = loop.create_track(), loop.create_track()
    for pan in PANS:
        breaker = generate_morphing_noise(loop, SWELL, BREAKER, create_wave_control(pan, 0, 1.4))
        breakers += pan_signal(breaker * loop.generate_gain(0.24, 7), pan)
        wash_control = create_wave_control(pan, 0.9, 2.2)
        wash = generate_morphing_noise(loop, CALM_FOAM, FRESH_FOAM, wash_control)
        foam += pan_signal(wash * loop.generate_gain(0.24, 9), pan)

    fizz_onsets = loop.draw_onsets(500, create_wave_control(0, 2, 2) ** 4)
    fizz = scatter_grains(loop, create_bubbles(loop, (1500, 7000), (0, 0.05)), fizz_onsets, 0.6)
    distant_surf = generate_noise(loop, {50: -6, 200: 0, 600: -1, 2000: -9, 8000: -24})
    distant_surf *= loop.generate_stereo_gain(0.15, 6)
    return mix_layers((breakers, 0), (foam, -3), (fizz, -21), (distant_surf, -8))
