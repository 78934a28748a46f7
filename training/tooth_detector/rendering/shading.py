"""Turns a silhouette, a height field and a material into a lit RGBA sprite."""

from dataclasses import dataclass

import cv2
import numpy as np

from ..arrays import (
    Floats,
    Pixels,
    Rng,
    blur_image,
    generate_fractal_noise,
    generate_noise,
    quantize_pixels,
    sample_item,
)

CANVAS_PX = 160
CANVAS_SHAPE = (CANVAS_PX, CANVAS_PX)
# Canvas coordinates from -1 to 1; y points down.
GRID_X, GRID_Y = np.meshgrid(*[np.linspace(-1, 1, CANVAS_PX, dtype=np.float32)] * 2)

BLACK_COLORS = ((22, 22, 25), (32, 33, 38), (40, 34, 30), (48, 52, 60), (14, 14, 15))
MINERAL_COLORS = (
    (95, 98, 100),
    (105, 118, 128),
    (88, 62, 42),
    (130, 84, 48),
    (165, 135, 95),
    (140, 138, 118),
    (72, 74, 62),
    (118, 116, 82),
    (200, 185, 155),
    (175, 172, 168),
    (222, 215, 200),
)


@dataclass(frozen=True)
class Surface:
    """Per-pixel description of an object. `height` is in pixels and `albedo` in 0..255."""

    mask: Floats
    height: Floats
    albedo: Floats
    gloss: Floats | float


def sample_fossil_color(rng: Rng, black_probability: float = 0.4) -> Floats:
    """Draw an RGB colour. Teeth and lookalikes share it, so colour cannot separate them."""
    colors = BLACK_COLORS if rng.random() < black_probability else MINERAL_COLORS
    color = np.array(sample_item(rng, colors))
    return np.asarray(color * rng.uniform(0.8, 1.15) * rng.normal(1, 0.03, 3), np.float32)


def round_corners(mask: Floats, sigma: float) -> Floats:
    """Erode the corners of `mask` as surf does, leaving an antialiased edge."""
    edge = (blur_image(mask, sigma) - 0.5) * 2.5 * max(sigma, 0.8) + 0.5
    return np.asarray(np.clip(edge, 0, 1))


def erode_outline(rng: Rng, mask: Floats, sigma: float) -> Floats:
    """Round the corners of `mask` by `sigma`, and chip its edge irregularly."""
    smooth_mask = blur_image(mask, sigma)
    chips = generate_fractal_noise(rng, mask.shape, 20) * rng.uniform(0, 0.16)
    is_inside = smooth_mask + chips * (smooth_mask > 0.1) * (smooth_mask < 0.9) > 0.5
    return round_corners(is_inside.astype(np.float32), 0.9)


def inflate_mask(mask: Floats, flatness: float = 0.0) -> Floats:
    """Return a dome over `mask` in pixels; `flatness` near 1 gives a plate with a bevel."""
    distance = cv2.distanceTransform((mask > 0.5).astype(np.uint8), cv2.DIST_L2, 5)
    radius = max(1.0, float(distance.max()) * (1 - flatness))
    depth = np.minimum(distance / radius, 1)
    return blur_image(radius * (depth * (2 - depth)) ** 0.75, 1 + radius * 0.08)


def shade_surface(rng: Rng, surface: Surface) -> Floats:
    """Light `surface` with a random sun and sky, and return RGB values in 0..255."""
    slope_y, slope_x = np.gradient(surface.height.astype(np.float32))
    normal_z = 1 / np.sqrt(1 + slope_x**2 + slope_y**2)
    azimuth, zenith = rng.uniform(0, 2 * np.pi), rng.uniform(0.3, 1.1)
    slope = -(slope_x * float(np.cos(azimuth)) + slope_y * float(np.sin(azimuth)))
    diffuse = normal_z * (slope * float(np.sin(zenith)) + float(np.cos(zenith)))
    half_angle = normal_z * (slope * float(np.sin(zenith / 2)) + float(np.cos(zenith / 2)))
    ambient = rng.uniform(0.3, 0.8)
    irradiance = ambient * (0.45 + 0.55 * normal_z) + (1.25 - ambient) * np.maximum(diffuse, 0)
    highlight = np.exp((half_angle - 1) * rng.uniform(25, 220)) * rng.uniform(40, 230)
    highlight *= np.clip(1 + 0.3 * generate_noise(rng, normal_z.shape, 9), 0, 2)
    sheen = np.exp((half_angle - 1) * 7) * rng.uniform(5, 45)
    sky_color = np.array([rng.uniform(0.82, 1), 0.97, rng.uniform(0.95, 1.1)], np.float32)
    reflection = ((highlight + sheen) * surface.gloss)[..., None] * sky_color
    return np.asarray(surface.albedo * irradiance[..., None] + reflection, np.float32)


def crop_sprite(color: Floats, mask: Floats) -> Pixels:
    """Pack `color` and `mask` as RGBA, cropped to the silhouette."""
    left, top, width, height = cv2.boundingRect((mask > 0.1).astype(np.uint8))
    sprite = quantize_pixels(np.dstack([color, mask * 255]))
    return sprite[top : top + height, left : left + width].copy()


def render_surface(rng: Rng, surface: Surface) -> Pixels:
    """Return `surface` as a lit RGBA sprite."""
    return crop_sprite(shade_surface(rng, surface), surface.mask)
