"""Music notation: note names such as `Bb4`, and bars such as `C5:1.5 A4:0.5 rest:2`."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

SEMITONES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
ACCIDENTALS = {"": 0, "#": 1, "b": -1}


class Note(NamedTuple):
    beat: float
    beat_count: float
    key: int


def parse_key(name: str) -> int:
    """Return the MIDI key number of a note name."""
    return 12 * (int(name[-1]) + 1) + SEMITONES[name[0]] + ACCIDENTALS[name[1:-1]]


def convert_key_to_frequency(key: int) -> float:
    return float(440 * 2 ** ((key - 69) / 12))


def parse_frequency(name: str) -> float:
    return convert_key_to_frequency(parse_key(name))


def parse_bars(bars: Sequence[str], beats_per_bar: int, default_beats: float) -> Iterator[Note]:
    """Yield the notes of `bars`; a note without `:beats` lasts `default_beats`."""
    for bar_index, bar in enumerate(bars):
        beat = float(bar_index * beats_per_bar)
        for token in bar.split():
            name, _, length = token.partition(":")
            beat_count = float(length or default_beats)
            if name != "rest":
                yield Note(beat, beat_count, parse_key(name))
            beat += beat_count
