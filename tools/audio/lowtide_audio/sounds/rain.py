"""Steady rain: a distant wash, a dense patter and single drops on nearby leaves."""

from lowtide_audio.filters import equalize
from lowtide_audio.grains import create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers


def render(loop: Loop) -> Signal:
    intensity = loop.generate_gain(0.08, 0.12)
    wash = generate_noise(loop, {60: -16, 250: -10, 1000: -3, 3000: 0, 8000: -3, 16_000: -14})
    small_drops = create_bursts(loop, (900, 8000), (0.0003, 0.002))
    patter = scatter_grains(loop, small_drops, loop.draw_onsets(700, intensity**2), spread=0.9)
    large_drops = create_bursts(loop, (500, 3500), (0.001, 0.004), quality=2.5)
    leaves = scatter_grains(loop, large_drops, loop.draw_onsets(22), spread=0.5)
    drops = add_reverb(loop, mix_layers((patter, 0), (leaves, -7)), decay_time=0.3, wet=0.25)
    rain = mix_layers((wash * intensity, 0), (drops, -2))
    return equalize(rain, {40: 0, 4000: 0, 9000: -2, 16_000: -7})
