"""Procedural backgrounds that the photos lack: tables, cloth, fingers and toes."""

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
    quantize_pixels,
    sample_item,
    sample_log_uniform,
)
from .shading import Surface, inflate_mask, shade_surface

SKIN_COLORS = ((228, 180, 160), (215, 150, 145), (200, 115, 95), (170, 120, 90), (110, 72, 52))


def sample_surface_color(rng: Rng) -> Floats:
    """Draw a colour from black to white, mostly of low saturation."""
    tint = rng.normal(1, rng.choice([0.02, 0.08, 0.3]), 3)
    return np.asarray(rng.choice([14, 35, 90, 140, 190, 235, 250]) * tint, np.float32)


def render_plain(rng: Rng, size_px: int) -> Pixels:
    """Render paper or a smooth table top."""
    grain = generate_fractal_noise(rng, (size_px, size_px), sample_log_uniform(rng, 2, 60))
    return quantize_pixels(sample_surface_color(rng) + (grain * rng.uniform(0, 5))[..., None])


def render_wood(rng: Rng, size_px: int) -> Pixels:
    """Render wood grain."""
    shape = (size_px, size_px)
    grain = generate_noise(rng, shape, 2, 25) + generate_noise(rng, shape, 14, 15)
    color = np.array([170, 120, 75]) * rng.uniform(0.3, 1.3) * rng.normal(1, 0.06, 3)
    return quantize_pixels(color * (1 + rng.uniform(0.04, 0.14) * grain)[..., None])


def render_cloth(rng: Rng, size_px: int) -> Pixels:
    """Render a weave or a sieve's mesh, with folds."""
    shape = (size_px, size_px)
    wave = np.sin(np.arange(size_px) * rng.uniform(0.3, 1.8))
    weave = (wave[:, None] + wave[None, :]) * rng.uniform(0.02, 0.2)
    folds = np.abs(generate_noise(rng, shape, 70, 3)) * rng.uniform(0, 0.3)
    fibres = generate_noise(rng, shape, 1.5) * 0.05
    return quantize_pixels(sample_surface_color(rng) * (1 + weave - folds + fibres)[..., None])


def render_sand(rng: Rng, size_px: int) -> Pixels:
    """Render sand or grit with a lit relief."""
    shape = (size_px, size_px)
    grain = generate_noise(rng, shape, rng.uniform(1, 4))
    relief = generate_fractal_noise(rng, shape, rng.uniform(25, 120)) * rng.uniform(0.5, 6)
    color = np.array([190, 170, 135]) * rng.uniform(0.4, 1.2) * rng.normal(1, 0.04, 3)
    albedo = color * (1 + rng.uniform(0.03, 0.2) * grain)[..., None]
    surface = Surface(np.ones(shape), relief + 0.3 * grain, albedo, rng.uniform(0, 0.4))
    return quantize_pixels(shade_surface(rng, surface))


def add_digits(rng: Rng, ground: Pixels) -> Pixels:
    """Lay a palm with fingers, or a foot with toes, over the square `ground`."""
    size_px = ground.shape[0]
    shape = (size_px, size_px)
    width = int(size_px * rng.uniform(0.07, 0.24))
    base_y, length = size_px * rng.uniform(0.5, 0.9), width * rng.uniform(1.2, 5)
    height: Floats = np.zeros(shape, np.float32)
    nails = np.zeros(shape, np.float32)
    spread = rng.uniform(0, 0.18)
    for offset in range(-2, 3):
        x = size_px / 2 + offset * width * 0.95
        tip = (int(x + offset * spread * length), int(base_y - length * rng.uniform(0.8, 1.1)))
        digit = np.zeros(shape, np.float32)
        cv2.line(digit, (int(x), size_px), tip, (1.0,), width)
        cv2.circle(nails, tip, width // 3, (1.0,), -1)
        height = np.maximum(height, inflate_mask(digit))
    palm = np.clip((np.arange(size_px, dtype=np.float32) - base_y) / width, 0, 1)[:, None]
    height += palm * (blur_image(height, width / 3) - height)
    creases = np.exp(-np.abs(generate_noise(rng, shape, width * 2.2, 0.35)) * 14)
    blush = generate_fractal_noise(rng, shape, width)[..., None] * np.array([0.02, 0.05, 0.05])
    color = np.array(sample_item(rng, SKIN_COLORS)) * rng.normal(1, 0.03, 3)
    albedo = color * (1 + blush - creases[..., None] * np.array([0.12, 0.22, 0.22]))
    albedo = mix_colors(albedo, sample_surface_color(rng), nails * max(0, rng.uniform(-1.5, 1)))
    mask = np.clip(height / 2 - 0.5, 0, 1)
    skin = shade_surface(rng, Surface(mask, height * 0.7 - creases, albedo, 0.15))
    shadow = 1 - rng.uniform(0.3, 0.9) * blur_image(mask, width / 5)
    return quantize_pixels(mix_colors(ground * shadow[..., None], skin, mask))


def render_tabletop(rng: Rng, size_px: int) -> Pixels:
    """Render a square of any surface that people lay their finds on."""
    return sample_item(rng, (render_plain, render_plain, render_wood, render_cloth))(rng, size_px)
