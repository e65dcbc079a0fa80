"""A breeze in the canopy, with birdsong echoing among the trees."""

import numpy as np

from lowtide_audio import birdsong
from lowtide_audio.birdsong import render_bird
from lowtide_audio.filters import Spectrum
from lowtide_audio.grains import create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, count_frames, mix_layers, pan_signal

CALM: Spectrum = {60: -10, 200: -6, 600: -8, 2000: -15, 6000: -21, 14_000: -34}
BREEZE: Spectrum = {60: -8, 200: -3, 600: -1, 2000: -3, 6000: -7, 14_000: -20}
CROSSING_SECONDS = 1.2


def render(loop: Loop) -> Signal:
    breeze = loop.generate_control(0.14)
    leaf_contacts = create_bursts(loop, (1500, 7000), (0.015, 0.06), quality=0.9)
    canopy, leaves = loop.create_track(), loop.create_track()
    for pan in (-0.75, 0, 0.75):
        speed = np.roll(breeze, count_frames(pan * CROSSING_SECONDS))
        air = generate_morphing_noise(loop, CALM, BREEZE, speed)
        canopy += pan_signal(air * loop.generate_gain(0.12, 3), pan)
        onsets = loop.draw_onsets(60, speed**2.5 * loop.generate_gain(0.6, 2))
        leaves += scatter_grains(loop, leaf_contacts, onsets, 0.5, (pan - 0.25, pan + 0.25))
    birds = mix_layers(
        (render_bird(loop, birdsong.compose_blackbird, 11, pan=0.6), 0),
        (render_bird(loop, birdsong.compose_willow_warbler, 8, pan=-0.7), -3),
        (render_bird(loop, birdsong.compose_chaffinch, 7, pan=0.1), -6),
        (render_bird(loop, birdsong.compose_cuckoo, 2, pan=-0.4), -4),
    )
    return mix_layers((canopy, 0), (leaves, -11), (add_reverb(loop, birds, 1.8, wet=0.5), -1))
