"""Circular filters: the output of a seamless loop is a seamless loop."""

from collections.abc import Iterable, Mapping

import numpy as np
from scipy import fft, interpolate

from lowtide_audio.signals import SAMPLE_RATE, Signal, convert_db_to_gain

# {frequency: level in dB}, in ascending order of frequency.
Spectrum = Mapping[float, float]

OUT_OF_RANGE_DB_PER_OCTAVE = -18


def get_bin_frequencies(frame_count: int) -> Signal:
    """Return the real FFT's bin frequencies, with DC offset so that its logarithm is finite."""
    return np.asarray(np.maximum(fft.rfftfreq(frame_count, 1 / SAMPLE_RATE), 1e-3))


def interpolate_spectrum(spectrum: Spectrum, frequencies: Signal) -> Signal:
    """Return levels in dB: smooth between the points of `spectrum`, rolling off outside them."""
    knots, octaves = np.log2(list(spectrum)), np.log2(frequencies)
    clipped = np.clip(octaves, knots[0], knots[-1])
    levels = interpolate.PchipInterpolator(knots, list(spectrum.values()))(clipped)
    return np.asarray(levels + OUT_OF_RANGE_DB_PER_OCTAVE * np.abs(octaves - clipped))


def apply_response(signal: Signal, response: Signal) -> Signal:
    return np.asarray(fft.irfft(fft.rfft(signal) * response, signal.shape[-1]))


def equalize(signal: Signal, gains: Spectrum) -> Signal:
    levels = interpolate_spectrum(gains, get_bin_frequencies(signal.shape[-1]))
    return apply_response(signal, convert_db_to_gain(levels))


def convolve_circular(signal: Signal, impulse_response: Signal) -> Signal:
    return apply_response(signal, fft.rfft(impulse_response, signal.shape[-1]))


def apply_resonances(signal: Signal, centers: Iterable[float], quality: float) -> Signal:
    """Filter by parallel second-order band-passes, each with unit gain at its center."""
    frequencies = get_bin_frequencies(signal.shape[-1])
    response = sum(1 / (1 + 1j * quality * (frequencies / c - c / frequencies)) for c in centers)
    return apply_response(signal, np.asarray(response))
