"""Scatters shells, pebbles, wrack and teeth over the sand."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import product

import cv2
import numpy as np

from ..arrays import Floats, Pixels, Rng, quantize_pixels, sample_item, sample_log_uniform
from ..rendering import lookalikes
from ..rendering.teeth import render_black_tooth
from ..rendering.tooth_shapes import Taxon
from ..synthesis.compositing import Light, paste_sprite, warp_sprite
from ..synthesis.library import build_mipmap
from ..synthesis.scenes import Scene
from .sand import Plot, compute_shore_position, render_sand

TOOTH_SIZE_M = 0.03
# The most recognisable outlines: a mako, a lemon shark and a sand tiger.
TOOTH_TAXA = (
    Taxon((2.1, 2.3), (0.52, 0.58), (1.5, 1.7), (0.08, 0.16), (0.5, 0.55), (0.6, 0.7)),
    Taxon((1.6, 1.8), (0.34, 0.4), (1.6, 1.9), (0.1, 0.2), (0.36, 0.42), (0.3, 0.4)),
    Taxon((2.3, 2.6), (0.38, 0.44), (1.7, 2), (0.05, 0.12), (0.5, 0.6), (0.8, 0.9), (0.4, 0.5)),
)
TOOTH_CLEARANCE_M = 0.017
SHELL_LINE_POSITION = 0.45
SPRITES_PER_KIND = 60
SUNLIGHT = Light(shadow_offset=(0.04, 0.06), shadow_blur=0.035, shadow_opacity=0.5)
SHELL_COLORS = ((238, 230, 214), (232, 214, 188), (226, 186, 156), (214, 208, 204), (196, 150, 110))
STONE_COLORS = ((150, 144, 136), (108, 106, 106), (176, 150, 120), (206, 198, 184), (70, 68, 70))
DARK_COLORS = ((52, 56, 74), (64, 58, 60))


@dataclass(frozen=True)
class Debris:
    """One kind of object. `shell_line_width` is its spread across the shore."""

    render: Callable[[Rng, Floats], Pixels]
    colors: tuple[tuple[int, int, int], ...]
    sizes_m: tuple[float, float]
    count_per_m2: float
    shell_line_width: float


DEBRIS_KINDS = (
    Debris(lookalikes.render_pebble, STONE_COLORS, (0.002, 0.007), 1500, 0.045),
    Debris(lookalikes.render_shell_shard, SHELL_COLORS, (0.002, 0.01), 3000, 0.035),
    Debris(lookalikes.render_seaweed, DARK_COLORS, (0.04, 0.075), 5, 0.015),
    Debris(lookalikes.render_pebble, STONE_COLORS, (0.008, 0.032), 110, 0.05),
    Debris(lookalikes.render_shell_shard, SHELL_COLORS, (0.01, 0.024), 130, 0.03),
    Debris(lookalikes.render_mussel, DARK_COLORS + SHELL_COLORS, (0.015, 0.045), 30, 0.04),
    Debris(lookalikes.render_cockle, SHELL_COLORS, (0.014, 0.045), 55, 0.045),
)


def sample_points(rng: Rng, shore_position: Floats, debris: Debris, count: int) -> Floats:
    """Return `count` rows of x and y, most of them along the shell line."""
    height, width = shore_position.shape
    points = rng.uniform(0, (width, height), (40 * count + 1, 2))
    positions = shore_position[points[:, 1].astype(int), points[:, 0].astype(int)]
    density = 0.035 + np.exp(-(((positions - SHELL_LINE_POSITION) / debris.shell_line_width) ** 2))
    return np.asarray(points[rng.random(len(points)) < density][:count])


def scatter_debris(rng: Rng, plot: Plot, image: Floats, shore: Floats, teeth: Floats) -> None:
    """Paste every kind of debris into `image`, wrapping at its edges and avoiding `teeth`."""
    area_m2 = plot.width_px * plot.height_px / plot.pixels_per_metre**2
    for debris in DEBRIS_KINDS:
        colors = rng.choice(np.array(debris.colors, np.float32), SPRITES_PER_KIND)
        mipmaps = [build_mipmap(debris.render(rng, color)) for color in colors]
        for x, y in sample_points(rng, shore, debris, round(debris.count_per_m2 * area_m2)):
            size_px = sample_log_uniform(rng, *debris.sizes_m) * plot.pixels_per_metre
            clearance_px = TOOTH_CLEARANCE_M * plot.pixels_per_metre + size_px / 2
            if np.any(np.linalg.norm(teeth - (x, y), axis=1) < clearance_px):
                continue
            sprite = warp_sprite(rng, sample_item(rng, mipmaps), size_px, tilt=0.15)
            wrapped_xs = [x, x + (plot.width_px if x < size_px else -plot.width_px)]
            wrapped_ys = [y, y + (plot.height_px if y < size_px else -plot.height_px)]
            for center in product(wrapped_xs, wrapped_ys):
                paste_sprite(image, sprite, center, SUNLIGHT)


def render_tooth_sprite(rng: Rng, taxon: Taxon, size_px: float) -> Floats:
    """Return a rotated black tooth, centred, whose box has a longer side of `size_px`."""
    sprite = warp_sprite(rng, [render_black_tooth(rng, taxon)], 160, tilt=0)
    x, y, width, height = cv2.boundingRect((sprite[..., 3] > 90).astype(np.uint8))
    side = int(max(width, height) * 1.5)
    shift = np.array([[1, 0, (side - width) / 2 - x], [0, 1, (side - height) / 2 - y]])
    centered = cv2.warpAffine(sprite, shift, (side, side))
    output_side = round(size_px * 1.5)
    return np.asarray(cv2.resize(centered, (output_side,) * 2, interpolation=cv2.INTER_AREA))


def render_beach(rng: Rng, plot: Plot, tooth_positions: list[tuple[float, float]]) -> Scene:
    """Render `plot` with a 3 cm tooth at each position, given as fractions of its size."""
    shore_position = compute_shore_position(rng, plot)
    image = render_sand(rng, plot, shore_position)
    teeth = np.array(tooth_positions).reshape(-1, 2) * (plot.width_px, plot.height_px)
    scatter_debris(rng, plot, image, shore_position, teeth)
    rows = []
    for index, (x, y) in enumerate(teeth):
        taxon = TOOTH_TAXA[index % len(TOOTH_TAXA)]
        sprite = render_tooth_sprite(rng, taxon, TOOTH_SIZE_M * plot.pixels_per_metre)
        if placement := paste_sprite(image, sprite, (x, y), SUNLIGHT):
            rows.append([*placement.box, 0])
    return Scene(quantize_pixels(image), np.array(rows, np.float32).reshape(-1, 5))
