"""Top-down sand that tiles seamlessly: wind ripples, a wet band and a thin line of foam."""

from dataclasses import dataclass

import numpy as np

from ..arrays import Floats, Rng, mix_colors

DRY_COLOR = np.array([222, 201, 165], np.float32)
WET_COLOR = np.array([168, 146, 114], np.float32)
SKY_COLOR = np.array([186, 198, 200], np.float32)
FOAM_COLOR = np.array([244, 244, 238], np.float32)
RIPPLE_SPACING_M = 0.062
# Positions across the shore, from 0 to 1.
WET_START, WET_END = 0.42, 0.9


@dataclass(frozen=True)
class Plot:
    """A rectangle of beach."""

    width_px: int
    height_px: int
    pixels_per_metre: float


def generate_tiling_noise(rng: Rng, plot: Plot, feature_m: float, stretch: float = 1) -> Floats:
    """Return periodic noise of unit variance; `stretch` elongates its features horizontally."""
    shape = (plot.height_px, plot.width_px)
    frequency_y = np.fft.fftfreq(shape[0]).astype(np.float32)[:, None]
    frequency_x = np.fft.rfftfreq(shape[1]).astype(np.float32)[None, :] * stretch
    feature_px = min(feature_m * plot.pixels_per_metre, min(shape) / 4)
    response = np.exp(-(frequency_x**2 + frequency_y**2) * (1.6 * feature_px) ** 2)
    response[0, 0] = 0
    spectrum = np.fft.rfft2(rng.standard_normal(shape, dtype=np.float32)) * response
    noise = np.fft.irfft2(spectrum, shape)
    return np.asarray(noise / noise.std(), np.float32)


def compute_shore_position(rng: Rng, plot: Plot) -> Floats:
    """Return each pixel's position across the shore, from 0 to 1 and wavy like a swash mark."""
    rows = np.linspace(0, 1, plot.height_px, endpoint=False, dtype=np.float32)[:, None]
    waves = 0.022 * generate_tiling_noise(rng, plot, 0.25)
    return np.asarray((rows + waves + 0.002 * generate_tiling_noise(rng, plot, 0.03)) % 1)


def build_relief(rng: Rng, plot: Plot, wetness: Floats) -> Floats:
    """Return the ground's height in metres."""
    ripple_count = max(1, round(plot.height_px / plot.pixels_per_metre / RIPPLE_SPACING_M))
    rows = np.linspace(0, 1, plot.height_px, endpoint=False, dtype=np.float32)[:, None]
    relief: Floats = np.zeros_like(wetness)
    blend = np.clip(0.5 + 0.6 * generate_tiling_noise(rng, plot, 0.14, 1.5), 0, 1)
    # Where two trains of ripples meet, their crests fork.
    for weight in (blend, 1 - blend):
        phase = 2 * np.pi * ripple_count * rows + 2.2 * generate_tiling_noise(rng, plot, 0.13, 1.3)
        phase += 0.16 * generate_tiling_noise(rng, plot, 0.018)
        relief += weight * 0.0024 * (np.sin(phase) + 0.28 * np.sin(2 * phase))
    relief += 0.00022 * generate_tiling_noise(rng, plot, 0.011)
    relief += 0.00007 * generate_tiling_noise(rng, plot, 0.003)
    rills = 0.00012 * generate_tiling_noise(rng, plot, 0.05, 0.2)
    return relief * (1 - 0.85 * wetness) + rills * wetness


def add_foam(rng: Rng, plot: Plot, sand: Floats, shore_position: Floats) -> Floats:
    """Add the sheen of the last wave, and the lace of foam along its edge."""
    depth = (shore_position - 0.68) / 0.17
    film = np.clip(depth * 60, 0, 1) * np.clip(1 - depth, 0, 1)
    sheen = 0.3 + 0.06 * generate_tiling_noise(rng, plot, 0.03, 3)
    lace = np.exp(-3.2 * np.abs(generate_tiling_noise(rng, plot, 0.02, 1.5)))
    bubbles = 0.8 + 0.25 * generate_tiling_noise(rng, plot, 0.0025)
    foam = (film**22 * 1.1 + lace * film**3.5 * 0.8) * bubbles
    return mix_colors(mix_colors(sand, SKY_COLOR, film * sheen), FOAM_COLOR, np.minimum(foam, 0.9))


def render_sand(rng: Rng, plot: Plot, shore_position: Floats) -> Floats:
    """Return RGB sand, lit from the top left."""
    soak = np.minimum((shore_position - WET_START) / 0.05, (WET_END + 0.08 - shore_position) / 0.14)
    wetness = np.clip(soak + 0.06 * generate_tiling_noise(rng, plot, 0.008), 0, 1)
    relief = build_relief(rng, plot, wetness) * plot.pixels_per_metre
    slope = 0.85 * (relief - np.roll(relief, 1, 0)) + 0.5 * (relief - np.roll(relief, 1, 1))
    grain = generate_tiling_noise(rng, plot, 0.0007)
    dark_grains = np.clip(generate_tiling_noise(rng, plot, 0.001) - 2.3, 0, 0.5)
    patches = generate_tiling_noise(rng, plot, 0.08, 3)
    brightness = (1 + 0.045 * grain + 0.014 * patches) * (1 - dark_grains)
    # Slopes that face away from the sun are lit by the blue sky, so red changes the most.
    sunlight = 1 + np.minimum(slope, 0.22)[..., None] * np.array([0.42, 0.41, 0.38], np.float32)
    sand = mix_colors(DRY_COLOR, WET_COLOR, wetness) * brightness[..., None] * sunlight
    return add_foam(rng, plot, sand, shore_position)
