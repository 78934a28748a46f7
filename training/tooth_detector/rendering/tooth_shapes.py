"""Parametric outlines of shark teeth. Lengths are in units of the crown's half-width."""

from dataclasses import dataclass

import numpy as np

from ..arrays import Floats, Rng, generate_noise
from .shading import CANVAS_SHAPE, GRID_X, GRID_Y

type Range = tuple[float, float]


@dataclass(frozen=True)
class Taxon:
    """Ranges of the outline parameters of one kind of tooth."""

    crown_height: Range
    blade_width: Range
    convexity: Range
    slant: Range
    root_thickness: Range
    lobe_drop: Range
    cusplet_height: Range = (0, 0)
    serration_depth: Range = (0, 0)


TAXA = {
    "megalodon": Taxon((1.3, 2.1), (0.75, 0.95), (1.1, 1.6), (0, 0.2), (0.5, 0.8), (0.25, 0.65)),
    "great_white": Taxon(
        (1.6, 2.4), (0.8, 1), (0.95, 1.3), (0, 0.2), (0.45, 0.75), (0.05, 0.3), (0, 0), (0, 0.03)
    ),
    "hemipristis": Taxon(
        (1.2, 2), (0.7, 0.95), (1, 1.5), (0.2, 0.6), (0.4, 0.7), (0.2, 0.5), (0, 0), (0.03, 0.09)
    ),
    "posterior": Taxon((0.8, 1.3), (0.7, 0.95), (1, 1.5), (0, 0.4), (0.55, 0.8), (0.25, 0.65)),
    "lemon": Taxon((1, 1.7), (0.25, 0.42), (1.3, 2.2), (0, 0.3), (0.3, 0.5), (0.03, 0.35)),
    "bull": Taxon(
        (1, 1.6), (0.45, 0.8), (1, 1.5), (0, 0.4), (0.4, 0.7), (0.1, 0.4), (0, 0), (0, 0.025)
    ),
    "tiger": Taxon(
        (0.7, 1.1), (0.5, 0.8), (1.2, 1.8), (0.6, 1.1), (0.4, 0.6), (0.2, 0.5), (0, 0), (0, 0.06)
    ),
    "mako": Taxon((1.9, 3), (0.5, 0.8), (1.3, 2), (0, 0.25), (0.55, 0.9), (0.3, 0.8)),
    "sand_tiger": Taxon(
        (2, 3.4), (0.3, 0.5), (1.4, 2.4), (0, 0.2), (0.55, 0.9), (0.5, 1.2), (0, 0.5)
    ),
    "otodus": Taxon(
        (1.4, 2.1), (0.5, 0.68), (1.2, 1.7), (0, 0.3), (0.5, 0.8), (0.25, 0.6), (0.25, 0.55)
    ),
}


@dataclass(frozen=True)
class ToothShape:
    """Masks of a tooth's parts, and crown coordinates for its texture."""

    crown: Floats
    root: Floats
    # 0 at the crown's base and 1 at its tip.
    along: Floats
    # -1 and 1 at the cutting edges.
    across: Floats


def sample_tooth_shape(rng: Rng, taxon: Taxon) -> ToothShape:
    """Draw an upright tooth of `taxon` that fits the canvas."""
    crown_height, blade = rng.uniform(*taxon.crown_height), rng.uniform(*taxon.blade_width)
    thickness, drop = rng.uniform(*taxon.root_thickness), rng.uniform(*taxon.lobe_drop)
    thickness *= rng.uniform(1, 1.7)
    crown_height *= rng.uniform(0.72, 1)
    extent = max(crown_height + thickness + drop, 2.5) * 0.56
    x = (GRID_X + 0.014 * generate_noise(rng, CANVAS_SHAPE, 35)) * extent
    y = (GRID_Y + 0.014 * generate_noise(rng, CANVAS_SHAPE, 35)) * extent
    arch = (np.sqrt(x**2 + 0.05) - 0.22) ** rng.uniform(1, 1.6) + rng.normal(0, 0.12) * x
    elevation = crown_height - extent * 0.9 - y + drop * arch

    along = elevation / crown_height
    fraction = np.clip(along, 0, 1)
    half_width = blade * (1 - fraction ** rng.uniform(*taxon.convexity))
    half_width += (1 - blade) * np.exp(-fraction / rng.uniform(0.07, 0.2)) * (1 - fraction)
    serration = np.abs(np.sin(fraction * rng.uniform(25, 50))) * (1 - fraction**2)
    half_width += rng.uniform(*taxon.serration_depth) * serration
    slant = rng.uniform(*taxon.slant) * crown_height
    across = (x - slant * fraction ** rng.uniform(1.1, 2)) / (half_width + 1e-3)
    crown = (np.abs(across) < 1) & (along > 0) & (along < 1)
    cusplet_width = 0.17 * (1 - elevation / (rng.uniform(*taxon.cusplet_height) + 1e-3))
    crown |= (np.abs(np.abs(x) - 0.78) < cusplet_width) & (along > 0)

    local_thickness = thickness * (1 - rng.uniform(-0.25, 0.3) * np.minimum(np.abs(x), 1))
    local_thickness *= 1 - rng.uniform(0, 0.6) * np.exp(-((x / rng.uniform(0.3, 0.6)) ** 2))
    exponent = rng.uniform(2.4, 5)
    root_x = np.abs(x / rng.uniform(1, 1.22)) ** exponent
    root_y = np.abs((elevation + local_thickness * 0.4) / (local_thickness * 0.58)) ** exponent
    root = (root_x + root_y < 1) & ~crown
    return ToothShape(crown.astype(np.float32), root.astype(np.float32), along, across)
