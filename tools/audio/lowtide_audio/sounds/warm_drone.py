"""A sustained D with slowly dissolving chords above it."""

import numpy as np

from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import parse_frequency
from lowtide_audio.signals import Signal, compute_ramp, mix_layers, pan_signal

PEDAL_NOTES = ("D2", "D3", "A3")
CHORDS = (("D4", "F#4", "A4"), ("D4", "G4", "B4"), ("F#4", "A4", "E5"), ("E4", "A4", "D5"))
# (detuning in cents, pan)
UNISON_VOICES = ((-8, -0.8), (0, 0), (8, 0.8))
HARMONIC_COUNT = 5


def render_note(loop: Loop, note: str) -> Signal:
    """Return detuned voices whose harmonics slowly brighten and darken."""
    track = loop.create_track()
    rolloff = 0.25 + 0.3 * loop.generate_control(0.08)
    for cents, pan in UNISON_VOICES:
        pitch = parse_frequency(note) * 2 ** ((cents + 5.5 * loop.generate_modulator(0.3)) / 1200)
        phase = loop.generate_phase(pitch)
        voice = sum(rolloff**index * np.sin((index + 1) * phase) for index in range(HARMONIC_COUNT))
        track += pan_signal(np.asarray(voice) * (0.6 if cents else 1), pan)
    return track


def render(loop: Loop) -> Signal:
    pedal, chords = loop.create_track(), loop.create_track()
    for note, gain in zip(PEDAL_NOTES, (0.5, 1, 0.8), strict=True):
        pedal += gain * render_note(loop, note)
    for index, chord in enumerate(CHORDS):
        # Distance from the chord's center, in chord lengths around the loop.
        position = (loop.times / loop.duration * len(CHORDS) - index + 1) % len(CHORDS) - 1
        crossfade = np.sqrt(compute_ramp(1.5 - 2 * np.abs(position)))
        for note, gain in zip(chord, (1, 0.8, 0.55), strict=True):
            chords += gain * crossfade * loop.generate_gain(0.3, 0.15) * render_note(loop, note)
    return add_reverb(loop, mix_layers((pedal, -3), (chords, 0)), decay_time=5, wet=0.8)
