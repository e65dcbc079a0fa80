"""Short mono events (impacts, bubbles, struck objects) and their distribution over a loop."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np
from scipy import signal

from lowtide_audio.loop import Loop
from lowtide_audio.signals import (
    SAMPLE_RATE,
    Signal,
    add_event,
    count_frames,
    create_envelope,
    create_times,
    integrate_phase,
    normalize_peak,
    pan_signal,
)

Range = tuple[float, float]

VARIANT_COUNT = 1500
MAX_DEVIATIONS = 2.2


class Mode(NamedTuple):
    """One vibration mode. `beat_rate` adds a weaker partial that many hertz above it."""

    frequency: float
    amplitude: float
    decay: float
    beat_rate: float = 0


def create_burst(loop: Loop, center: float, decay: float, quality: float = 1.2) -> Signal:
    """Return decaying noise through one resonance, with unit peak."""
    envelope = create_envelope(decay / 4, decay)
    ring_frames = count_frames(2.5 * quality / center)
    excitation = np.pad(loop.rng.normal(size=len(envelope)) * envelope, (0, ring_frames))
    angle = 2 * np.pi * center / SAMPLE_RATE
    alpha = np.sin(angle) / (2 * quality)
    denominator = [1 + alpha, -2 * np.cos(angle), 1 - alpha]
    return normalize_peak(signal.lfilter([alpha, 0, -alpha], denominator, excitation))


def create_bursts(loop: Loop, centers: Range, decays: Range, quality: float = 1.2) -> list[Signal]:
    return [
        create_burst(loop, loop.draw_log_uniform(*centers), loop.draw_log_uniform(*decays), quality)
        for _ in range(VARIANT_COUNT)
    ]


def create_bubble(frequency: float, rise: float, sustain: float = 1) -> Signal:
    """Return an air bubble's damped sine; its pitch rises by the fraction `rise` per decay time.

    The damping follows van den Doel's liquid sound model, divided by `sustain`.
    """
    decay = sustain / (0.043 * frequency + 0.0014 * frequency**1.5)
    envelope = create_envelope(0.7 / frequency, decay)
    times = np.arange(len(envelope)) / SAMPLE_RATE
    return envelope * np.sin(integrate_phase(frequency * (1 + rise * times / decay)))


def create_bubbles(
    loop: Loop, frequencies: Range, rises: Range, sustain: float = 1
) -> list[Signal]:
    return [
        create_bubble(loop.draw_log_uniform(*frequencies), loop.rng.uniform(*rises), sustain)
        for _ in range(VARIANT_COUNT)
    ]


def create_strike(loop: Loop, modes: Iterable[Mode], attack: float) -> Signal:
    """Return the sum of decaying `modes` with random phases."""
    modes = list(modes)
    times = create_times(attack + 7 * max(mode.decay for mode in modes))
    strike = np.zeros_like(times)
    for mode in modes:
        envelope = create_envelope(attack, mode.decay)
        angles = 2 * np.pi * times[: len(envelope)]
        tone = np.sin(angles * mode.frequency + loop.rng.uniform(0, 2 * np.pi))
        if mode.beat_rate:
            beat_phase = loop.rng.uniform(0, 2 * np.pi)
            tone += 0.4 * np.sin(angles * (mode.frequency + mode.beat_rate) + beat_phase)
        strike[: len(envelope)] += mode.amplitude * envelope * tone
    return strike


def scatter_grains(
    loop: Loop, grains: Sequence[Signal], onsets: Signal, spread: float, pans: Range = (-1, 1)
) -> Signal:
    """Add a random grain at each onset, with a log-normal amplitude of deviation `spread`."""
    track = loop.create_track()
    indices = loop.rng.integers(len(grains), size=len(onsets))
    deviations = np.minimum(loop.rng.normal(size=len(onsets)), MAX_DEVIATIONS)
    gains = pan_signal(np.exp(spread * deviations), loop.rng.uniform(*pans, len(onsets)))
    for onset, index, gain in zip(onsets.tolist(), indices, gains.T, strict=True):
        add_event(track, gain[:, None] * grains[index], onset)
    return track
