"""The length, seed and encoding of every loop, and the locations of the rendered files."""

from pathlib import Path
from typing import NamedTuple

from lowtide_audio.encoding import (
    FLAC,
    PCM_NARROWBAND,
    VORBIS,
    VORBIS_HIGH,
    VORBIS_LOW,
    VORBIS_NARROWBAND,
    Encoding,
)

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]
SOUND_DIRECTORY = REPOSITORY_ROOT / "server" / "media" / "audio"
ALARM_DIRECTORY = REPOSITORY_ROOT / "assets" / "alarms"


class Sound(NamedTuple):
    duration: int
    seed: int = 1
    encoding: Encoding = VORBIS


# Durations are all different, so that the loops of a mix drift against each other.
SOUNDS = {
    "rain": Sound(53),
    "thunder": Sound(73, encoding=VORBIS_LOW),
    "fire": Sound(59, encoding=VORBIS_LOW),
    "ocean": Sound(67),
    "wind": Sound(61),
    "blizzard": Sound(58),
    "forest": Sound(69),
    "stream": Sound(49),
    "birds": Sound(71, encoding=VORBIS_HIGH),
    "crickets": Sound(51),
    "waterfall": Sound(46, seed=2),
    "rain-on-tent": Sound(52),
    "cave": Sound(65),
    "piano": Sound(74, encoding=VORBIS_HIGH),
    "singing-bowl": Sound(66, encoding=FLAC),
    "wind-chimes": Sound(68, seed=2, encoding=VORBIS_HIGH),
    "temple-bell": Sound(70, seed=2, encoding=FLAC),
    "warm-drone": Sound(64, encoding=FLAC),
    "kalimba": Sound(72, encoding=VORBIS_HIGH),
    "white-noise": Sound(41),
    "pink-noise": Sound(43),
    "brown-noise": Sound(47),
    "fan": Sound(44),
    "train": Sound(62, seed=5),
    "city": Sound(75, encoding=VORBIS_HIGH),
    "airplane-cabin": Sound(45, seed=2),
    "clock": Sound(50, encoding=VORBIS_HIGH),
    "keyboard": Sound(63, encoding=VORBIS_HIGH),
    "vinyl": Sound(54, encoding=VORBIS_HIGH),
    "heartbeat": Sound(55, encoding=VORBIS_HIGH),
    "bubbles": Sound(56),
    "pages": Sound(57),
}

ALARM_IDS = ("morning_birds", "soft_piano", "singing_bowl", "gentle_chimes")
# By duration: Android plays the long file; iOS requires an uncompressed one under 30 s.
ALARM_FORMATS = {60: VORBIS_NARROWBAND, 29: PCM_NARROWBAND}


def get_sound_path(sound_id: str) -> Path:
    return SOUND_DIRECTORY / f"{sound_id}{SOUNDS[sound_id].encoding.suffix}"
