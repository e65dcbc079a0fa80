"""Performs a two-hand piece with FluidSynth and the MuseScore General Lite sound font."""

import subprocess
import tempfile
from collections.abc import Iterator, Sequence
from pathlib import Path

import mido
import numpy as np
import soundfile

from lowtide_audio.loop import Loop
from lowtide_audio.score import parse_bars
from lowtide_audio.signals import SAMPLE_RATE, Signal, add_event

# Installed by the Debian package musescore-general-soundfont-small.
SOUND_FONT_PATH = Path("/usr/share/sounds/sf3/MuseScore_General_Lite.sf3")
SUSTAIN_PEDAL = 64
BARS_PER_PHRASE = 4
RUBATO_BEATS = 0.16
LEAD_IN_SECONDS = 0.4
TAIL_SECONDS = 4
# At MIDI's default tempo of two beats per second, one tick is one millisecond.
TICKS_PER_BEAT = 500

Event = tuple[float, mido.Message]


def perform_piece(
    loop: Loop, melody: Sequence[str], accompaniment: Sequence[str], beats_per_bar: int
) -> Iterator[Event]:
    """Yield timed messages; tempo and dynamics rise and fall over each phrase."""
    beat_seconds = loop.duration / (len(melody) * beats_per_bar)
    phrase_beats = BARS_PER_PHRASE * beats_per_bar

    def convert_beat_to_time(beat: float) -> float:
        rubato = RUBATO_BEATS * np.sin(2 * np.pi * beat / phrase_beats)
        return float(LEAD_IN_SECONDS + (beat + rubato) * beat_seconds)

    for channel, (bars, base_velocity) in enumerate([(melody, 53), (accompaniment, 44)]):
        for note in parse_bars(bars, beats_per_bar, default_beats=0.5):
            swell = 4 * np.sin(np.pi * (note.beat % phrase_beats) / phrase_beats)
            accent = 2 if note.beat % beats_per_bar == 0 else 0
            velocity = round(base_velocity + swell + accent + loop.rng.normal(0, 1.5))
            start = convert_beat_to_time(note.beat) + loop.rng.normal(0, 0.009)
            end = convert_beat_to_time(note.beat + 0.9 * note.beat_count)
            yield start, mido.Message("note_on", channel=channel, note=note.key, velocity=velocity)
            yield end, mido.Message("note_off", channel=channel, note=note.key)
        pedal = mido.Message("control_change", channel=channel, control=SUSTAIN_PEDAL)
        for bar_index in range(len(bars)):
            yield convert_beat_to_time(bar_index * beats_per_bar) + 0.15, pedal.copy(value=127)
            yield convert_beat_to_time((bar_index + 1) * beats_per_bar) + 0.05, pedal.copy(value=0)


def write_midi(events: Iterator[Event], path: Path) -> None:
    track = mido.MidiTrack()
    previous_tick = 0
    for time, message in sorted(events, key=lambda event: event[0]):
        tick = round(1000 * time)
        track.append(message.copy(time=tick - previous_tick))
        previous_tick = tick
    track.append(mido.MetaMessage("end_of_track", time=1000 * TAIL_SECONDS))
    mido.MidiFile(ticks_per_beat=TICKS_PER_BEAT, tracks=[track]).save(path)


def render_piece(
    loop: Loop, melody: Sequence[str], accompaniment: Sequence[str], beats_per_bar: int
) -> Signal:
    """Return the dry performance, stretched to fill `loop`, with its tail added to the start."""
    with tempfile.TemporaryDirectory() as directory:
        midi_path, wave_path = Path(directory, "piece.mid"), Path(directory, "piece.wav")
        write_midi(perform_piece(loop, melody, accompaniment, beats_per_bar), midi_path)
        options = f"-niq --chorus=0 --reverb=0 --gain=1 -O float -r {SAMPLE_RATE}".split()
        paths = [str(path) for path in (wave_path, SOUND_FONT_PATH, midi_path)]
        subprocess.run(["fluidsynth", *options, "-F", *paths], check=True)
        samples, _ = soundfile.read(wave_path)
    track = loop.create_track()
    add_event(track, samples.T, 0)
    return track
