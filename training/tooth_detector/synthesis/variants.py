"""Derives new sprites from photographs: other outlines, wear, wet gloss and cut fragments."""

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
    scale_pixels,
)
from ..rendering.lookalikes import render_stone
from ..rendering.outlines import draw_shard_outline
from ..rendering.shading import (
    CANVAS_PX,
    CANVAS_SHAPE,
    GRID_X,
    GRID_Y,
    Surface,
    crop_sprite,
    erode_outline,
    inflate_mask,
    sample_fossil_color,
    shade_surface,
)

CUTOUT_PX = 128


def center_on_canvas(cutout: Pixels) -> Floats:
    """Return `cutout` on the renderer's canvas, with its colours extended past its edge."""
    scaled = scale_pixels(cutout, CUTOUT_PX / max(cutout.shape[:2]))
    height, width = scaled.shape[:2]
    top, left = (CANVAS_PX - height) // 2, (CANVAS_PX - width) // 2
    canvas = np.zeros((*CANVAS_SHAPE, 4), np.float32)
    canvas[top : top + height, left : left + width] = scaled
    # Edge pixels hold the photograph's backdrop, which would outline every pasted object.
    interior = cv2.erode((canvas[..., 3] > 240).astype(np.float32), np.ones((3, 3)))
    weight = blur_image(interior, 3)[..., None] + 1e-6
    extended = blur_image(canvas[..., :3] * interior[..., None], 3) / weight
    canvas[..., :3] = mix_colors(extended, canvas[..., :3], interior)
    return canvas


def deform_canvas(rng: Rng, canvas: Floats) -> Floats:
    """Bend and taper `canvas` smoothly."""
    strength = rng.uniform(0, 0.075)
    x = GRID_X * (1 + rng.normal(0, 0.14) * GRID_Y) + rng.normal(0, 0.1) * GRID_Y**2
    y = (
        GRID_Y * rng.uniform(1, 1.25)
        + rng.normal(0, 0.12) * GRID_X**2
        + rng.normal(0, 0.08) * GRID_Y**2
    )
    maps = [
        (axis + strength * generate_noise(rng, CANVAS_SHAPE, 55) + 1) * (CANVAS_PX / 2)
        for axis in (x, y)
    ]
    return np.asarray(cv2.remap(canvas, maps[0], maps[1], cv2.INTER_LINEAR))


def recolor_by_region(rng: Rng, color: Floats, mask: Floats) -> Floats:
    """Give the top and the bottom of a cut-out two mineral colours, as on a crown and its root."""
    luminance = color[..., 1] + 4
    detail = luminance / (float((luminance * mask).sum() / (mask.sum() + 1)) + 1)
    depth = (
        GRID_Y - rng.uniform(0, 0.4) * (1 + GRID_X**2) + 0.1 * generate_noise(rng, mask.shape, 40)
    )
    colors = [sample_fossil_color(rng, black_probability=0.25) for _ in range(2)]
    albedo = mix_colors(colors[0], colors[1], depth * rng.uniform(2, 10) + 0.5)
    return np.asarray(albedo * (detail ** rng.uniform(0.4, 1))[..., None])


def vary_cutout(rng: Rng, canvas: Floats) -> Pixels:
    """Return a deformed, worn, stained or relit copy of a tooth or a distractor."""
    canvas = deform_canvas(rng, canvas)
    color, mask = canvas[..., :3], canvas[..., 3] / 255
    if rng.random() < 0.4:
        is_chipped = np.abs(GRID_X + rng.normal(0, 0.2)) + GRID_Y * 0.4 > rng.uniform(0.6, 1.3)
        worn_mask = np.minimum(mask, erode_outline(rng, mask * ~is_chipped, rng.uniform(1.5, 7)))
        mask = worn_mask if worn_mask.sum() > 0.7 * mask.sum() else mask
    if rng.random() < 0.3:
        stains = generate_noise(rng, CANVAS_SHAPE, rng.uniform(15, 70))[..., None]
        color = color * np.exp(stains * (0.2 + rng.normal(0, 0.05, 3)))
    if rng.random() < 0.25:
        color = recolor_by_region(rng, color, mask)
    if rng.random() < 0.5:
        height = inflate_mask(mask, rng.uniform(0, 0.5)) * rng.uniform(0.4, 0.9)
        height += blur_image(color[..., 1], 1.5) * 0.03
        height += generate_fractal_noise(rng, CANVAS_SHAPE, 25) * 2 * rng.random() ** 3
        color = shade_surface(rng, Surface(mask, height, color, rng.uniform(0, 0.9)))
    return crop_sprite(color, mask)


def resize_middle(photo: Pixels, width: int, height: int) -> Floats:
    """Return the RGB middle of `photo`, which in a cut-out is all object, at the given size."""
    top, left = photo.shape[0] // 4, photo.shape[1] // 4
    middle = photo[top : 3 * top + 1, left : 3 * left + 1, :3]
    return np.asarray(cv2.resize(middle, (width, height)), np.float32)


def weather_sprite(rng: Rng, sprite: Pixels, stone: Pixels) -> Pixels:
    """Mottle `sprite` with the surface of a photographed `stone`, and blend in its colour."""
    texture = resize_middle(stone, sprite.shape[1], sprite.shape[0]) + 10
    stone_color = texture.mean(axis=(0, 1))
    color = sprite[..., :3] * (texture / stone_color) ** rng.uniform(0.4, 1.1)
    own_color = color[sprite[..., 3] > 0].mean(axis=0) + 5
    color *= np.minimum(stone_color / own_color, 2.5) ** rng.uniform(0, 0.9)
    return crop_sprite(color, sprite[..., 3] / 255)


def cut_fragment(rng: Rng, photo: Pixels) -> Pixels:
    """Cut an angular fragment out of the middle of `photo`."""
    return crop_sprite(resize_middle(photo, CANVAS_PX, CANVAS_PX), draw_shard_outline(rng))


def reshade_distractor(rng: Rng, canvas: Floats) -> Pixels:
    """Render the outline of a photographed distractor as a glossy fossil-coloured stone."""
    return render_stone(rng, canvas[..., 3] / 255, sample_fossil_color(rng), rng.uniform(0, 0.7))
