"""Random silhouettes of the things on a beach that are not teeth."""

import cv2
import numpy as np

from ..arrays import Floats, Rng, sample_item, sample_log_uniform
from .shading import CANVAS_PX, CANVAS_SHAPE, GRID_X, GRID_Y, erode_outline, round_corners


def fill_polygon(angles: Floats, radii: Floats, aspect_ratio: float) -> Floats:
    """Rasterise a polygon given in polar coordinates, with radii up to 1."""
    points = np.stack([np.cos(angles) * radii * aspect_ratio, np.sin(angles) * radii], axis=1)
    mask = np.zeros(CANVAS_SHAPE, np.float32)
    cv2.fillPoly(mask, [((points * 0.45 + 0.5) * CANVAS_PX).astype(np.int32)], (1.0,))
    return mask


def draw_pebble_outline(rng: Rng) -> Floats:
    """Return a rounded, irregular silhouette."""
    angles = np.linspace(0, 2 * np.pi, 64)
    radii = np.ones(64)
    for harmonic in range(2, 6):
        radii += rng.normal(0, 0.2 / harmonic) * np.sin(harmonic * angles + rng.uniform(0, 7))
    return round_corners(fill_polygon(angles, radii / radii.max(), rng.uniform(0.5, 1)), 3)


def draw_shard_outline(rng: Rng) -> Floats:
    """Return an angular silhouette of 3 to 8 corners, some of them reflex."""
    corner_count = int(rng.integers(3, 9))
    steps = np.arange(corner_count) + rng.uniform(-0.38, 0.38, corner_count)
    angles = steps * 2 * np.pi / corner_count + rng.uniform(0, 7)
    radii = rng.uniform(rng.uniform(0.35, 0.8), 1, corner_count)
    mask = fill_polygon(angles, radii / radii.max(), rng.uniform(0.4, 1))
    if rng.random() < 0.5:
        return round_corners(mask, rng.uniform(0.7, 2))
    return erode_outline(rng, mask, sample_log_uniform(rng, 2, 7))


def draw_valve_outline(rng: Rng, width: float) -> Floats:
    """Return a bivalve with its hinge at the top: `width` 0.45 is a mussel and 0.9 a cockle."""
    taper = np.clip((GRID_Y + 0.95) / 1.3, 1e-3, 1) ** rng.uniform(0.2, 0.55)
    bend = rng.normal(0, 0.14) * GRID_Y**2
    is_inside = ((GRID_X - bend) / (width * taper)) ** 2 + (GRID_Y / 0.88) ** 2 < 1
    return round_corners(is_inside.astype(np.float32), 2.5)


def draw_branches(rng: Rng, thickness_px: float, curl: float, branch_count: int) -> Floats:
    """Return a stem with `branch_count` side branches; `curl` is its bend per step in radians."""
    mask = np.zeros(CANVAS_SHAPE, np.float32)
    nodes = [(np.array([CANVAS_PX / 2, 14.0]), np.pi / 2)]
    for branch_index in range(branch_count + 1):
        point, heading = sample_item(rng, nodes)
        is_stem = branch_index == 0
        heading += 0 if is_stem else rng.uniform(0.4, 1.2) * rng.choice([-1, 1])
        for _ in range(12 if is_stem else int(rng.integers(2, 8))):
            heading += rng.normal(0, curl)
            end = point + 11 * np.array([np.cos(heading), np.sin(heading)])
            end = np.clip(end, 10, CANVAS_PX - 10)
            thickness = max(1, round(thickness_px * rng.uniform(1 - curl, 1 + curl)))
            cv2.line(mask, point.astype(int), end.astype(int), (1.0,), thickness)
            nodes.append((end, heading))
            point = end
    return round_corners(mask, 0.9)
