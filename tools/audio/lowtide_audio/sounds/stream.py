"""A brook over stones: several eddies that release bubbles in bursts, over a soft rush."""

from lowtide_audio.grains import create_bubbles, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers

# (bubble frequencies, bubbles per second, pans, level in dB)
EDDIES = (
    ((450, 2200), 160, (-0.9, -0.2), 0),
    ((600, 3000), 240, (0.2, 0.9), 0),
    ((1500, 6000), 600, (-1, 1), -3),
    ((280, 700), 14, (-0.4, 0.4), -8),
)


def render(loop: Loop) -> Signal:
    layers = []
    for frequencies, rate, pans, level_db in EDDIES:
        bubbles = create_bubbles(loop, frequencies, rises=(0.01, 0.1))
        onsets = loop.draw_onsets(rate, loop.generate_gain(0.8, 9) * loop.generate_gain(0.2, 0.7))
        layers.append((scatter_grains(loop, bubbles, onsets, 0.7, pans), level_db))
    water = add_reverb(loop, mix_layers(*layers), decay_time=0.3, wet=0.2)
    rush = generate_noise(loop, {100: -18, 400: -7, 1200: 0, 4000: -1, 9000: -6, 16_000: -18})
    return mix_layers((water, 0), (rush * loop.generate_stereo_gain(0.15, 10), -5))
