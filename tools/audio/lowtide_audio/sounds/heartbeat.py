"""A resting heart at 60 beats per minute, with the soft rush of blood after each beat."""

import numpy as np

from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import (
    SAMPLE_RATE,
    Signal,
    add_event,
    create_envelope,
    integrate_phase,
    mix_layers,
)

# (delay, pitch, decay, amplitude) of the first and second heart sounds.
HEART_SOUNDS = ((0, 62, 0.04, 1), (0.31, 78, 0.028, 0.75))
# The overtones carry the beat on a phone speaker, which cannot reproduce the fundamental.
PARTIALS = ((1, 1), (1.9, 0.8), (3.1, 0.8), (4.3, 0.7), (5.8, 0.45), (7.4, 0.2))
BEATS_PER_BREATH = 5


def create_thump(loop: Loop, pitch: float, decay: float) -> Signal:
    envelope = create_envelope(0.012, decay)
    times = np.arange(len(envelope)) / SAMPLE_RATE
    phase = integrate_phase(pitch * (0.8 + 0.5 * np.exp(-times / decay)))
    partials = (
        amplitude * envelope ** (ratio**0.4) * np.sin(ratio * loop.rng.normal(1, 0.03) * phase)
        for ratio, amplitude in PARTIALS
    )
    return np.asarray(sum(partials))


def render(loop: Loop) -> Signal:
    # The pulse quickens slightly with each inhalation.
    breaths = np.sin(2 * np.pi * np.arange(loop.duration) / BEATS_PER_BREATH)
    onsets = loop.draw_spaced_onsets(loop.duration, jitter=0.005) + 0.02 * breaths - 0.2
    beats = loop.create_track()
    for onset in onsets:
        for delay, pitch, decay, amplitude in HEART_SOUNDS:
            thump = amplitude * loop.rng.uniform(0.9, 1) * create_thump(loop, pitch, decay)
            add_event(beats, thump, onset + delay)
    pulse = loop.sum_envelopes((onset, create_envelope(0.12, 0.2)) for onset in onsets)
    flow = generate_noise(loop, {50: -2, 200: 0, 450: -5, 1200: -24}) * (0.25 + pulse)
    return mix_layers((add_reverb(loop, beats, decay_time=0.2, wet=0.08), 0), (flow, -17))
