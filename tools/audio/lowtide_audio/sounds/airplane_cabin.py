"""A jet cabin at cruise: airflow over the fuselage, two slightly detuned engines and air vents."""

from lowtide_audio.filters import apply_resonances
from lowtide_audio.loop import Loop
from lowtide_audio.noise import generate_narrowband_noise, generate_noise
from lowtide_audio.signals import Signal, mix_layers, pan_signal

# (shaft frequency, pan)
ENGINES = ((88.0, -0.6), (88.6, 0.6))
# (multiple of the shaft frequency, amplitude, bandwidth)
ENGINE_TONES = ((1, 1, 1), (2, 0.8, 2), (4.4, 0.35, 6), (9, 0.3, 5), (14, 0.2, 5), (41, 0.12, 10))
PANEL_RESONANCES = (145, 230, 370, 520, 760)


def render(loop: Loop) -> Signal:
    airflow = generate_noise(loop, {40: -6, 120: 0, 300: 0, 800: -3, 2000: -13, 6000: -30}, 0.4)
    airflow *= loop.generate_stereo_gain(0.04, 0.2) * loop.generate_gain(0.01, 4)
    panels = apply_resonances(airflow, PANEL_RESONANCES, quality=10)
    engines = loop.create_track()
    for shaft_frequency, pan in ENGINES:
        for multiple, amplitude, bandwidth in ENGINE_TONES:
            tone = generate_narrowband_noise(loop, multiple * shaft_frequency, bandwidth)
            engines += pan_signal(amplitude * tone, pan)
    vents = generate_noise(loop, {1500: -6, 4000: 0, 8000: -4, 16_000: -18}, correlation=0.1)
    return mix_layers((airflow, 0), (panels, -7), (engines, -11), (vents, -22))
