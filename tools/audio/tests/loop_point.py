"""Measures the junction of a loop's end and start against the interior of the same loop."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from lowtide_audio.signals import SAMPLE_RATE

# Excluded from the interior, so that a fade is not compared with itself.
GUARD_FRAMES = 2 * SAMPLE_RATE
POWER_FLOOR = 1e-12


def convert_to_db(power):
    return 10 * np.log10(power + POWER_FLOOR)


def measure_click_db(samples):
    """Return the peak second difference at the junction over its interior 99.9th percentile."""
    junction = np.concatenate([samples[:, -3:], samples[:, :3]], axis=1)
    interior = samples[:, GUARD_FRAMES:-GUARD_FRAMES]
    limit = np.percentile(np.diff(interior, 2) ** 2, 99.9)
    return convert_to_db(np.max(np.diff(junction, 2) ** 2)) - convert_to_db(limit)


def measure_dip_db(samples, block_frames=SAMPLE_RATE // 50):
    """Return how far the quieter of the two end blocks is below the quietest interior block."""
    power = np.mean(samples**2, axis=0)
    interior = sliding_window_view(power[GUARD_FRAMES:-GUARD_FRAMES], block_frames)[::block_frames]
    edge = min(power[:block_frames].mean(), power[-block_frames:].mean())
    return convert_to_db(interior.mean(axis=1).min()) - convert_to_db(edge)
