"""Leafing through a book: a finger slides, the sheet bends and sweeps over, a hand smooths it."""

import numpy as np

from lowtide_audio.filters import equalize
from lowtide_audio.grains import create_burst, create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise, generate_room_tone
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, create_contour, mix_layers, pan_signal

TURN_COUNT = 19
TURN_SECONDS = 3.0
LANDING_POSITION = 0.58
# Contours over one turn, as {fraction of the turn: value}.
FRICTION = {0: 0, 0.08: 0.55, 0.2: 0.7, 0.27: 0.1, 0.62: 0, 0.72: 0.6, 0.86: 0.45, 1: 0}
BENDING = {0: 0, 0.15: 0.2, 0.27: 1, 0.36: 0.5, 0.5: 0.6, 0.56: 1, 0.62: 0.3, 0.8: 0.2, 1: 0}
SWEEP = {0: 0, 0.32: 0, 0.43: 0.45, 0.54: 1, 0.6: 0.1, 0.66: 0, 1: 0}
PAN = {0: 0, 0.03: 0.55, 0.3: 0.5, 0.58: -0.5, 0.95: -0.4, 1: 0}


def generate_rustle(loop: Loop, levels: dict[float, float]) -> Signal:
    """Return mono noise whose bands fluctuate separately, as a flexing sheet's resonances do."""
    bands = (
        (generate_noise(loop, {f / 1.2: 0, f * 1.2: 0})[0] * loop.generate_gain(0.5, 12), level_db)
        for f, level_db in levels.items()
    )
    return mix_layers(*bands) * loop.generate_gain(0.3, 40)


def render(loop: Loop) -> Signal:
    onsets = loop.draw_spaced_onsets(TURN_COUNT, jitter=0.12) - TURN_SECONDS / 2
    durations = TURN_SECONDS * loop.rng.uniform(0.7, 1, TURN_COUNT)

    def repeat_contour(points: dict[float, float]) -> Signal:
        """Return `points` at every turn, with different values each time."""
        contours = []
        for onset, duration in zip(onsets, durations, strict=True):
            varied = {x * duration: y * loop.rng.uniform(0.55, 1) for x, y in points.items()}
            contours.append((onset, create_contour(varied, duration)))
        return loop.sum_envelopes(contours)

    sliding = generate_rustle(loop, {700: -8, 1400: -3, 2600: 0, 4800: 0, 9000: -3})
    air = generate_rustle(loop, {250: -6, 500: -2, 1000: 0, 2000: -1, 4000: -3, 8000: -7})
    creases = create_bursts(loop, (1400, 9000), (0.002, 0.008), quality=1.5)
    crease_onsets = loop.draw_onsets(60, repeat_contour(BENDING) ** 2 * loop.generate_gain(0.9, 18))
    crinkle = scatter_grains(loop, creases, crease_onsets, spread=0.6, pans=(0, 0))[0]
    landings = np.zeros(loop.frame_count)
    for onset in onsets + LANDING_POSITION * durations:
        add_event(landings, create_burst(loop, loop.rng.uniform(220, 420), 0.015, 1.5), onset)

    paper = mix_layers(
        (sliding * repeat_contour(FRICTION), -3),
        (air * repeat_contour(SWEEP), -7),
        (crinkle, -1),
        (landings, -14),
    )
    paper = add_reverb(loop, pan_signal(paper, repeat_contour(PAN)), decay_time=0.3, wet=0.12)
    room = generate_room_tone(loop)
    return mix_layers((equalize(paper, {40: 0, 3000: 0, 8000: -2, 16_000: -8}), 0), (room, -26))
