"""Convolution reverb with a synthetic impulse response."""

import numpy as np

from lowtide_audio.filters import convolve_circular, equalize
from lowtide_audio.loop import Loop
from lowtide_audio.signals import Signal, compute_ramp, create_times, normalize_rms

# (pass band, decay time relative to the mid band): air absorbs high frequencies first.
BANDS: tuple[tuple[dict[float, float], float], ...] = (
    ({20: 0, 500: 0}, 1.1),
    ({700: 0, 2000: 0}, 1.0),
    ({2800: 0, 5000: 0}, 0.7),
    ({7000: 0, 16_000: -3}, 0.4),
)
BUILD_UP_SECONDS = 0.015
TAIL_CORRELATION = 0.25


def create_impulse_response(loop: Loop, decay_time: float) -> Signal:
    times = create_times(1.3 * decay_time)
    response = np.zeros((2, len(times)))
    for band, ratio in BANDS:
        noise = np.sqrt(1 - TAIL_CORRELATION) * loop.rng.normal(size=response.shape)
        noise += np.sqrt(TAIL_CORRELATION) * loop.rng.normal(size=len(times))
        response += equalize(noise, band) * 10 ** (-3 * times / (decay_time * ratio))
    return response * compute_ramp(times / BUILD_UP_SECONDS)


def add_reverb(loop: Loop, dry: Signal, decay_time: float, wet: float) -> Signal:
    """Return stereo with unit RMS; `decay_time` is RT60 and `wet` the tail's share of the power."""
    source = 0.75 * dry + 0.25 * dry[::-1]
    tail = convolve_circular(source, create_impulse_response(loop, decay_time))
    return normalize_rms(np.sqrt(1 - wet) * normalize_rms(dry) + np.sqrt(wet) * normalize_rms(tail))
