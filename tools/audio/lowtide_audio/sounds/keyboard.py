"""Unhurried typing on a soft mechanical keyboard, in words and sentences."""

from lowtide_audio.grains import Mode, create_burst, create_strike
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_room_tone
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, mix_layers, normalize_peak, pan_signal

KEY_COUNT = 26
SPACE_BAR_PITCH = 0.62
# (center frequency, decay, amplitude) of the plate, keycap and switch.
COMPONENTS = ((330, 0.011, 0.7), (1050, 0.007, 0.9), (2400, 0.005, 0.8), (5200, 0.003, 0.4))


def create_contact(loop: Loop, pitch: float) -> Signal:
    """Return one plastic impact; `pitch` scales all of its resonances."""
    contact = 0.25 * create_strike(loop, [Mode(190 * pitch, 1, 0.016)], attack=0.001)
    for center, decay, amplitude in COMPONENTS:
        add_event(contact, amplitude * create_burst(loop, center * pitch, decay, quality=3), 0)
    return normalize_peak(contact)


def add_keystroke(loop: Loop, track: Signal, onset: float, pitch: float, pan: float) -> None:
    """Add the finger's touch, the key's landing and its return."""
    force = loop.rng.uniform(0.6, 1)
    release_delay = loop.rng.uniform(0.08, 0.13)
    for delay, ratio, amplitude in ((0, 1.5, 0.25), (0.016, 1, 1), (release_delay, 1.3, 0.5)):
        contact = force * amplitude * create_contact(loop, pitch * ratio)
        add_event(track, pan_signal(contact, pan), onset + delay)


def render(loop: Loop) -> Signal:
    pitches, pans = loop.rng.lognormal(0, 0.12, KEY_COUNT), loop.rng.uniform(-0.6, 0.6, KEY_COUNT)
    keys = loop.create_track()
    time = 0.3
    while time < loop.duration - 0.5:
        for key in loop.rng.integers(KEY_COUNT, size=loop.rng.integers(2, 9)):
            if time < loop.duration - 0.5:
                add_keystroke(loop, keys, time, pitches[key], pans[key])
                time += 0.15 * loop.rng.lognormal(0, 0.3)
        add_keystroke(loop, keys, time, SPACE_BAR_PITCH, pan=0)
        ends_sentence = loop.rng.random() < 0.14
        time += loop.rng.uniform(0.7, 1.3) if ends_sentence else loop.rng.uniform(0.16, 0.36)
    room = generate_room_tone(loop)
    return mix_layers((add_reverb(loop, keys, decay_time=0.25, wet=0.15), 0), (room, -24))
