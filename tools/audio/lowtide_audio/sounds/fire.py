"""A log fire: a low roar, fluttering flames, crackles and an occasional pop."""

from lowtide_audio.grains import create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers


def render(loop: Loop) -> Signal:
    roar = generate_noise(loop, {40: -6, 80: 0, 140: 0, 300: -8, 1000: -22}, correlation=0.7)
    roar *= loop.generate_gain(0.1, 0.4) * loop.generate_gain(0.15, 6)
    flames = generate_noise(loop, {150: -3, 300: 0, 700: -6, 2000: -15})
    flames *= loop.generate_stereo_gain(0.2, 0.8) * loop.generate_stereo_gain(0.3, 14)
    hiss = generate_noise(loop, {1500: -8, 6000: 0, 14_000: -4}) * loop.generate_gain(0.3, 2)

    activity = loop.generate_gain(0.35, 0.3) * loop.generate_gain(0.6, 6)
    splinters = create_bursts(loop, (1200, 7000), (0.0003, 0.0015))
    crackles = scatter_grains(loop, splinters, loop.draw_onsets(20, activity), 0.45, (-0.8, 0.8))
    embers = scatter_grains(loop, splinters, loop.draw_onsets(45, activity), 0.5)
    knots = create_bursts(loop, (600, 2200), (0.001, 0.004), quality=2.5)
    pops = scatter_grains(loop, knots, loop.draw_onsets(1.3, activity), 0.35, (-0.6, 0.6))
    wood = mix_layers((crackles, 0), (embers, -11), (pops, -7))
    wood = add_reverb(loop, wood, decay_time=0.25, wet=0.12)
    return mix_layers((roar, 0), (flames, -11), (hiss, -23), (wood, -7))
