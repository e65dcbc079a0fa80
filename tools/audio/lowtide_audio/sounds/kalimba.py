"""A 24-bar lullaby in C major for thumb piano."""

from lowtide_audio.grains import Mode, create_burst
from lowtide_audio.instruments import strike_modes
from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.score import convert_key_to_frequency, parse_bars
from lowtide_audio.signals import Signal, add_event, pan_signal

# (melody, accompaniment) per bar.
VERSE = (
    ("E5:1.5 D5 C5:1", "C4 G4 E4 rest:1 G4"),
    ("D5:2 G5:1", "B3 D4 G4 D4"),
    ("E5:1.5 D5 C5:1", "A3 E4 A4 rest:1 E4"),
    ("A4:3", "F3 C4 F4 G4 F4 C4"),
)
OPEN_ENDING = (
    ("G4:1 C5:1 E5:1", "C4 E4 rest G4 rest G4"),
    ("F5:1.5 E5 D5:1", "D4 F4 A4 rest:1 F4"),
    ("C5:2 A4:1", "F3 C4 F4 C4"),
    ("D5:3", "G3 D4 G4 A4 B4 G4"),
)
BRIDGE = (
    ("A5:1.5 G5 E5:1", "A3 E4 A4 rest:1 C5"),
    ("G5:2 E5:1", "E4 G4 B4 G4"),
    ("F5:1.5 E5 C5:1", "F3 C4 A4 rest:1 F4"),
    ("E5:3", "C4 E4 G4 C5 G4 E4"),
    ("F5:1 A5:1 F5:1", "D4 A4 rest D5 rest A4"),
    ("E5:2 C5:1", "A3 E4 A4 E4"),
    ("A4:1 C5:1 E5:1", "F3 C4 rest F4 rest A4"),
    ("D5:3", "G3 D4 G4 B4 G4 D4"),
)
CLOSED_ENDING = (
    ("G4:1 C5:1 E5:1", "C4 E4 rest G4 rest G4"),
    ("D5:1.5 C5 A4:1", "F3 C4 F4 rest:1 F4"),
    ("B4:2 D5:1", "G3 D4 G4 D4"),
    ("C5:3", "C4 E4 G4 E4:1 G3"),
)
BARS = VERSE + OPEN_ENDING + BRIDGE + VERSE + CLOSED_ENDING
BEATS_PER_BAR = 3
LEAD_IN_SECONDS = 0.25
# A clamped tine has inharmonic overtones near 6 and 17 times its pitch.
TINE_MODES = (Mode(1, 1, 0.85), Mode(2, 0.05, 0.4), Mode(5.9, 0.16, 0.09), Mode(16.4, 0.02, 0.025))


def render(loop: Loop) -> Signal:
    beat_seconds = loop.duration / (len(BARS) * BEATS_PER_BAR)
    melody, accompaniment = zip(*BARS, strict=True)
    track = loop.create_track()
    for bars, gain, delay in ((accompaniment, 0.55, 0), (melody, 1, 0.025)):
        for note in parse_bars(bars, BEATS_PER_BAR, default_beats=0.5):
            tone = strike_modes(loop, TINE_MODES, convert_key_to_frequency(note.key), attack=0.002)
            add_event(tone, 0.25 * create_burst(loop, center=380, decay=0.008, quality=2), 0)
            onset = LEAD_IN_SECONDS + note.beat * beat_seconds + loop.rng.normal(delay, 0.008)
            # Tines alternate between the two sides of the instrument.
            pan = (0.5 if note.key % 4 < 2 else -0.5) * loop.rng.uniform(0.8, 1)
            add_event(track, pan_signal(gain * loop.rng.uniform(0.85, 1) * tone, pan), onset)
    return add_reverb(loop, track, decay_time=1.8, wet=0.18)
