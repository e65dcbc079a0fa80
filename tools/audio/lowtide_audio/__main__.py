"""Render loops and alarm sounds into the repository."""

import argparse
import zlib
from importlib import import_module

from lowtide_audio.catalog import (
    ALARM_DIRECTORY,
    ALARM_FORMATS,
    ALARM_IDS,
    SOUNDS,
    get_sound_path,
)
from lowtide_audio.encoding import write_audio
from lowtide_audio.loop import Loop
from lowtide_audio.mastering import master_alarm, master_loop


def create_loop(item_id: str, duration: int, seed: int = 1) -> Loop:
    """Include `item_id` in the seed, so that no two sounds of a mix share their noise."""
    return Loop(duration, [zlib.crc32(item_id.encode()), seed])


def render_sound(sound_id: str) -> None:
    sound = SOUNDS[sound_id]
    module = import_module(f"lowtide_audio.sounds.{sound_id.replace('-', '_')}")
    samples = master_loop(module.render(create_loop(sound_id, sound.duration, sound.seed)))
    write_audio(samples, get_sound_path(sound_id), sound.encoding)


def render_alarm(alarm_id: str) -> None:
    module = import_module(f"lowtide_audio.alarms.{alarm_id}")
    samples = module.render(create_loop(alarm_id, max(ALARM_FORMATS)))
    for duration, encoding in ALARM_FORMATS.items():
        path = ALARM_DIRECTORY / f"{alarm_id}_{duration}s{encoding.suffix}"
        write_audio(master_alarm(samples, duration), path, encoding)


def main() -> None:
    renderers = dict.fromkeys(SOUNDS, render_sound) | dict.fromkeys(ALARM_IDS, render_alarm)
    parser = argparse.ArgumentParser(prog="python -m lowtide_audio", description=__doc__)
    parser.add_argument("ids", nargs="*", metavar="ID", help="sound or alarm id; default: all")
    ids = parser.parse_args().ids or list(renderers)
    if unknown_ids := [item_id for item_id in ids if item_id not in renderers]:
        parser.error(f"unknown ID {', '.join(unknown_ids)}; expected: {', '.join(renderers)}")
    for item_id in ids:
        print(f"Rendering {item_id}", flush=True)
        renderers[item_id](item_id)


if __name__ == "__main__":
    main()
