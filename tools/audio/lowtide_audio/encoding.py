"""File output through ffmpeg."""

import subprocess
from pathlib import Path
from typing import NamedTuple

from lowtide_audio.signals import SAMPLE_RATE, Signal


class Encoding(NamedTuple):
    suffix: str
    ffmpeg_options: str


VORBIS = Encoding(".ogg", "-c:a libvorbis -q:a 5")
# Keeps the longer loops that are bundled in the app under 1.2 MB.
VORBIS_LOW = Encoding(".ogg", "-c:a libvorbis -q:a 4")
# For transients and musical tones, and where the codec error at the loop point is too large.
VORBIS_HIGH = Encoding(".ogg", "-c:a libvorbis -q:a 6")
# A lossy codec codes the two ends of a file independently, which clicks in a sustained tone.
FLAC = Encoding(".flac", "-c:a flac -sample_fmt s16 -compression_level 12")
# The alarm sounds are bundled in the app and have no partial above 5 kHz that matters.
VORBIS_NARROWBAND = Encoding(".ogg", "-c:a libvorbis -q:a 5 -ar 22050")
PCM_NARROWBAND = Encoding(".wav", "-c:a pcm_s16le -ar 11025")


def write_audio(samples: Signal, path: Path, encoding: Encoding) -> None:
    """Encode `samples`; the bitexact flags keep random and version data out of the file."""
    source = f"-f f32le -ar {SAMPLE_RATE} -ac {len(samples)} -i -"
    options = f"-v error -y {source} {encoding.ffmpeg_options} -fflags +bitexact -flags +bitexact"
    pcm = samples.T.astype("<f4").tobytes()
    subprocess.run(["ffmpeg", *options.split(), str(path)], input=pcm, check=True)
