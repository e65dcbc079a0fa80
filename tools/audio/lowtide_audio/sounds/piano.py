"""A slow 16-bar piece in F major for solo piano."""

from lowtide_audio.filters import equalize
from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.sampled_piano import render_piece
from lowtide_audio.signals import Signal

# (right hand, left hand) per bar. The last bar resolves to the first by a plagal cadence.
BARS = (
    ("C5:1.5 A4 G4:1 A4:1", "F2 C3 A3 C4 rest:1 C3:1"),
    ("C5:3 G4:1", "E2 C3 G3 C4 E4:1 C4:1"),
    ("A4:1.5 F4 E4:1 F4:1", "D2 A2 F3 A3 rest:1 A2:1"),
    ("A4:4", "Bb2 F3 Bb3 D4 F4:1 D4:1"),
    ("C5:1.5 A4 G4:1 A4:1", "A2 F3 A3 C4 rest:1 F3:1"),
    ("D5:2 C5:1 Bb4:1", "G2 D3 Bb3 D4 F4:1 D4:1"),
    ("A4:2 F4:1 A4:1", "Bb2 F3 Bb3 D4 rest:1 F3:1"),
    ("G4:4", "C3 G3 C4 D4 E4:1 C4:1"),
    ("F5:1.5 E5 D5:1 A4:1", "D3 A3 D4 F4 rest:1 A3:1"),
    ("C5:3 E5:1", "A2 E3 A3 C4 G4:1 E4:1"),
    ("D5:1.5 C5 Bb4:1 F4:1", "Bb2 F3 Bb3 D4 rest:1 F3:1"),
    ("A4:2 C5:2", "A2 F3 A3 C4 F4:1 C4:1"),
    ("Bb4:1.5 A4 G4:1 D5:1", "G2 D3 Bb3 D4 rest:1 Bb3:1"),
    ("C5:2 A4:2", "C3 F3 A3 C4 F4:1 C4:1"),
    ("G4:2 F4:1 G4:1", "C3 G3 Bb3 D4 rest:1 G3:1"),
    ("F4:4", "Bb2 F3 Bb3 C4 D4:1 Bb3:1"),
)


def render(loop: Loop) -> Signal:
    melody, accompaniment = zip(*BARS, strict=True)
    dry = render_piece(loop, melody, accompaniment, beats_per_bar=4)
    return add_reverb(loop, equalize(dry, {50: -4, 200: 0, 16_000: 0}), decay_time=2, wet=0.22)
