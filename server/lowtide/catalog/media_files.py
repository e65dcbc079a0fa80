"""Validation and digests of the files in a media directory."""

import hashlib
import os
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path, PurePosixPath
from urllib.parse import quote

import soundfile

# The app decodes at 48 kHz and keeps the whole loop in memory. Resampling clicks at the loop
# point, and MP3 and AAC pad it with silence.
SAMPLE_RATE_HZ = 48_000
MIN_DURATION_SEC = 5
MAX_DURATION_SEC = 75
MAX_CHANNEL_COUNT = 2


class MediaKind(StrEnum):
    AUDIO = "audio"
    IMAGE = "image"
    VIDEO = "video"


CONTENT_TYPES = {
    MediaKind.AUDIO: {".ogg": "audio/ogg", ".flac": "audio/flac"},
    MediaKind.IMAGE: {
        ".webp": "image/webp",
        ".jpg": "image/jpeg",
        ".jpeg": "image/jpeg",
        ".png": "image/png",
    },
    MediaKind.VIDEO: {".mp4": "video/mp4"},
}

FileSignature = tuple[int, int, int, int]


class MediaFileError(Exception):
    """A listed file cannot be served. The message names the file and the cause."""


@dataclass(frozen=True)
class MediaFile:
    relative_path: str
    kind: MediaKind
    content_type: str
    absolute_path: Path
    stat_result: os.stat_result
    sha256: str
    duration_sec: float

    @property
    def url(self) -> str:
        return f"/media/{quote(self.relative_path)}?sha256={self.sha256}"

    def is_unchanged(self) -> bool:
        return read_file_signature(self.absolute_path) == get_file_signature(self.stat_result)


def get_file_signature(stat_result: os.stat_result) -> FileSignature:
    """Return values that change when a file is rewritten or replaced, even with its mtime kept."""
    return stat_result.st_ino, stat_result.st_size, stat_result.st_mtime_ns, stat_result.st_ctime_ns


def read_file_signature(path: Path) -> FileSignature | None:
    try:
        return get_file_signature(path.stat())
    except OSError:
        return None


class MediaFileIndex:
    """Inspects each file once, and again whenever it changes on disk."""

    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory
        self._files: dict[tuple[str, MediaKind], MediaFile] = {}

    def inspect_file(self, relative_path: str, kind: MediaKind) -> MediaFile:
        """Return the current state of a file, or raise MediaFileError. Reads a changed file."""
        file = self._files.get((relative_path, kind))
        if file is None or not file.is_unchanged():
            try:
                file = read_media_file(self.media_directory, relative_path, kind)
            except (MediaFileError, OSError) as error:
                raise MediaFileError(f"{relative_path!r}: {error}") from error
            self._files[relative_path, kind] = file
        return file


def read_media_file(media_directory: Path, relative_path: str, kind: MediaKind) -> MediaFile:
    path = media_directory / relative_path
    if "\\" in relative_path:
        raise MediaFileError("separate directories with /, not \\")
    # realpath follows symbolic links and, unlike Path.resolve, does not raise on a link cycle.
    if not Path(os.path.realpath(path)).is_relative_to(media_directory.resolve()):
        raise MediaFileError("the path is outside the media directory")
    if {"", ".", ".."} & set(relative_path.split("/")):
        raise MediaFileError("the path must be relative, without '.', '..' or '//'")
    content_type = CONTENT_TYPES[kind].get(PurePosixPath(relative_path).suffix.lower())
    if content_type is None:
        raise MediaFileError(f"{kind} files must end in {' or '.join(CONTENT_TYPES[kind])}")
    if not path.is_file():
        raise MediaFileError("the file is missing")
    stat_result = path.stat()
    if stat_result.st_size == 0:
        raise MediaFileError("the file is empty")
    duration_sec = measure_loop_duration(path) if kind is MediaKind.AUDIO else 0.0
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return MediaFile(relative_path, kind, content_type, path, stat_result, sha256, duration_sec)


def measure_loop_duration(path: Path) -> float:
    """Return the duration in seconds, or raise MediaFileError if the app cannot loop the audio."""
    try:
        audio = soundfile.info(path)
    except soundfile.LibsndfileError as error:
        raise MediaFileError(f"not Ogg Vorbis or FLAC audio ({error.error_string})") from error
    problems = []
    if audio.format != "FLAC" and audio.subtype != "VORBIS":
        problems.append(f"the codec must be Vorbis or FLAC, not {audio.format} {audio.subtype}")
    if audio.samplerate != SAMPLE_RATE_HZ:
        problems.append(f"the sample rate must be {SAMPLE_RATE_HZ} Hz, not {audio.samplerate} Hz")
    if audio.channels > MAX_CHANNEL_COUNT:
        problems.append(f"the audio must be mono or stereo, not {audio.channels} channels")
    if not MIN_DURATION_SEC <= audio.duration <= MAX_DURATION_SEC:
        problems.append(
            f"the length must be {MIN_DURATION_SEC} to {MAX_DURATION_SEC} s, "
            f"not {audio.duration:.2f} s"
        )
    if problems:
        raise MediaFileError("; ".join(problems))
    return round(float(audio.duration), 3)
