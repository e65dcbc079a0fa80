"""Final level and peak control."""

import numpy as np
from scipy import ndimage

from lowtide_audio.filters import equalize
from lowtide_audio.loudness import measure_integrated_loudness
from lowtide_audio.signals import (
    Signal,
    compute_ramp,
    convert_db_to_gain,
    count_frames,
    create_times,
)

LOOP_LOUDNESS_LUFS = -25.0
# Vorbis overshoots by up to 1.5 dB, and decoded loops must stay below -6 dBFS.
LOOP_CEILING_DBFS = -7.5
ALARM_FINAL_LOUDNESS_LUFS = -13.0
ALARM_CEILING_DBFS = -2.0
ALARM_RISE_DB = 20
ALARM_RISE_FRACTION = 0.7
ALARM_FADE_SECONDS = 1.0
LIMITER_WINDOW_SECONDS = 0.004
LIMITER_PASS_COUNT = 4


def limit_peaks(samples: Signal, ceiling_dbfs: float) -> Signal:
    """Apply a circular look-ahead limiter with one gain for all channels."""
    ceiling = convert_db_to_gain(ceiling_dbfs)
    gain = ceiling / np.maximum(np.abs(samples).max(axis=0), ceiling)
    width = count_frames(LIMITER_WINDOW_SECONDS) + 1
    gain = ndimage.minimum_filter1d(gain, 2 * width - 1, mode="wrap")
    for _ in range(2):
        gain = ndimage.uniform_filter1d(gain, width, mode="wrap")
    return np.asarray(samples * gain)


def set_loudness(samples: Signal, loudness_lufs: float, ceiling_dbfs: float) -> Signal:
    """Normalize and limit; later passes restore the loudness that the limiter removed."""
    for _ in range(LIMITER_PASS_COUNT):
        gain = convert_db_to_gain(loudness_lufs - measure_integrated_loudness(samples))
        samples = limit_peaks(samples * gain, ceiling_dbfs)
    return samples


def master_loop(samples: Signal) -> Signal:
    audible = equalize(samples, {30: 0, 18_000: 0})
    return set_loudness(audible, LOOP_LOUDNESS_LUFS, LOOP_CEILING_DBFS)


def master_alarm(samples: Signal, duration: int) -> Signal:
    """Return the first `duration` seconds in mono, rising linearly in dB to the final loudness."""
    times = create_times(duration)
    # A phone speaker cannot reproduce bass, which would only consume headroom.
    mono = equalize(samples.mean(axis=0, keepdims=True), {200: 0, 8000: 0})[:, : len(times)]
    progress = np.minimum(times / (ALARM_RISE_FRACTION * duration), 1)
    crescendo = convert_db_to_gain(ALARM_RISE_DB * (progress - 1))
    fades = compute_ramp(np.minimum(times, duration - times) / ALARM_FADE_SECONDS)
    return set_loudness(mono, ALARM_FINAL_LOUDNESS_LUFS, ALARM_CEILING_DBFS) * crescendo * fades
