"""Brown noise (-3 dB per octave), with less of the bass that a phone cannot reproduce."""

from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_noise
from lowtide_audio.signals import Signal


def render(loop: Loop) -> Signal:
    return generate_noise(
        loop, {31.25: -5, 100: 0, 250: -3, 1000: -9, 16_000: -21}, correlation=0.4
    )
