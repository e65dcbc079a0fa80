"""A pendulum clock in a wooden case, ticking in a quiet room."""

from lowtide_audio.grains import Mode, create_burst
from lowtide_audio.instruments import strike_modes
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_room_tone
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

# An even count, so that tick and tock alternate across the loop point.
BEAT_COUNT = 66
# Frequencies are ratios to the pitch of a beat.
CASE_MODES = (
    Mode(0.55, 0.4, 0.011),
    Mode(1, 0.9, 0.008),
    Mode(1.43, 0.7, 0.007),
    Mode(2.2, 0.8, 0.006),
    Mode(3.1, 0.8, 0.006),
    Mode(4.05, 0.7, 0.005),
    Mode(5.3, 0.5, 0.004),
    Mode(6.9, 0.3, 0.003),
)
# (pitch, amplitude, pan) of the tick and the tock.
PALLETS = ((880, 1, -0.15), (740, 0.9, 0.15))
# (delay, amplitude): the escape wheel unlocks, drops onto the pallet and rebounds.
CONTACTS = ((0, 0.3), (0.014, 1), (0.041, 0.35))


def render(loop: Loop) -> Signal:
    beats = loop.create_track()
    for index, onset in enumerate(loop.draw_spaced_onsets(BEAT_COUNT, jitter=0.002)):
        pitch, pallet_gain, pan = PALLETS[index % 2]
        for delay, amplitude in CONTACTS:
            contact = strike_modes(loop, CASE_MODES, pitch * loop.rng.normal(1, 0.004), 0.0004)
            add_event(contact, 2.5 * create_burst(loop, 4 * pitch, decay=0.004, quality=0.8), 0)
            add_event(beats, pan_signal(pallet_gain * amplitude * contact, pan), onset + delay)
    room = generate_room_tone(loop)
    return mix_layers((add_reverb(loop, beats, decay_time=0.4, wet=0.08), 0), (room, -20))
