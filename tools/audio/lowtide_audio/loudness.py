"""ITU-R BS.1770 loudness and true peak of 48 kHz signals with shape (channels, frames)."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from scipy import signal

from lowtide_audio.signals import SAMPLE_RATE, Signal

K_WEIGHTING = (
    (1.53512485958697, -2.69169618940638, 1.19839281085285, 1, -1.69065929318, 0.73248077422),
    (1, -2, 1, 1, -1.99004745483398, 0.99007225036621),
)
HOP_FRAMES = SAMPLE_RATE // 10
ABSOLUTE_GATE_LUFS = -70
RELATIVE_GATE_LU = -10


def measure_momentary_loudness(samples: Signal) -> Signal:
    """Return LUFS of 400 ms blocks, 100 ms apart. Mono counts as two identical channels."""
    power = 2 * np.mean(signal.sosfilt(K_WEIGHTING, samples) ** 2, axis=0)
    hops = power[: len(power) // HOP_FRAMES * HOP_FRAMES].reshape(-1, HOP_FRAMES).mean(axis=1)
    return np.asarray(10 * np.log10(sliding_window_view(hops, 4).mean(axis=1) + 1e-12) - 0.691)


def average_loudness(blocks: Signal) -> float:
    return float(10 * np.log10(np.mean(10 ** (blocks / 10))))


def measure_integrated_loudness(samples: Signal) -> float:
    blocks = measure_momentary_loudness(samples)
    blocks = blocks[blocks > ABSOLUTE_GATE_LUFS]
    return average_loudness(blocks[blocks > average_loudness(blocks) + RELATIVE_GATE_LU])


def measure_true_peak(samples: Signal) -> float:
    """Return dBTP by fourfold oversampling."""
    oversampled = signal.resample_poly(samples, 4, 1, axis=-1, padtype="wrap")
    return float(20 * np.log10(np.abs(oversampled).max()))
