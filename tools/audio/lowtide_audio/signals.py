"""Signal types and elementary operations.

A mono signal has shape (frames,) and a stereo signal (2, frames). Times are in seconds,
frequencies in hertz, and a pan runs from -1 (left) to 1 (right).
"""

from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 48_000

Signal = NDArray[np.float64]


def count_frames(duration: float) -> int:
    return round(duration * SAMPLE_RATE)


def create_times(duration: float) -> Signal:
    return np.arange(count_frames(duration), dtype=np.float64) / SAMPLE_RATE


def convert_db_to_gain(level_db: float | Signal) -> Signal:
    return np.asarray(10 ** (level_db / 20))


def normalize_rms(signal: Signal) -> Signal:
    return np.asarray(signal / np.sqrt(np.mean(signal**2)))


def normalize_peak(signal: Signal) -> Signal:
    return np.asarray(signal / np.abs(signal).max())


def mix_layers(*layers: tuple[Signal, float]) -> Signal:
    """Sum (signal, level_db) pairs, each signal scaled to that RMS level."""
    return np.asarray(sum(normalize_rms(layer) * convert_db_to_gain(db) for layer, db in layers))


def pan_signal(mono: Signal, pan: float | Signal) -> Signal:
    """Return stereo by the constant-power law; `pan` may vary per frame."""
    angle = (pan + 1) * np.pi / 4
    return np.stack([mono * np.cos(angle), mono * np.sin(angle)])


def add_event(track: Signal, event: Signal, onset: float) -> None:
    """Add `event` to `track` in place; frames beyond the end of `track` wrap to its start."""
    frame_count = track.shape[-1]
    start = count_frames(onset) % frame_count
    while event.shape[-1] > 0:
        length = min(event.shape[-1], frame_count - start)
        track[..., start : start + length] += event[..., :length]
        event, start = event[..., length:], 0


def compute_ramp(position: Signal) -> Signal:
    """Return a raised-cosine step: 0 where `position` <= 0 and 1 where `position` >= 1."""
    return np.asarray(np.sin(np.pi / 2 * np.clip(position, 0, 1)) ** 2)


def create_envelope(attack: float, decay: float) -> Signal:
    """Return a smooth attack and an exponential decay with time constant `decay`, ending at 0."""
    times = create_times(attack + 7 * decay)
    tail = np.exp(-np.maximum(times - attack, 0) / decay)
    return compute_ramp(times / attack) * tail * compute_ramp((times[-1] - times) / decay)


def create_contour(points: Mapping[float, float], duration: float) -> Signal:
    """Interpolate {time: value} `points` linearly over `duration`."""
    return np.asarray(np.interp(create_times(duration), list(points), list(points.values())))


def integrate_phase(frequencies: Signal) -> Signal:
    """Return the phase in radians of an oscillator with the given frequency per frame."""
    return 2 * np.pi * np.cumsum(frequencies) / SAMPLE_RATE
