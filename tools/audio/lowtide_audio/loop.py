"""The length and random state of one render, and the periodic control signals they define."""

from collections.abc import Iterable, Sequence

import numpy as np
from scipy import fft

from lowtide_audio.signals import Signal, add_event, count_frames, create_times, normalize_rms

CONTROL_RATE = 1000


class Loop:
    """Every signal that a `Loop` returns is periodic in `duration`."""

    def __init__(self, duration: int, seed: Sequence[int]) -> None:
        self.duration = duration
        self.frame_count = count_frames(duration)
        self.times = create_times(duration)
        self.rng = np.random.default_rng(seed)

    def create_track(self) -> Signal:
        return np.zeros((2, self.frame_count))

    def generate_modulator(self, cutoff: float) -> Signal:
        """Return unit-variance noise low-passed at `cutoff`, which must be below 200 Hz."""
        count = self.duration * CONTROL_RATE
        response = np.exp(-((fft.rfftfreq(count, 1 / CONTROL_RATE) / cutoff) ** 4))
        response[0] = 0
        values = normalize_rms(fft.irfft(fft.rfft(self.rng.normal(size=count)) * response, count))
        control_times = np.arange(count + 1) / CONTROL_RATE
        return np.asarray(np.interp(self.times, control_times, np.append(values, values[0])))

    def generate_gain(self, depth: float, cutoff: float) -> Signal:
        """Return a log-normal gain whose natural logarithm has standard deviation `depth`."""
        return np.exp(depth * self.generate_modulator(cutoff))

    def generate_stereo_gain(self, depth: float, cutoff: float) -> Signal:
        return np.stack([self.generate_gain(depth, cutoff) for _ in range(2)])

    def generate_control(self, cutoff: float) -> Signal:
        """Return a smooth random signal between 0 and 1."""
        return np.asarray(0.5 + 0.5 * np.tanh(0.7 * self.generate_modulator(cutoff)))

    def generate_phase(self, frequency: float | Signal) -> Signal:
        """Return an oscillator phase, with `frequency` scaled to a whole number of cycles."""
        cycles = np.cumsum(np.broadcast_to(frequency, self.frame_count))
        cycle_count = round(float(np.mean(frequency)) * self.duration)
        return np.asarray(2 * np.pi * (cycles / cycles[-1] * cycle_count + self.rng.random()))

    def draw_onsets(self, rate: float, density: Signal | None = None) -> Signal:
        """Return random times at a mean `rate` per second, distributed in time as `density`."""
        quantiles = np.sort(self.rng.random(round(rate * self.duration)))
        if density is None:
            return quantiles * self.duration
        cumulative = np.cumsum(density)
        return np.asarray(np.interp(quantiles * cumulative[-1], cumulative, self.times))

    def draw_spaced_onsets(self, count: int, jitter: float) -> Signal:
        """Return evenly spaced times, each displaced by up to `jitter` times the spacing."""
        positions = np.arange(count) + 0.5 + self.rng.uniform(-jitter, jitter, count)
        return np.asarray(positions * self.duration / count)

    def draw_log_uniform(self, low: float, high: float) -> float:
        return float(low * (high / low) ** self.rng.random())

    def sum_envelopes(self, envelopes: Iterable[tuple[float, Signal]]) -> Signal:
        """Sum (onset, envelope) pairs into one mono signal."""
        total = np.zeros(self.frame_count)
        for onset, envelope in envelopes:
            add_event(total, envelope, onset)
        return total
