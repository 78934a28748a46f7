"""Shaded teeth: enamel, root, wear and breaks on top of a parametric outline."""

from dataclasses import replace

import cv2
import numpy as np

from ..arrays import (
    Floats,
    Pixels,
    Rng,
    blur_image,
    generate_fractal_noise,
    generate_noise,
    mix_colors,
    sample_item,
    sample_log_uniform,
)
from .shading import (
    CANVAS_PX,
    CANVAS_SHAPE,
    GRID_X,
    Surface,
    erode_outline,
    inflate_mask,
    render_surface,
    round_corners,
    sample_fossil_color,
)
from .tooth_shapes import TAXA, Taxon, ToothShape, sample_tooth_shape


def break_tooth(rng: Rng, shape: ToothShape) -> Floats:
    """Return the tooth's silhouette, which may have lost a root lobe, the root or the tip."""
    mask = shape.crown + shape.root
    fracture = generate_fractal_noise(rng, CANVAS_SHAPE, 30)
    damage = rng.random()
    if damage < 0.16:
        side = float(rng.choice([-1, 1]))
        is_lost = (side * GRID_X + 0.05 * fracture > rng.uniform(0.3, 0.55)) & (shape.along < 0.5)
        return np.where(is_lost, 0, mask)
    if damage < 0.28:
        is_lost = shape.along + 0.03 * fracture < rng.uniform(-0.16, -0.03)
        is_lost |= np.abs(GRID_X) + 0.04 * fracture > rng.uniform(0.35, 0.7)
        return np.where(is_lost, 0, mask)
    if damage < 0.33:
        return mask * (shape.along + 0.02 * fracture > rng.uniform(0.03, 0.15))
    if damage < 0.45:
        return mask * (shape.along + 0.03 * fracture < rng.uniform(0.72, 0.92))
    return mask


def paint_enamel(rng: Rng, shape: ToothShape, color: Floats) -> Floats:
    """Return the crown's albedo: streaks towards the tip, stains and a paler or darker edge."""
    streaks = cv2.remap(
        generate_noise(rng, CANVAS_SHAPE, rng.uniform(3, 12), stretch=12),
        (np.clip(shape.across, -1, 1) * 0.3 + 0.5).astype(np.float32) * CANVAS_PX,
        np.clip(shape.along, 0, 0.99).astype(np.float32) * CANVAS_PX,
        cv2.INTER_LINEAR,
    )
    stain_color = (color + sample_fossil_color(rng, 0.2)) / 2
    stains = generate_fractal_noise(rng, CANVAS_SHAPE, rng.uniform(12, 50))
    albedo = mix_colors(color, stain_color, stains * rng.uniform(0, 1) ** 2)
    edge = np.maximum(shape.along, np.minimum(np.abs(shape.across), 1) * rng.random()) ** 3
    albedo = mix_colors(albedo, color * rng.uniform(0.6, 1.7), edge)
    return np.asarray(albedo * (1 + rng.uniform(0.02, 0.16) * streaks)[..., None])


def build_tooth_surface(
    rng: Rng, shape: ToothShape, mask: Floats, crown_color: Floats, root_color: Floats
) -> Surface:
    """Give the silhouette `mask` of `shape` a glossy crown, a porous root and a neck between."""
    is_crown = np.clip(shape.along * 40 + 0.5, 0, 1)
    neck_height = rng.uniform(0.03, 0.1) + rng.uniform(0, 0.25) * rng.random() * (
        1 - np.minimum(np.abs(shape.across), 1)
    )
    neck = blur_image(is_crown * (shape.along < neck_height), 1)
    pores = generate_fractal_noise(rng, CANVAS_SHAPE, rng.uniform(4, 14))
    stains = generate_fractal_noise(rng, CANVAS_SHAPE, 30)
    root_albedo = root_color * (1 + rng.uniform(0.03, 0.2) * (pores + stains))[..., None]
    albedo = mix_colors(root_albedo, paint_enamel(rng, shape, crown_color), is_crown)
    albedo = mix_colors(albedo, root_color * rng.uniform(0.35, 1.1), neck * rng.uniform(0.3, 1))

    height = inflate_mask(mask, rng.uniform(0, 0.4)) * rng.uniform(0.35, 0.85)
    height += inflate_mask(mask * (1 - is_crown)) * rng.uniform(0, 0.45)
    height -= np.exp(-((shape.along / 0.03) ** 2)) * rng.uniform(0, 2)
    groove = np.exp(-((GRID_X / 0.03) ** 2)) * max(0.0, rng.uniform(-3, 3))
    height += (1 - is_crown) * (
        pores * rng.uniform(0.15, 0.7) - groove
    ) + 0.8 * rng.random() ** 2 * stains
    root_gloss = rng.uniform(0.05, 0.5)
    gloss = root_gloss + is_crown * (1 - neck) * (rng.uniform(0.3, 1.1) - root_gloss)
    return Surface(mask, height, albedo, gloss)


def sample_worn_tooth(rng: Rng) -> tuple[ToothShape, Floats]:
    """Draw a tooth of any taxon, and the silhouette that breaks and surf have left of it."""
    shape = sample_tooth_shape(rng, TAXA[sample_item(rng, [*TAXA, "megalodon", "bull", "lemon"])])
    return shape, erode_outline(rng, break_tooth(rng, shape), sample_log_uniform(rng, 1.2, 8))


def render_tooth(rng: Rng) -> Pixels:
    """Render a tooth of any taxon, colour and condition."""
    shape, mask = sample_worn_tooth(rng)
    crown_color = sample_fossil_color(rng)
    is_one_color = rng.random() < 0.55
    root_color = crown_color * rng.uniform(0.65, 1.4) if is_one_color else sample_fossil_color(rng)
    return render_surface(rng, build_tooth_surface(rng, shape, mask, crown_color, root_color))


def render_black_tooth(rng: Rng, taxon: Taxon) -> Pixels:
    """Render an intact, wet, black tooth, the typical beach find."""
    shape = sample_tooth_shape(rng, taxon)
    mask = round_corners(shape.crown + shape.root, 1.4)
    crown_color, root_color = np.array([[33, 35, 42], [70, 60, 53]], np.float32)
    surface = build_tooth_surface(rng, shape, mask, crown_color, root_color)
    return render_surface(rng, replace(surface, gloss=0.3 + shape.crown))
