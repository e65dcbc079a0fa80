"""Water dripping into the pools of a large cave, with a trickle far inside."""

from lowtide_audio.filters import apply_resonances
from lowtide_audio.grains import create_bubble, create_bubbles, create_burst, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, add_event, mix_layers, pan_signal

# (bubble frequency, drips per loop, amplitude, pan) for each stalactite.
DRIP_SOURCES = (
    (720, 13, 1, -0.3),
    (980, 23, 0.8, 0.55),
    (1300, 31, 0.7, -0.75),
    (1650, 19, 0.7, 0.15),
    (2100, 41, 0.4, 0.85),
    (2700, 47, 0.3, -0.5),
)
BUBBLE_DELAY_SECONDS = 0.018
CHAMBER_RESONANCES = (95, 150, 235, 340, 480)


def render_drips(loop: Loop) -> Signal:
    """Each drip is an impact, followed by the tone of the bubble that it traps."""
    drips = loop.create_track()
    for frequency, count, amplitude, pan in DRIP_SOURCES:
        for onset in loop.draw_spaced_onsets(count, jitter=0.3):
            gain = amplitude * loop.rng.uniform(0.55, 1)
            impact = 0.3 * create_burst(loop, 2.5 * frequency, decay=0.0012)
            pitch = frequency * loop.rng.lognormal(0, 0.1)
            bubble = create_bubble(pitch, rise=loop.rng.uniform(0.08, 0.22), sustain=1.6)
            add_event(drips, pan_signal(gain * impact, pan), onset)
            add_event(drips, pan_signal(gain * bubble, pan), onset + BUBBLE_DELAY_SECONDS)
    return drips


def render(loop: Loop) -> Signal:
    drips = add_reverb(loop, render_drips(loop), decay_time=3.2, wet=0.35)
    bubbles = create_bubbles(loop, (1000, 6000), rises=(0.03, 0.15))
    trickle = scatter_grains(loop, bubbles, loop.draw_onsets(14, loop.generate_gain(0.8, 5)), 0.6)
    air = generate_noise(loop, {50: -3, 150: 0, 500: -6, 2000: -20})
    air = mix_layers((air, 0), (apply_resonances(air, CHAMBER_RESONANCES, quality=14), 0))
    air *= loop.generate_stereo_gain(0.15, 0.15)
    return mix_layers((drips, 0), (add_reverb(loop, trickle, 3.2, wet=0.35), -5), (air, -9))
