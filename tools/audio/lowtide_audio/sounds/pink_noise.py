"""Pink noise (equal power per octave), softened above 8 kHz."""

from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.signals import Signal


def render(loop: Loop) -> Signal:
    return generate_noise(loop, {40: 0, 8000: 0, 16_000: -6}, correlation=0.4)
