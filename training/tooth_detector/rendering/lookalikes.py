"""Shaded negatives. They share the teeth's shader and palette."""

import numpy as np

from ..arrays import (
    Floats,
    Pixels,
    Rng,
    generate_fractal_noise,
    generate_noise,
    mix_colors,
    sample_log_uniform,
    sample_weighted_item,
)
from .outlines import draw_branches, draw_pebble_outline, draw_shard_outline, draw_valve_outline
from .shading import (
    CANVAS_SHAPE,
    GRID_X,
    GRID_Y,
    Surface,
    crop_sprite,
    inflate_mask,
    render_surface,
    round_corners,
    sample_fossil_color,
)


def render_stone(rng: Rng, mask: Floats, color: Floats, flatness: float) -> Pixels:
    """Render `mask` as a mottled stone, bone or glass fragment."""
    grain = generate_fractal_noise(rng, CANVAS_SHAPE, sample_log_uniform(rng, 4, 30))
    stains = generate_fractal_noise(rng, CANVAS_SHAPE, 60)
    stain_color = (color + sample_fossil_color(rng, 0.2)) / 2
    albedo = mix_colors(color, stain_color, stains * rng.random() ** 2)
    albedo = albedo * (1 + rng.uniform(0.02, 0.18) * grain)[..., None]
    height = inflate_mask(mask, flatness) * rng.uniform(0.4, 0.9)
    height += grain * rng.uniform(0.05, 0.6) + np.abs(stains) * rng.uniform(0, 2.5)
    return render_surface(rng, Surface(mask, height, albedo, rng.uniform(0.05, 1)))


def render_pebble(rng: Rng, color: Floats) -> Pixels:
    """Render a rounded pebble."""
    return render_stone(rng, draw_pebble_outline(rng), color, rng.uniform(0, 0.4))


def render_fragment(rng: Rng, color: Floats) -> Pixels:
    """Render an angular piece of rock."""
    return render_stone(rng, draw_shard_outline(rng), color, rng.uniform(0.2, 0.9))


def render_shell_material(rng: Rng, mask: Floats, color: Floats, rib_depth: float) -> Pixels:
    """Render `mask` with growth rings, and ribs of `rib_depth` pixels from a hinge at the top."""
    radius = np.hypot(GRID_X, GRID_Y + 1) + 0.015 * generate_noise(rng, CANVAS_SHAPE, 25)
    rings = np.interp(radius, np.linspace(0, 2.3, 45), rng.normal(0, 1, 45))
    bands = np.interp(radius, np.linspace(0, 2.3, 9), rng.normal(0, 1, 9))
    ribs = np.sin(np.arctan2(GRID_X, GRID_Y + 1.05) * rng.uniform(28, 60)) * np.minimum(radius, 1)
    band_color = (color + sample_fossil_color(rng, 0.1)) / 2
    albedo = mix_colors(color, band_color, 0.6 * bands + 0.2)
    albedo = albedo * (1 + rng.uniform(0.02, 0.1) * rings + 0.09 * rib_depth * ribs)[..., None]
    dome = inflate_mask(mask, rng.uniform(0, 0.7)) * rng.uniform(0.3, 0.7)
    height = dome + rib_depth * ribs + 0.3 * rings
    return render_surface(rng, Surface(mask, height, albedo, rng.uniform(0.1, 0.9)))


def render_cockle(rng: Rng, color: Floats) -> Pixels:
    """Render a whole ribbed shell."""
    mask = draw_valve_outline(rng, rng.uniform(0.8, 0.92))
    return render_shell_material(rng, mask, color, rng.uniform(0.3, 1.3))


def render_mussel(rng: Rng, color: Floats) -> Pixels:
    """Render a whole elongated shell."""
    return render_shell_material(rng, draw_valve_outline(rng, rng.uniform(0.38, 0.6)), color, 0)


def render_shell_shard(rng: Rng, color: Floats) -> Pixels:
    """Render a broken piece of a smooth or ribbed shell."""
    return render_shell_material(rng, draw_shard_outline(rng), color, max(0, rng.uniform(-1, 1.3)))


def render_ray_plate(rng: Rng, color: Floats) -> Pixels:
    """Render a ray's dental plate: a bar with a comb of grooves."""
    y = GRID_Y + rng.uniform(0, 0.3) * GRID_X**2
    is_inside = (np.abs(y) < rng.uniform(0.14, 0.4)) & (np.abs(GRID_X + 0.3 * y) < 0.8)
    mask = round_corners(is_inside.astype(np.float32), rng.uniform(1.5, 5))
    grooves = np.sin(GRID_X * rng.uniform(35, 70)) * (y > rng.uniform(-0.5, 0.2))
    albedo = color * (1 + 0.2 * grooves)[..., None]
    height = inflate_mask(mask, 0.6) + grooves
    return render_surface(rng, Surface(mask, height, albedo, rng.uniform(0.3, 1)))


def render_twig(rng: Rng, color: Floats) -> Pixels:
    """Render a straight or forked twig."""
    mask = draw_branches(rng, rng.uniform(4, 15), 0.12, int(rng.integers(0, 3)))
    return render_stone(rng, mask, (color + np.array([70, 48, 30])) / 2, 0)


def render_seaweed(rng: Rng, color: Floats) -> Pixels:
    """Render a tangle of wrack."""
    mask = draw_branches(rng, sample_log_uniform(rng, 2, 13), 0.45, int(rng.integers(2, 12)))
    return render_stone(rng, mask, 0.3 * color + np.array([rng.uniform(20, 60), 42, 12]), 0.4)


def render_hole(rng: Rng, color: Floats) -> Pixels:
    """Render a burrow or a gap between stones: a dark patch with one soft edge."""
    mask = draw_shard_outline(rng) if rng.random() < 0.6 else draw_pebble_outline(rng)
    opacity = np.clip(inflate_mask(mask) / rng.uniform(2, 14), 0, 1) * np.clip(1.1 + GRID_Y, 0, 1)
    return crop_sprite(np.ones((*CANVAS_SHAPE, 3)) * color * 0.15, opacity)


RENDERER_WEIGHTS = {
    render_pebble: 3.0,
    render_fragment: 5.0,
    render_shell_shard: 5.0,
    render_cockle: 1.0,
    render_mussel: 1.2,
    render_ray_plate: 0.7,
    render_twig: 1.5,
    render_seaweed: 2.0,
    render_hole: 1.0,
}


def render_lookalike(rng: Rng) -> Pixels:
    """Render a negative of any kind and colour."""
    return sample_weighted_item(rng, RENDERER_WEIGHTS)(rng, sample_fossil_color(rng))
