"""A light waltz in G major, in a register that a phone speaker reproduces."""

from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.sampled_piano import render_piece
from lowtide_audio.signals import Signal

# (right hand, left hand) per bar.
THEME = (
    ("B4:1 D5:1 G5:1", "G3 D4 G4 D4 G4 D4"),
    ("F#5:2 D5:1", "F#3 D4 A4 D4 A4 D4"),
    ("E5:1 G5:1 B5:1", "E3 B3 G4 B3 G4 B3"),
    ("A5:2 G5:1", "C4 E4 G4 E4 G4 E4"),
    ("D5:1 G5:1 B5:1", "B3 D4 G4 D4 G4 D4"),
    ("C6:1.5 B5 A5:1", "A3 E4 A4 E4 C5 E4"),
    ("G5:1 E5:1 F#5:1", "D4 A4 C5 A4 C5 A4"),
    ("G5:3", "G3 D4 G4 A4 B4 G4"),
)
BRIDGE = (
    ("E5:1 G5:1 C6:1", "C4 G4 C5 G4 C5 G4"),
    ("B5:2 G5:1", "B3 G4 D5 G4 B4 G4"),
    ("A5:1 E5:1 G5:1", "A3 E4 C5 E4 C5 E4"),
    ("F#5:2 D5:1", "D4 F#4 A4 F#4 A4 F#4"),
)


def render(loop: Loop) -> Signal:
    melody, accompaniment = zip(*THEME, *BRIDGE, *THEME, *BRIDGE, strict=True)
    dry = render_piece(loop, melody, accompaniment, beats_per_bar=3)
    return add_reverb(loop, dry, decay_time=1.6, wet=0.2)
