"""A waterfall: the deep roar of its plunge pool, turbulent spray and splashes at the edge."""

from lowtide_audio.grains import create_bubbles, create_bursts, scatter_grains
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers


def render(loop: Loop) -> Signal:
    roar = generate_noise(loop, {40: -18, 110: -7, 350: 0, 1000: -4, 3000: -14}, correlation=0.5)
    roar *= loop.generate_stereo_gain(0.06, 5) * loop.generate_gain(0.04, 0.3)
    spray = generate_noise(loop, {400: -8, 1200: 0, 3500: -2, 8000: -9, 16_000: -22}, 0.2)
    spray *= loop.generate_stereo_gain(0.08, 30)
    bubbles = create_bubbles(loop, (350, 3500), rises=(0, 0.08))
    pool = scatter_grains(loop, bubbles, loop.draw_onsets(900, loop.generate_gain(0.5, 6)), 0.6)
    sheets = create_bursts(loop, (600, 4000), (0.008, 0.04))
    splashes = scatter_grains(loop, sheets, loop.draw_onsets(45), spread=0.5)
    details = add_reverb(loop, mix_layers((pool, 0), (splashes, -9)), decay_time=0.8, wet=0.3)
    return mix_layers((roar, 0), (spray, 1), (details, -4))
