"""Seamless noise. Spectra here are power per octave, so a constant level is pink noise."""

import numpy as np
from scipy import fft, signal

from lowtide_audio.filters import (
    Spectrum,
    apply_response,
    get_bin_frequencies,
    interpolate_spectrum,
)
from lowtide_audio.loop import Loop
from lowtide_audio.signals import Signal, convert_db_to_gain, normalize_rms

HOP_FRAMES = 480
OVERLAP_COUNT = 4


def generate_white_noise(loop: Loop, correlation: float) -> Signal:
    """Return stereo white noise with the given correlation between its channels."""
    common = np.sqrt(correlation) * loop.rng.normal(size=loop.frame_count)
    separate = np.sqrt(1 - correlation) * loop.rng.normal(size=(2, loop.frame_count))
    return np.asarray(common + separate)


def generate_noise(loop: Loop, spectrum: Spectrum, correlation: float = 0.35) -> Signal:
    """Return stationary stereo noise with unit RMS."""
    frequencies = get_bin_frequencies(loop.frame_count)
    response = convert_db_to_gain(interpolate_spectrum(spectrum, frequencies)) / frequencies**0.5
    return normalize_rms(apply_response(generate_white_noise(loop, correlation), response))


def generate_room_tone(loop: Loop) -> Signal:
    """Return the background noise of a quiet room."""
    return generate_noise(loop, {60: 0, 300: -2, 2000: -10, 10_000: -20})


def generate_morphing_noise(loop: Loop, low: Spectrum, high: Spectrum, control: Signal) -> Signal:
    """Return mono noise with unit RMS: spectrum `low` where `control` is 0, `high` where it is 1.

    Random short-time spectra are overlap-added around the loop.
    """
    window = signal.get_window("hann", OVERLAP_COUNT * HOP_FRAMES)
    frequencies = get_bin_frequencies(len(window))
    weights = np.roll(control[::HOP_FRAMES], -OVERLAP_COUNT // 2)[:, None]
    levels = (1 - weights) * interpolate_spectrum(low, frequencies)
    levels += weights * interpolate_spectrum(high, frequencies)
    bins = loop.rng.normal(size=levels.shape) + 1j * loop.rng.normal(size=levels.shape)
    segments = fft.irfft(bins * convert_db_to_gain(levels) / frequencies**0.5) * window
    hops = segments.reshape(len(segments), OVERLAP_COUNT, HOP_FRAMES)
    summed = sum(np.roll(hops[:, index], index, axis=0) for index in range(OVERLAP_COUNT))
    return normalize_rms(np.ravel(summed))


def generate_narrowband_noise(loop: Loop, center: float | Signal, bandwidth: float) -> Signal:
    """Return a mono noise band around `center`, which may vary per frame."""
    phase = loop.generate_phase(center)
    in_phase, quadrature = (loop.generate_modulator(bandwidth / 2) for _ in range(2))
    return np.asarray(in_phase * np.cos(phase) + quadrature * np.sin(phase))
