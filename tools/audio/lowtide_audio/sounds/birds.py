"""A morning garden: five species at different distances over faint air."""

from lowtide_audio import birdsong
from lowtide_audio.birdsong import render_bird
from lowtide_audio.filters import equalize
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers


def render(loop: Loop) -> Signal:
    near = mix_layers(
        (render_bird(loop, birdsong.compose_blackbird, 13, pan=-0.4), 0),
        (render_bird(loop, birdsong.compose_willow_warbler, 8, pan=0.6), -3),
        (render_bird(loop, birdsong.compose_song_thrush, 11, pan=0.2), -4),
        (render_bird(loop, birdsong.compose_chaffinch, 7, pan=-0.75), -6),
    )
    far = mix_layers(
        (render_bird(loop, birdsong.compose_blackbird, 15, pan=0.8), 0),
        (render_bird(loop, birdsong.compose_great_tit, 10, pan=-0.8), -2),
        (render_bird(loop, birdsong.compose_chaffinch, 10, pan=0.5), -3),
        (render_bird(loop, birdsong.compose_song_thrush, 16, pan=-0.5), -2),
    )
    air = generate_noise(loop, {60: -2, 150: 0, 600: -2, 2500: -6, 10_000: -17})
    chorus = mix_layers(
        (add_reverb(loop, near, decay_time=0.9, wet=0.25), 0),
        (add_reverb(loop, far, decay_time=1.4, wet=0.7), -7),
        (air * loop.generate_stereo_gain(0.12, 0.2), -15),
    )
    return equalize(chorus, {40: 0, 2500: 0, 5000: -3, 16_000: -8})
