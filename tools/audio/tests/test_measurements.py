"""The measurements that the file tests rely on, checked with signals of known properties."""

import numpy as np
import pytest
from loop_point import measure_click_db, measure_dip_db

from lowtide_audio.loudness import measure_integrated_loudness, measure_true_peak
from lowtide_audio.signals import SAMPLE_RATE, create_times

TIMES = create_times(10)


def create_sine(frequency, phase=0):
    return np.tile(np.sin(2 * np.pi * frequency * TIMES + phase), (2, 1))


def create_noise():
    return np.random.default_rng(0).normal(size=(2, len(TIMES)))


def test_stereo_1_khz_sine_at_minus_23_dbfs_measures_minus_23_lufs():
    samples = create_sine(1000) * 10 ** (-23 / 20)
    assert measure_integrated_loudness(samples) == pytest.approx(-23, abs=0.1)


def test_integrated_loudness_excludes_silence():
    samples = np.pad(create_sine(1000) * 10 ** (-23 / 20), ((0, 0), (0, len(TIMES))))
    assert measure_integrated_loudness(samples) == pytest.approx(-23, abs=0.1)


def test_true_peak_includes_peaks_between_samples():
    samples = create_sine(SAMPLE_RATE / 4, phase=np.pi / 4)
    assert measure_true_peak(samples) == pytest.approx(0, abs=0.2)


def test_tone_with_whole_cycles_has_no_click():
    assert measure_click_db(create_sine(220)) < 1


def test_tone_cut_within_a_cycle_has_a_click():
    assert measure_click_db(create_sine(220.01)) > 20


def test_continuous_noise_has_no_dip():
    assert measure_dip_db(create_noise()) < 1


def test_trailing_padding_is_a_dip():
    assert measure_dip_db(np.pad(create_noise(), ((0, 0), (0, SAMPLE_RATE // 40)))) > 20


def test_fade_in_is_a_dip():
    assert measure_dip_db(create_noise() * np.minimum(TIMES, 1)) > 20
