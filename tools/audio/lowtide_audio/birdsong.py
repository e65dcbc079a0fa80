"""Bird songs as sequences of whistled syllables, modelled on the song patterns of real species."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import numpy as np
from scipy import interpolate

from lowtide_audio.loop import Loop
from lowtide_audio.signals import (
    Signal,
    add_event,
    compute_ramp,
    count_frames,
    create_times,
    integrate_phase,
    pan_signal,
)


class Syllable(NamedTuple):
    """A whistle through evenly spaced `pitches`, followed by `gap` seconds of silence."""

    pitches: Sequence[float]
    duration: float
    gap: float
    trill_rate: float = 0


Composer = Callable[[Loop], list[Syllable]]

TRILL_DEPTH = 0.04


def compose_blackbird(loop: Loop) -> list[Syllable]:
    """Low, fluted notes that differ in each phrase, ending in a brief twitter."""
    song = []
    for _ in range(loop.rng.integers(4, 8)):
        pitches = loop.draw_log_uniform(1700, 2700) * loop.rng.lognormal(0, 0.09, 4)
        duration, gap = loop.rng.uniform(0.1, 0.26), loop.rng.uniform(0.03, 0.09)
        song.append(Syllable(pitches.tolist(), duration, gap, loop.rng.choice([0, 0, 45])))
    return song + [Syllable((3200, 4300, 3500), 0.06, 0.03, 90)] * int(loop.rng.integers(4))


def compose_chaffinch(loop: Loop) -> list[Syllable]:
    """Three trills, each lower than the last, and a closing flourish."""
    return [
        *[Syllable((4900, 4300, 3800), 0.06, 0.05)] * int(loop.rng.integers(4, 7)),
        *[Syllable((3000, 4100, 3200), 0.06, 0.035)] * int(loop.rng.integers(4, 7)),
        *[Syllable((3500, 2700, 2300), 0.05, 0.03)] * int(loop.rng.integers(3, 6)),
        Syllable((2800, 4300, 3600, 2400), 0.22, 0, 70),
    ]


def compose_great_tit(loop: Loop) -> list[Syllable]:
    """A repeated pair of one high and one low note."""
    pair = [Syllable((4100, 4400, 4300), 0.09, 0.05), Syllable((3300, 3100, 3050), 0.13, 0.12)]
    return pair * int(loop.rng.integers(3, 6))


def compose_willow_warbler(loop: Loop) -> list[Syllable]:
    """A descending cascade of slurred notes."""
    song = []
    for pitch in np.geomspace(4500, 2600, 5):
        pitches = pitch * loop.rng.lognormal(0, 0.11, 4)
        syllable = Syllable(pitches.tolist(), loop.rng.uniform(0.08, 0.14), 0.06)
        song += [syllable] * int(loop.rng.integers(2, 4))
    return song


def compose_song_thrush(loop: Loop) -> list[Syllable]:
    """One two-note motif, repeated two to four times."""
    pitch = loop.draw_log_uniform(2300, 3500)
    motif = [
        Syllable((pitch * loop.rng.lognormal(0, 0.16, 4)).tolist(), duration, gap)
        for duration, gap in ((0.07, 0.03), (0.15, 0.16))
    ]
    return motif * int(loop.rng.integers(2, 5))


def compose_cuckoo(loop: Loop) -> list[Syllable]:
    """A repeated falling third."""
    call = [Syllable((620, 690, 660), 0.14, 0.17), Syllable((530, 545, 530), 0.26, 0.75)]
    return call * int(loop.rng.integers(3, 5))


def render_syllable(loop: Loop, syllable: Syllable) -> Signal:
    times = create_times(syllable.duration * loop.rng.uniform(0.94, 1.06))
    position = times / times[-1]

    def interpolate_points(values: Sequence[float] | Signal) -> Signal:
        return np.asarray(interpolate.CubicSpline(np.linspace(0, 1, len(values)), values)(position))

    trill = np.sin(2 * np.pi * syllable.trill_rate * times)
    pitch = interpolate_points(syllable.pitches) * (1 + TRILL_DEPTH * trill)
    phase = integrate_phase(pitch * interpolate_points(loop.rng.lognormal(0, 0.012, 12)))
    envelope = compute_ramp(position / 0.25) * compute_ramp((1 - position) / 0.35)
    envelope *= interpolate_points(loop.rng.lognormal(0, 0.2, 6)) * (1 + 0.3 * trill)
    whistle = envelope * (np.sin(phase) + 0.03 * np.sin(2 * phase))
    return np.pad(whistle, (0, count_frames(syllable.gap)))


def render_bird(loop: Loop, compose_song: Composer, song_count: int, pan: float) -> Signal:
    """Return one bird singing `song_count` times from a fixed position."""
    track = loop.create_track()
    offset = loop.rng.uniform(0, loop.duration)
    for onset in loop.draw_spaced_onsets(song_count, jitter=0.25):
        song = np.concatenate([render_syllable(loop, syllable) for syllable in compose_song(loop)])
        song *= np.interp(np.linspace(0, 1, len(song)), [0, 0.35, 1], [0.5, 1, 0.8])
        add_event(track, pan_signal(song * loop.rng.uniform(0.7, 1), pan), offset + onset)
    return track
