"""Struck instruments that both loops and alarms use."""

from lowtide_audio.grains import Mode, create_strike
from lowtide_audio.loop import Loop
from lowtide_audio.signals import Signal

# Frequencies are ratios to the fundamental.
BOWL_MODES = (
    Mode(1, 1, 7, beat_rate=0.9),
    Mode(2.74, 0.55, 5, beat_rate=1.7),
    Mode(5.08, 0.2, 3, beat_rate=2.6),
    Mode(7.98, 0.06, 1.6, beat_rate=3.4),
    Mode(11.4, 0.015, 0.8),
)
# The bending modes of a tube with free ends.
TUBE_MODES = (
    Mode(1, 1, 1.2, beat_rate=2.6),
    Mode(2.756, 0.4, 0.45, beat_rate=5),
    Mode(5.404, 0.05, 0.12),
)


def strike_modes(loop: Loop, modes: tuple[Mode, ...], pitch: float, attack: float) -> Signal:
    """Tune `modes` to `pitch` and vary their balance, as a change of striking point does."""
    tuned = (
        Mode(
            mode.frequency * pitch,
            mode.amplitude * loop.rng.uniform(0.75, 1),
            mode.decay,
            mode.beat_rate * loop.rng.uniform(0.8, 1.2),
        )
        for mode in modes
    )
    return create_strike(loop, tuned, attack)


def strike_bowl(loop: Loop, pitch: float) -> Signal:
    return strike_modes(loop, BOWL_MODES, pitch, attack=0.012)


def strike_tube(loop: Loop, pitch: float) -> Signal:
    return strike_modes(loop, TUBE_MODES, pitch, attack=0.0008)
