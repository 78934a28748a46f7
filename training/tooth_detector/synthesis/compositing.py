"""Pastes a sprite into a scene. Teeth and distractors take this one path."""

from dataclasses import dataclass

import cv2
import numpy as np

from ..arrays import Floats, Rng, blur_image, generate_noise, sample_log_uniform
from ..rendering.shading import sample_fossil_color
from .library import Mipmap


@dataclass(frozen=True)
class Light:
    """A scene's shadow. Its offset and blur are fractions of an object's size."""

    shadow_offset: tuple[float, float]
    shadow_blur: float
    shadow_opacity: float
    # The share of `shadow_opacity` per channel: a shadow is blue under the sky and red on skin.
    shadow_tint: tuple[float, float, float] = (1, 1, 1)
    # Of the narrow shadow all around an object that lies on the ground.
    contact_opacity: float = 0


@dataclass(frozen=True)
class Placement:
    """Where a sprite was drawn, and how far it stands out from the ground in grey levels."""

    # Left, top, right and bottom in pixels, not clipped to the scene.
    box: tuple[int, int, int, int]
    contrast: float


def sample_light(rng: Rng) -> Light:
    """Draw lighting between overcast and a low sun."""
    azimuth, length = rng.uniform(0, 2 * np.pi), sample_log_uniform(rng, 0.015, 0.15)
    offset = (float(length * np.cos(azimuth)), float(length * np.sin(azimuth)))
    warmth = rng.normal(0, 0.13)
    return Light(
        shadow_offset=offset,
        shadow_blur=sample_log_uniform(rng, 0.008, 0.06),
        shadow_opacity=rng.uniform(0.05, 0.88),
        shadow_tint=(min(1, 1 - warmth), 1, min(1, 1 + warmth)),
        contact_opacity=max(0, rng.uniform(-0.9, 0.9)),
    )


def warp_sprite(rng: Rng, mipmap: Mipmap, size_px: float, tilt: float = 0.3) -> Floats:
    """Rotate, mirror, foreshorten by up to `tilt` and scale a sprite onto a padded square."""
    sprite = next((level for level in mipmap[::-1] if max(level.shape) >= size_px), mipmap[0])
    height, width = sprite.shape[:2]
    scale = size_px / max(height, width)
    angle = rng.uniform(0, 2 * np.pi)
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    squash = np.minimum(1, 1 - rng.uniform(-tilt, tilt, 2))
    mirror = 1 if rng.random() < 0.5 else -1
    linear = scale * rotation @ [[squash[0] * mirror, rng.normal(0, tilt / 4)], [0, squash[1]]]
    side = int(size_px * 1.5) + 4
    shift = side / 2 - linear @ [width / 2, height / 2]
    premultiplied = cv2.cvtColor(sprite, cv2.COLOR_RGBA2mRGBA)
    warped = cv2.warpAffine(premultiplied, np.column_stack([linear, shift]), (side, side))
    return np.asarray(cv2.cvtColor(warped, cv2.COLOR_mRGBA2RGBA), np.float32)


def recolor_sprite(rng: Rng, sprite: Floats, recolor_probability: float) -> Floats:
    """Blacken, bleach or tint `sprite` with `recolor_probability`, else jitter its colour."""
    if rng.random() >= recolor_probability:
        gain = rng.normal(1, 0.05, 3) * sample_log_uniform(rng, 0.7, 1.6)
        return np.asarray(cv2.multiply(sprite, (*gain, 1)))
    luminance = sprite[..., 1] + 4
    mean = float((luminance * sprite[..., 3]).sum() / (sprite[..., 3].sum() + 1)) + 1
    color = sample_fossil_color(rng, black_probability=0.62)
    gamma = rng.uniform(0.6, 1.9) if color[1] < 65 else rng.uniform(0.45, 1.2)
    shading = (luminance / mean) ** gamma
    return np.asarray(cv2.merge([*(shading * channel for channel in color), sprite[..., 3]]))


def bury_sprite(rng: Rng, sprite: Floats) -> None:
    """Hide up to 30% of `sprite` behind an irregular edge."""
    side = sprite.shape[0]
    angle = rng.uniform(0, 2 * np.pi)
    ramp = np.linspace(-1, 1, side, dtype=np.float32)
    depth = ramp[:, None] * np.sin(angle) + ramp[None, :] * np.cos(angle)
    depth += 0.07 * generate_noise(rng, (side, side), max(1.5, side / 14))
    depths = np.sort(depth[sprite[..., 3] > 64])
    if depths.size:
        limit = depths[int(depths.size * rng.uniform(0.7, 0.97))]
        sprite[..., 3] *= np.clip((limit - depth) * rng.uniform(6, 25) + 0.5, 0, 1)


def harmonize_sprite(rng: Rng, sprite: Floats, light: Light, ground_color: Floats) -> Floats:
    """Return `sprite` lit as its scene is lit, so that being pasted is no sign of being a tooth.

    The side that faces its shadow darkens, the rim reflects the ground, and the edge softens.
    """
    side = sprite.shape[0]
    alpha = sprite[..., 3] / 255
    dome = blur_image(alpha, side * rng.uniform(0.015, 0.05))
    slope_y, slope_x = np.gradient(dome)
    direction = np.array(light.shadow_offset) / np.hypot(*light.shadow_offset)
    facing = slope_x * float(direction[0]) + slope_y * float(direction[1])
    strength = light.shadow_opacity * rng.uniform(0.3, 1.8) / (float(facing.max()) + 1e-6)
    bounce = (1 - dome) * rng.uniform(0, 0.7) + rng.uniform(0, 0.08)
    shading = np.exp(facing * strength)
    channels = [
        (sprite[..., index] * (1 - bounce) + 0.6 * float(ground_color[index]) * bounce) * shading
        for index in range(3)
    ]
    softness = np.clip(blur_image(alpha, side * rng.uniform(0, 0.012)) * 2 - 0.8, 0, 1)
    return np.asarray(cv2.merge([*channels, sprite[..., 3] * softness]))


def paste_sprite(
    scene: Floats, sprite: Floats, center: tuple[float, float], light: Light
) -> Placement | None:
    """Draw `sprite` and its shadow into `scene`; return None when nothing of it is visible."""
    side = sprite.shape[0]
    left, top = int(center[0] - side / 2), int(center[1] - side / 2)
    alpha = sprite[..., 3] / 255
    rows = slice(max(0, -top), min(side, scene.shape[0] - top))
    columns = slice(max(0, -left), min(side, scene.shape[1] - left))
    visible_alpha = np.ascontiguousarray(alpha[rows, columns])
    if rows.stop <= 0 or columns.stop <= 0 or visible_alpha.sum() < 1:
        return None
    size_px = side / 1.5
    offset_x, offset_y = (offset * size_px for offset in light.shadow_offset)
    shadow = cv2.warpAffine(alpha, np.array([[1, 0, offset_x], [0, 1, offset_y]]), (side, side))
    shadow = light.shadow_opacity * blur_image(shadow, light.shadow_blur * size_px)
    if light.contact_opacity > 0:
        shadow += (1 - shadow) * light.contact_opacity * blur_image(alpha, 0.025 * size_px)

    ground = scene[top + rows.start : top + rows.stop, left + columns.start : left + columns.stop]
    ground *= cv2.merge([1 - tint * shadow[rows, columns] for tint in light.shadow_tint])
    color = np.minimum(cv2.cvtColor(sprite[rows, columns], cv2.COLOR_RGBA2RGB), 255)
    change = (color - ground) * cv2.cvtColor(visible_alpha, cv2.COLOR_GRAY2RGB)
    ground += change
    x, y, width, height = cv2.boundingRect((alpha > 0.35).astype(np.uint8))
    contrast = float(np.abs(change).sum() / (3 * visible_alpha.sum()))
    return Placement((left + x, top + y, left + x + width, top + y + height), contrast)
