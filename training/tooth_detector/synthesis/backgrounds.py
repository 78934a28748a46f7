"""The surface that a scene's objects lie on."""

import cv2
import numpy as np

from ..arrays import (
    Floats,
    Pixels,
    Rng,
    generate_fractal_noise,
    generate_noise,
    quantize_pixels,
    sample_item,
    sample_log_uniform,
    scale_pixels,
)
from .library import Library

WARP_PROBABILITY = 0.5
PATCHWORK_PROBABILITY = 0.12


def measure_clutter(image: Pixels) -> float:
    """Return the contrast of `image` at the scale of a distant tooth."""
    return float(np.abs(np.diff(image[::12, ::12, 1].astype(np.int16))).mean())


def choose_background(rng: Rng, library: Library, is_display: bool) -> tuple[Pixels, float]:
    """Return a background and its zoom: a hand or a table if `is_display`, else the ground."""
    if is_display and library.photos.palms and rng.random() < 0.55:
        return sample_item(rng, library.photos.palms), sample_log_uniform(rng, 0.8, 3.5)
    if is_display:
        return sample_item(rng, library.tabletops), sample_log_uniform(rng, 0.8, 2.5)
    if rng.random() < 0.08:
        return sample_item(rng, library.beach_grounds), sample_log_uniform(rng, 0.6, 2.5)
    # Cluttered ground causes most errors, so half of the draws take the more cluttered of two.
    images = [sample_item(rng, library.photos.backgrounds) for _ in range(rng.integers(1, 3))]
    return max(images, key=measure_clutter), sample_log_uniform(rng, 0.4, 2.2)


def cut_square(rng: Rng, image: Pixels, zoom: float, spread: float, size_px: int) -> Pixels:
    """Return a rotated and stretched square, centred within `spread` of the middle of `image`."""
    if zoom < 0.65:
        image, zoom = scale_pixels(image, 0.5), zoom * 2
    center = np.array(image.shape[1::-1]) * rng.uniform(0.5 - spread, 0.5 + spread, 2)
    rotation = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 360), zoom)[:, :2]
    inverse = np.linalg.inv(rotation @ (np.eye(2) + rng.uniform(-0.22, 0.22, (2, 2))))
    steps = np.arange(size_px, dtype=np.float32) - size_px / 2
    x, y = (
        float(row[0]) * steps + (float(row[1]) * steps[:, None] + float(offset))
        for row, offset in zip(inverse, center, strict=True)
    )
    # Bending gives the stones of a few hundred photographs outlines that cannot be memorised.
    if rng.random() < WARP_PROBABILITY:
        cell_px = sample_log_uniform(rng, 20, 90)
        amplitude = cell_px * rng.uniform(0.04, 0.13) / zoom
        x, y = (axis + amplitude * generate_noise(rng, x.shape, cell_px) for axis in (x, y))
    return np.asarray(cv2.remap(image, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT))


def tint_background(rng: Rng, image: Pixels) -> Floats:
    """Change the contrast, saturation, hue and exposure of `image`."""
    curve = 128 * np.linspace(0, 2, 256) ** sample_log_uniform(rng, 0.75, 1.5)
    saturation = rng.uniform(0.4, 1.5)
    matrix = saturation * np.eye(3) + (1 - saturation) / 3
    matrix *= rng.normal(1, 0.06, (3, 1)) * sample_log_uniform(rng, 0.7, 1.3)
    return np.asarray(cv2.transform(cv2.LUT(image, quantize_pixels(curve)), matrix), np.float32)


def sample_surface(rng: Rng, library: Library, size_px: int, is_display: bool) -> Floats:
    """Return a tinted square of one background."""
    image, zoom = choose_background(rng, library, is_display)
    return tint_background(rng, cut_square(rng, image, zoom, 0.08 if is_display else 0.3, size_px))


def sample_background(rng: Rng, library: Library, size_px: int, is_display: bool) -> Floats:
    """Return a square of a background. Some ground is partly covered by drifts of another."""
    surface = sample_surface(rng, library, size_px, is_display)
    if is_display or rng.random() >= PATCHWORK_PROBABILITY:
        return surface
    drifts = generate_fractal_noise(rng, surface.shape[:2], sample_log_uniform(rng, 30, 200))
    cover = np.clip((drifts - rng.uniform(-0.8, 0.8)) * rng.uniform(3, 12), 0, 1)
    other_surface = sample_surface(rng, library, size_px, is_display)
    return np.asarray(cv2.blendLinear(other_surface, surface, cover, 1 - cover))
