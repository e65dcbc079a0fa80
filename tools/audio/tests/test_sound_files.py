"""Properties of every committed loop, measured after decoding."""

import numpy as np
import pytest
import soundfile
from loop_point import measure_click_db, measure_dip_db
from scipy import signal

from lowtide_audio.catalog import SOUND_DIRECTORY, SOUNDS, get_sound_path
from lowtide_audio.loudness import (
    measure_integrated_loudness,
    measure_momentary_loudness,
    measure_true_peak,
)
from lowtide_audio.signals import SAMPLE_RATE

PATHS = sorted([*SOUND_DIRECTORY.glob("*.ogg"), *SOUND_DIRECTORY.glob("*.flac")])
MIX_SLOT_COUNT = 3
DECODED_BYTES_PER_FRAME = 8


@pytest.fixture(scope="module", params=PATHS, ids=lambda path: path.stem)
def path(request):
    return request.param


@pytest.fixture(scope="module")
def samples(path):
    return np.ascontiguousarray(soundfile.read(path, always_2d=True)[0].T)


@pytest.fixture(scope="module")
def spectrum(samples):
    """(frequencies, share of the total power at each)."""
    frequencies, density = signal.welch(samples, SAMPLE_RATE, nperseg=4096, noverlap=0)
    return frequencies, density.sum(axis=0) / density.sum()


def test_format_is_48_khz_stereo_vorbis_or_flac(path):
    info = soundfile.info(path)
    assert (info.samplerate, info.channels) == (48_000, 2)
    assert (info.format, info.subtype) in {("OGG", "VORBIS"), ("FLAC", "PCM_16")}


def test_duration_is_between_40_and_75_seconds(samples):
    assert 40 <= samples.shape[1] / SAMPLE_RATE <= 75


def test_loudness_is_minus_25_lufs(samples):
    assert measure_integrated_loudness(samples) == pytest.approx(-25, abs=1.5)


def test_true_peak_is_at_most_minus_6_dbtp(samples):
    assert measure_true_peak(samples) <= -6


def test_loudest_moment_is_within_10_lu_of_the_median(samples):
    momentary = measure_momentary_loudness(samples)
    assert momentary.max() - np.median(momentary) <= 10


def test_loop_point_has_no_click(samples):
    assert measure_click_db(samples) <= 3


def test_loop_point_has_no_gap_or_fade(samples):
    assert measure_dip_db(samples) <= 1


def test_channels_do_not_cancel_on_a_mono_speaker(samples):
    assert np.corrcoef(samples)[0, 1] >= 0.2


def test_a_quarter_of_the_power_is_above_200_hz(spectrum):
    frequencies, shares = spectrum
    assert shares[frequencies > 200].sum() >= 0.25


def test_at_most_a_fifth_of_the_power_is_above_10_khz(spectrum):
    frequencies, shares = spectrum
    assert shares[frequencies > 10_000].sum() <= 0.2


def test_every_generator_has_a_rendered_file():
    assert {get_sound_path(sound_id) for sound_id in SOUNDS} <= set(PATHS)


def test_all_lengths_differ():
    assert len({soundfile.info(path).frames for path in PATHS}) == len(PATHS)


def test_any_three_sample_peaks_sum_to_at_most_1_5():
    peaks = sorted(np.abs(soundfile.read(path, dtype="float32")[0]).max() for path in PATHS)
    assert sum(peaks[-MIX_SLOT_COUNT:]) <= 1.5


def test_any_three_decoded_loops_fit_in_90_megabytes():
    frame_counts = sorted(soundfile.info(path).frames for path in PATHS)
    assert sum(frame_counts[-MIX_SLOT_COUNT:]) * DECODED_BYTES_PER_FRAME <= 90e6


@pytest.mark.parametrize("sound_id", ["rain", "ocean", "fire", "thunder"])
def test_loop_bundled_in_the_app_is_under_1_2_megabytes(sound_id):
    assert get_sound_path(sound_id).stat().st_size < 1.2e6
