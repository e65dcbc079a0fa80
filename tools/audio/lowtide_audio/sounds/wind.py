"""Wind over open ground: gusts cross the stereo field and brighten as they rise."""

import numpy as np

from lowtide_audio.filters import Spectrum
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise, generate_narrowband_noise
from lowtide_audio.signals import Signal, count_frames, mix_layers, pan_signal

LULL: Spectrum = {40: -14, 100: -7, 220: -6, 500: -15, 1200: -28, 4000: -42, 12_000: -54}
GUST: Spectrum = {40: -10, 100: -3, 220: 1, 500: 0, 1200: -9, 4000: -23, 12_000: -36}
CROSSING_SECONDS = 0.5


def render(loop: Loop) -> Signal:
    gusts = 0.75 * loop.generate_control(0.18) + 0.25 * loop.generate_control(0.8)
    buffeting = loop.generate_gain(0.12, 6)
    air, moan = loop.create_track(), loop.create_track()
    for pan, pitch in ((-0.85, 270), (0, 340), (0.85, 430)):
        speed = np.roll(gusts, count_frames(pan * CROSSING_SECONDS))
        flow = generate_morphing_noise(loop, LULL, GUST, speed)
        air += pan_signal(flow * buffeting * loop.generate_gain(0.22, 6), pan)
        tone = generate_narrowband_noise(loop, pitch * (0.7 + 0.7 * speed), bandwidth=90)
        moan += pan_signal(tone * speed, pan)
    return mix_layers((air, 0), (moan, -13))
