"""Rain heard inside a tent: drops on taut fabric, drips from a branch and muffled rain outside."""

from lowtide_audio.filters import apply_resonances, equalize
from lowtide_audio.grains import create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers

PANEL_RESONANCES = (210, 330, 470, 620, 810, 1050)


def render(loop: Loop) -> Signal:
    intensity = loop.generate_gain(0.22, 0.15)
    fine_drops = create_bursts(loop, (900, 6000), (0.0004, 0.002))
    drizzle = scatter_grains(loop, fine_drops, loop.draw_onsets(450, intensity), spread=0.7)
    drops = create_bursts(loop, (500, 2200), (0.001, 0.004), quality=1.5)
    taps = scatter_grains(loop, drops, loop.draw_onsets(70, intensity), spread=0.6)
    heavy_drops = create_bursts(loop, (260, 700), (0.004, 0.009), quality=2)
    drips = scatter_grains(loop, heavy_drops, loop.draw_onsets(3, loop.generate_gain(0.8, 1)), 0.3)
    impacts = mix_layers((drizzle, -1), (taps, 0), (drips, -9))
    fabric = mix_layers((impacts, 0), (apply_resonances(impacts, PANEL_RESONANCES, 9), -7))
    outside = generate_noise(loop, {60: -12, 300: -6, 1000: 0, 3000: -1, 8000: -7, 16_000: -20})
    rain = mix_layers((add_reverb(loop, fabric, decay_time=0.15, wet=0.2), 0), (outside, -5))
    return equalize(rain, {40: 0, 5000: 0, 16_000: -7})
