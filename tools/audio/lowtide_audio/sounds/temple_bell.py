"""A bronze bell, struck with a wooden beam and left to ring across a valley."""

from lowtide_audio.grains import Mode, create_burst
from lowtide_audio.instruments import strike_modes
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

PITCH = 212
STRIKE_COUNT = 7
# Frequencies are ratios to `PITCH`. An asymmetric casting splits each mode into a beating pair.
MODES = (
    Mode(1, 0.85, 8, beat_rate=0.9),
    Mode(2.06, 0.9, 7, beat_rate=1.3),
    Mode(2.43, 0.9, 6, beat_rate=1.9),
    Mode(3.17, 0.45, 4.5, beat_rate=1.1),
    Mode(4.13, 0.9, 4, beat_rate=2.3),
    Mode(5.21, 0.35, 2.6, beat_rate=3.2),
    Mode(5.56, 0.35, 2.4, beat_rate=1.6),
    Mode(6.29, 0.55, 2.1, beat_rate=3.7),
    Mode(7.41, 0.2, 1.5),
    Mode(8.62, 0.35, 1.4, beat_rate=4.5),
    Mode(9.73, 0.14, 1),
    Mode(11.26, 0.2, 0.8, beat_rate=5.5),
    Mode(14.1, 0.1, 0.5),
    Mode(17.2, 0.04, 0.3),
)


def render(loop: Loop) -> Signal:
    track = loop.create_track()
    for onset in loop.draw_spaced_onsets(STRIKE_COUNT, jitter=0.04):
        gain = loop.rng.uniform(0.8, 1)
        # Modes radiate in different directions.
        for modes, pan in ((MODES[0::3], 0), (MODES[1::3], -0.5), (MODES[2::3], 0.5)):
            strike = strike_modes(loop, modes, PITCH, attack=0.008)
            add_event(track, pan_signal(gain * strike, pan), onset)
        add_event(track, gain * create_burst(loop, center=240, decay=0.03), onset)
    air = generate_noise(loop, {60: -3, 400: 0, 2000: -7, 8000: -18})
    return mix_layers((add_reverb(loop, track, decay_time=3, wet=0.1), 0), (air, -32))
