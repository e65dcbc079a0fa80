"""Properties of the committed alarm sounds, measured after decoding."""

import numpy as np
import pytest
import soundfile
from scipy import signal

from lowtide_audio.catalog import ALARM_DIRECTORY, ALARM_IDS
from lowtide_audio.loudness import (
    measure_integrated_loudness,
    measure_momentary_loudness,
    measure_true_peak,
)
from lowtide_audio.signals import SAMPLE_RATE

FILE_NAMES = [f"{alarm_id}_{ending}" for alarm_id in ALARM_IDS for ending in ("60s.ogg", "29s.wav")]


@pytest.fixture(scope="module", params=FILE_NAMES)
def samples(request):
    mono, sample_rate = soundfile.read(ALARM_DIRECTORY / request.param)
    return signal.resample_poly(mono, SAMPLE_RATE, sample_rate)[None]


def measure_quarters(samples):
    return [measure_integrated_loudness(part) for part in np.array_split(samples, 4, axis=1)]


@pytest.mark.parametrize("alarm_id", ALARM_IDS)
def test_android_file_is_60_seconds_of_mono_vorbis(alarm_id):
    info = soundfile.info(ALARM_DIRECTORY / f"{alarm_id}_60s.ogg")
    assert (info.subtype, info.channels, info.duration) == ("VORBIS", 1, 60)


@pytest.mark.parametrize("alarm_id", ALARM_IDS)
def test_ios_file_is_29_seconds_of_mono_linear_pcm(alarm_id):
    info = soundfile.info(ALARM_DIRECTORY / f"{alarm_id}_29s.wav")
    assert (info.subtype, info.channels, info.duration) == ("PCM_16", 1, 29)


def test_first_three_seconds_stay_below_minus_24_lufs(samples):
    assert measure_momentary_loudness(samples[:, : 3 * SAMPLE_RATE]).max() < -24


def test_loudness_rises_by_3_to_10_lu_in_the_second_and_third_quarter(samples):
    steps = np.diff(measure_quarters(samples)[:3])
    assert steps.min() >= 3
    assert steps.max() <= 10


def test_last_quarter_reaches_minus_15_lufs(samples):
    assert measure_quarters(samples)[-1] >= -15


def test_true_peak_is_at_most_minus_1_dbtp(samples):
    assert measure_true_peak(samples) <= -1
