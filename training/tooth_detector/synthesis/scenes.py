"""Composes labelled scenes from a library."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from ..arrays import Floats, Pixels, Rng, sample_log_uniform, scale_pixels
from .camera import capture_scene
from .compositing import (
    Placement,
    bury_sprite,
    harmonize_sprite,
    paste_sprite,
    recolor_sprite,
    sample_light,
    warp_sprite,
)
from .library import Library, Mipmap

SCENE_PX = 512
MIN_TOOTH_PX = 24
PHOTO_SPRITE_PROBABILITY = 0.62
# People lay their finds on a palm or a table, where an object is more often a tooth.
DISPLAY_PROBABILITY = 0.22
DISPLAY_DISTRACTOR_RATE = 0.2
HARMONIZATION_PROBABILITY = 0.6
MIN_CONTRAST = 16
MAX_CLIPPED_FRACTION = 0.25


@dataclass(frozen=True)
class Scene:
    """An RGB image with its teeth."""

    pixels: Pixels
    # One row per tooth: left, top, right, bottom, and 1 when it is too faint or clipped to score.
    boxes: Floats


def choose_background(rng: Rng, library: Library, is_display: bool) -> tuple[Pixels, float]:
    """Return a background and its zoom: a hand or a table if `is_display`, else the ground."""
    if is_display and library.palm_backgrounds and rng.random() < 0.5:
        images, zoom = library.palm_backgrounds, sample_log_uniform(rng, 1.2, 3.5)
    elif is_display or rng.random() < 0.06:
        images, zoom = library.rendered_backgrounds, sample_log_uniform(rng, 0.8, 2.5)
    else:
        images, zoom = library.photo_backgrounds, sample_log_uniform(rng, 0.4, 2.2)
    image = images[rng.integers(len(images))]
    return (scale_pixels(image, 0.5), zoom * 2) if zoom < 0.65 else (image, zoom)


def sample_background(rng: Rng, library: Library, size_px: int, is_display: bool) -> Floats:
    """Return a rotated, stretched and tinted square of a background."""
    image, zoom = choose_background(rng, library, is_display)
    spread = 0.08 if is_display else 0.2
    center = np.array(image.shape[1::-1]) * rng.uniform(0.5 - spread, 0.5 + spread, 2)
    rotation = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 360), zoom)[:, :2]
    linear = rotation @ (np.eye(2) + rng.uniform(-0.22, 0.22, (2, 2)))
    matrix = np.column_stack([linear, size_px / 2 - linear @ center])
    warped = cv2.warpAffine(image, matrix, (size_px, size_px), borderMode=cv2.BORDER_REFLECT)
    saturation = rng.uniform(0.4, 1.4)
    color_matrix = saturation * np.eye(3) + (1 - saturation) / 3
    color_matrix *= rng.normal(1, 0.06, (3, 1)) * sample_log_uniform(rng, 0.7, 1.3)
    return np.asarray(cv2.transform(warped, color_matrix), np.float32)


def choose_sprite(rng: Rng, library: Library, is_tooth: bool) -> tuple[Mipmap, float]:
    """Return a sprite and the probability of recolouring it."""
    if rng.random() < PHOTO_SPRITE_PROBABILITY:
        sprites, probability = library.photo_teeth if is_tooth else library.photo_distractors, 0.55
    else:
        sprites = library.rendered_teeth if is_tooth else library.rendered_distractors
        probability = 0.1
    return sprites[rng.integers(len(sprites))], probability


def label_placement(placement: Placement, size_px: int) -> list[float]:
    """Return the row of `Scene.boxes` for a pasted tooth."""
    left, top, right, bottom = (min(max(edge, 0), size_px) for edge in placement.box)
    full_area = (placement.box[2] - placement.box[0]) * (placement.box[3] - placement.box[1])
    is_clipped = (right - left) * (bottom - top) <= (1 - MAX_CLIPPED_FRACTION) * full_area
    return [left, top, right, bottom, is_clipped or placement.contrast < MIN_CONTRAST]


def compose_scene(
    rng: Rng, library: Library, size_px: int = SCENE_PX, tooth_probability: float = 0.42
) -> Scene:
    """Scatter teeth and distractors of similar sizes, some of them touching, on a background."""
    is_display = rng.random() < DISPLAY_PROBABILITY
    scene = sample_background(rng, library, size_px, is_display)
    distractor_weight = (1 - tooth_probability) * (DISPLAY_DISTRACTOR_RATE if is_display else 1)
    light = sample_light(rng)
    typical_px = sample_log_uniform(rng, 29, 105)
    object_count = int(min(70.0, rng.uniform(0.45, 0.8) * (size_px / typical_px) ** 2))
    teeth: list[tuple[float, float, float]] = []
    rows = []
    x, y, previous_px = size_px / 2, size_px / 2, typical_px
    for _ in range(object_count):
        is_tooth = rng.uniform(-distractor_weight, tooth_probability) > 0
        object_px = max(MIN_TOOTH_PX, typical_px * sample_log_uniform(rng, 0.72, 1.4))
        if rng.random() < 0.2:
            angle, gap = rng.uniform(0, 7), (object_px + previous_px) * rng.uniform(0.37, 0.56)
            x, y = x + gap * np.cos(angle), y + gap * np.sin(angle)
        else:
            x, y = rng.uniform(0, size_px, 2)
        spacing = 0.37 if is_tooth else 0.43
        if any(abs(complex(x - u, y - v)) < spacing * (object_px + size) for u, v, size in teeth):
            continue
        previous_px = object_px
        mipmap, recolor_probability = choose_sprite(rng, library, is_tooth)
        sprite = recolor_sprite(rng, warp_sprite(rng, mipmap, object_px), recolor_probability)
        if rng.random() < HARMONIZATION_PROBABILITY:
            harmonize_sprite(rng, sprite, light, scene[int(y) % size_px, int(x) % size_px])
        if rng.random() < 0.2:
            bury_sprite(rng, sprite)
        object_light = replace(light, shadow_opacity=light.shadow_opacity * rng.uniform(0.7, 1.1))
        placement = paste_sprite(scene, sprite, (x, y), object_light)
        if is_tooth and placement:
            teeth.append((x, y, object_px))
            rows.append(label_placement(placement, size_px))
    boxes = np.array(rows, np.float32).reshape(-1, 5)
    boxes = boxes[(boxes[:, 2:4] - boxes[:, :2]).min(axis=1) > 1]
    return Scene(capture_scene(rng, scene, typical_px), boxes)


def compose_empty_scene(rng: Rng, library: Library, size_px: int = SCENE_PX) -> Scene:
    """Return a background with nothing pasted on it."""
    scene = sample_background(rng, library, size_px, is_display=rng.random() < 0.08)
    return Scene(capture_scene(rng, scene, MIN_TOOTH_PX), np.zeros((0, 5), np.float32))
