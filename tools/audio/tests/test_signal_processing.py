"""The shared helpers on which the generators' seamless loops depend."""

import numpy as np
import pytest
from loop_point import measure_click_db

from lowtide_audio.loop import Loop
from lowtide_audio.mastering import limit_peaks
from lowtide_audio.noise import generate_morphing_noise, generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import Note, parse_bars
from lowtide_audio.signals import SAMPLE_RATE, add_event

LOW_BAND = {100: 0, 200: 0}


@pytest.fixture
def loop():
    return Loop(duration=5, seed=[1])


def test_event_beyond_the_end_wraps_to_the_start():
    track = np.zeros(4)
    add_event(track, np.array([1.0, 2.0, 3.0]), onset=3 / SAMPLE_RATE)
    assert track.tolist() == [2, 3, 0, 1]


def test_equal_seeds_give_equal_noise():
    first, second = (generate_noise(Loop(1, [7]), LOW_BAND) for _ in range(2))
    assert np.array_equal(first, second)


def test_oscillator_is_continuous_at_the_loop_point(loop):
    assert measure_click_db(np.sin(loop.generate_phase(220.05))[None]) < 1


def test_morphing_noise_is_continuous_at_the_loop_point(loop):
    noise = generate_morphing_noise(loop, LOW_BAND, {200: 0, 400: 0}, loop.generate_control(1))
    assert measure_click_db(noise[None]) < 1


def test_reverb_tail_wraps_to_the_start(loop):
    dry = loop.create_track()
    dry[:, -1] = 1
    wet = add_reverb(loop, dry, decay_time=1, wet=0.5)
    assert np.sum(wet[:, :SAMPLE_RATE] ** 2) / np.sum(wet**2) == pytest.approx(0.5, abs=0.01)


def test_limiter_holds_peaks_at_the_ceiling(loop):
    limited = limit_peaks(generate_noise(loop, LOW_BAND), ceiling_dbfs=-20)
    assert np.abs(limited).max() == pytest.approx(0.1)


def test_bars_parse_with_lengths_rests_and_accidentals():
    notes = list(parse_bars(["C4:2 rest F#4", "Bb3:1"], beats_per_bar=4, default_beats=0.5))
    assert notes == [Note(0, 2, 60), Note(2.5, 0.5, 66), Note(4, 1, 58)]
