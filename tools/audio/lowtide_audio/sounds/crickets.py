"""A summer night: three field crickets, a distant chorus of tree crickets and still air."""

import numpy as np

from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_narrowband_noise, generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import (
    Signal,
    add_event,
    create_times,
    integrate_phase,
    mix_layers,
    pan_signal,
)

# (carrier frequency, chirps per second, pulses per chirp, pan, level in dB)
CRICKETS = ((3850, 1.9, 4, -0.55, 0), (4250, 2.35, 3, 0.65, -3), (4600, 1.45, 5, 0.05, -8))
PULSE_SECONDS = 0.019
PULSE_PERIOD_SECONDS = 0.031


def create_pulse(carrier: float) -> Signal:
    """Return one wing stroke, whose pitch falls slightly as the wing slows."""
    position = create_times(PULSE_SECONDS) / PULSE_SECONDS
    phase = integrate_phase(carrier * (1.02 - 0.06 * position**2))
    return np.asarray(np.sin(np.pi * position) ** 1.5 * (np.sin(phase) + 0.02 * np.sin(2 * phase)))


def render_cricket(loop: Loop, carrier: float, chirp_rate: float, pulse_count: int) -> Signal:
    track = np.zeros(loop.frame_count)
    for onset in loop.draw_spaced_onsets(round(chirp_rate * loop.duration), jitter=0.08):
        pulse = create_pulse(carrier * loop.rng.normal(1, 0.004))
        for index in range(pulse_count - (loop.rng.random() < 0.15)):
            gain = min(1, 0.55 + 0.25 * index) * loop.rng.uniform(0.85, 1)
            add_event(track, gain * pulse, onset + index * PULSE_PERIOD_SECONDS)
    return track * loop.generate_gain(0.25, 0.12)


def render(loop: Loop) -> Signal:
    crickets = mix_layers(
        *(
            (pan_signal(render_cricket(loop, carrier, rate, pulse_count), pan), level_db)
            for carrier, rate, pulse_count, pan, level_db in CRICKETS
        )
    )
    chorus = loop.create_track()
    for carrier, rate, pan in ((2550, 2.1, -0.8), (2750, 2.3, 0.8)):
        pulsation = 1 + 0.6 * np.sin(loop.generate_phase(rate * loop.generate_gain(0.04, 0.3)))
        trill = 1 + 0.7 * np.sin(loop.generate_phase(22 * rate))
        chorus += pan_signal(generate_narrowband_noise(loop, carrier, 160) * pulsation * trill, pan)
    air = generate_noise(loop, {60: -2, 150: 0, 500: -3, 2000: -10, 10_000: -20})
    return mix_layers((add_reverb(loop, crickets, 0.6, wet=0.12), 0), (chorus, -12), (air, -8))
