"""Builds media directories around the frozen version 1 manifest."""

import json
import shutil
from contextlib import contextmanager
from pathlib import Path

import numpy as np
import soundfile

MANIFEST_V1 = Path(__file__).parent / "fixtures" / "catalog-v1.json"


def write_audio(path, *, duration_sec=5, sample_rate=48_000, channel_count=2, **format_options):
    samples = np.zeros((int(duration_sec * sample_rate), channel_count), dtype=np.int16)
    soundfile.write(path, samples, sample_rate, **format_options)


def write_media_directory(directory):
    manifest = json.loads(MANIFEST_V1.read_text())
    shutil.copy(MANIFEST_V1, directory / "catalog.json")
    for name in ("audio", "images", "thumbnails", "video"):
        (directory / name).mkdir()
    for item in manifest["sounds"] + manifest["scenes"]:
        if "audio" in item:
            write_audio(directory / item["audio"])
        for field in ("image", "thumbnail", "video"):
            if item.get(field):
                (directory / item[field]).write_text(f"content of {item[field]}")


@contextmanager
def edit_manifest(directory):
    path = directory / "catalog.json"
    manifest = json.loads(path.read_text())
    yield manifest
    path.write_text(json.dumps(manifest))
