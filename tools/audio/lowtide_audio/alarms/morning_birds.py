"""A close dawn chorus."""

from lowtide_audio import birdsong
from lowtide_audio.loop import Loop
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers


def render(loop: Loop) -> Signal:
    chorus = mix_layers(
        (birdsong.render_bird(loop, birdsong.compose_blackbird, 18, pan=0), 0),
        (birdsong.render_bird(loop, birdsong.compose_song_thrush, 13, pan=0), -4),
        (birdsong.render_bird(loop, birdsong.compose_willow_warbler, 9, pan=0), -6),
        (birdsong.render_bird(loop, birdsong.compose_great_tit, 8, pan=0), -8),
    )
    return add_reverb(loop, chorus, decay_time=0.9, wet=0.2)
