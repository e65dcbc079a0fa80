"""A snowstorm heard from shelter: howling eaves, low buffeting and driven snow."""

from lowtide_audio.filters import Spectrum
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_morphing_noise, generate_narrowband_noise, generate_noise
from lowtide_audio.reverb import add_reverb
from lowtide_audio.signals import Signal, mix_layers, pan_signal

LULL: Spectrum = {40: -9, 120: -6, 400: -10, 1000: -17, 3000: -32, 10_000: -48}
GUST: Spectrum = {40: -5, 120: -1, 400: -1, 1000: -3, 3000: -16, 10_000: -32}
# (frequency at mean wind speed, amplitude, pan); vortex tones rise with the wind speed.
HOWLS = ((430, 1, -0.6), (480, 0.8, 0.6), (760, 0.3, -0.1))


def render(loop: Loop) -> Signal:
    gusts = loop.generate_control(0.22)
    buffeting = loop.generate_gain(0.18, 6)
    air, howl = loop.create_track(), loop.create_track()
    for pitch, amplitude, pan in HOWLS:
        speed = 0.7 * gusts + 0.2 * loop.generate_control(0.5) + 0.1 * loop.generate_control(2.5)
        flow = generate_morphing_noise(loop, LULL, GUST, speed)
        air += pan_signal(flow * buffeting * loop.generate_gain(0.25, 7), 1.5 * pan)
        center = pitch * (0.55 + 0.9 * speed)
        tone = generate_narrowband_noise(loop, center, bandwidth=25)
        tone += 0.8 * generate_narrowband_noise(loop, center, bandwidth=130)
        howl += pan_signal(amplitude * tone * speed**1.3 * loop.generate_gain(0.3, 0.3), pan)
    snow = generate_noise(loop, {1500: -8, 4000: 0, 12_000: -8}, correlation=0.1)
    snow *= gusts**2 * loop.generate_stereo_gain(0.3, 5)
    return mix_layers((air, 0), (add_reverb(loop, howl, 1.2, wet=0.4), -4), (snow, -17))
