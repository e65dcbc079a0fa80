"""Inside a railway carriage: rumble, body resonances and wheels crossing rail joints."""

import numpy as np

from lowtide_audio.filters import apply_resonances
from lowtide_audio.grains import create_burst
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import (
    Signal,
    add_event,
    compute_ramp,
    count_frames,
    mix_layers,
    pan_signal,
)

JOINT_COUNT = 36
# (delay after the first axle, amplitude, pan) for the two bogies at a coupling.
AXLES = ((0, 0.85, -0.45), (0.15, 1, -0.3), (0.52, 0.7, 0.3), (0.67, 0.85, 0.45))
# (center frequency, decay, amplitude) of the components of one wheel impact.
IMPACT = ((190, 0.05, 1), (420, 0.04, 0.7), (900, 0.035, 0.6), (2400, 0.03, 0.15))
# The suspension softens the onset.
IMPACT_ATTACK_SECONDS = 0.03
RESONANCE_COUNT = 30


def render_clacks(loop: Loop) -> Signal:
    clacks = loop.create_track()
    for joint in loop.draw_spaced_onsets(JOINT_COUNT, jitter=0.01):
        joint_gain = loop.rng.uniform(0.7, 1)
        for delay, axle_gain, pan in AXLES:
            onset = joint + delay + loop.rng.normal(0, 0.008)
            for center, decay, amplitude in IMPACT:
                burst = create_burst(loop, center * loop.rng.lognormal(0, 0.15), decay)
                burst *= compute_ramp(np.arange(len(burst)) / count_frames(IMPACT_ATTACK_SECONDS))
                add_event(
                    clacks, pan_signal(burst * amplitude * axle_gain * joint_gain, pan), onset
                )
    return add_reverb(loop, clacks, decay_time=0.6, wet=0.35)


def render(loop: Loop) -> Signal:
    centers = np.geomspace(200, 3500, RESONANCE_COUNT) * loop.rng.lognormal(
        0, 0.06, RESONANCE_COUNT
    )
    clacks = render_clacks(loop)
    rolling = generate_noise(loop, {150: 0, 800: -1, 4000: -12}) * loop.generate_gain(0.2, 3)
    body = apply_resonances(mix_layers((rolling, 0), (clacks, -5)), centers, quality=60)
    rumble = generate_noise(loop, {40: -12, 125: -1, 250: 0, 600: -8, 2000: -16, 10_000: -32}, 0.5)
    rumble *= loop.generate_stereo_gain(0.1, 0.6)
    return mix_layers((rumble, 0), (body, -6), (clacks, -2))
