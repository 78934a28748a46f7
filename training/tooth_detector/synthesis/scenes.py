"""Composes labelled scenes from a library."""

from dataclasses import dataclass, replace

import numpy as np

from ..arrays import Floats, Pixels, Rng, sample_item, sample_log_uniform
from .backgrounds import sample_background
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
PHOTO_SPRITE_PROBABILITY = 0.72
# People lay their finds on a palm or a table, where an object is more often a tooth.
DISPLAY_PROBABILITY = 0.2
DISPLAY_ODDS_FACTOR = 8
HARMONIZATION_PROBABILITY = 0.6
MAX_OBJECT_COUNT = 70
MIN_CONTRAST = 16
MAX_CLIPPED_FRACTION = 0.25


@dataclass(frozen=True)
class Scene:
    """An RGB image with its teeth."""

    pixels: Pixels
    # One row per tooth: left, top, right, bottom, and 1 when it is too faint or clipped to score.
    boxes: Floats


def choose_sprite(rng: Rng, library: Library, is_tooth: bool) -> tuple[Mipmap, float]:
    """Return a sprite and the probability of recolouring it."""
    if rng.random() < PHOTO_SPRITE_PROBABILITY:
        sprites, probability = library.photo_teeth if is_tooth else library.photo_distractors, 0.48
    else:
        sprites = library.rendered_teeth if is_tooth else library.rendered_distractors
        probability = 0.1
    return sample_item(rng, sprites), probability


def label_placement(placement: Placement, size_px: int) -> list[float]:
    """Return the row of `Scene.boxes` for a pasted tooth."""
    left, top, right, bottom = (min(max(edge, 0), size_px) for edge in placement.box)
    full_area = (placement.box[2] - placement.box[0]) * (placement.box[3] - placement.box[1])
    is_clipped = (right - left) * (bottom - top) <= (1 - MAX_CLIPPED_FRACTION) * full_area
    return [left, top, right, bottom, is_clipped or placement.contrast < MIN_CONTRAST]


def compose_scene(
    rng: Rng, library: Library, size_px: int = SCENE_PX, tooth_odds: float = 0.72
) -> Scene:
    """Scatter teeth and distractors of similar sizes, some of them touching, on a background."""
    is_display = rng.random() < DISPLAY_PROBABILITY
    scene = sample_background(rng, library, size_px, is_display)
    odds = tooth_odds * DISPLAY_ODDS_FACTOR if is_display else tooth_odds
    light = sample_light(rng)
    typical_px = sample_log_uniform(rng, 29, 105)
    object_count = int(min(MAX_OBJECT_COUNT, rng.uniform(0.45, 0.8) * (size_px / typical_px) ** 2))
    teeth: list[tuple[float, float, float]] = []
    rows = []
    x, y, previous_px = size_px / 2, size_px / 2, typical_px
    for _ in range(object_count):
        is_tooth = rng.random() < odds / (1 + odds)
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
            sprite = harmonize_sprite(rng, sprite, light, scene[int(y) % size_px, int(x) % size_px])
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


def compose_heap_scene(rng: Rng, library: Library, size_px: int = SCENE_PX) -> Scene:
    """Return a heap of shell hash and wrack, whose overlaps and gaps can resemble teeth."""
    scene = sample_background(rng, library, size_px, is_display=False)
    light, typical_px = sample_light(rng), sample_log_uniform(rng, 35, 110)
    spread_px = min(size_px / 2, typical_px * 3)
    for _ in range(MAX_OBJECT_COUNT):
        mipmap, recolor_probability = choose_sprite(rng, library, is_tooth=False)
        sprite = warp_sprite(rng, mipmap, typical_px * sample_log_uniform(rng, 0.6, 1.6))
        x, y = size_px / 2 + rng.uniform(-spread_px, spread_px, 2)
        paste_sprite(scene, recolor_sprite(rng, sprite, recolor_probability), (x, y), light)
    return Scene(capture_scene(rng, scene, MIN_TOOTH_PX), np.zeros((0, 5), np.float32))


def compose_empty_scene(rng: Rng, library: Library, size_px: int = SCENE_PX) -> Scene:
    """Return a background with nothing pasted on it."""
    scene = sample_background(rng, library, size_px, is_display=rng.random() < 0.08)
    return Scene(capture_scene(rng, scene, MIN_TOOTH_PX), np.zeros((0, 5), np.float32))
