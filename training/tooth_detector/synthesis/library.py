"""The sprites and backgrounds that scenes are composed of."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np

from ..arrays import Pixels, Rng, scale_pixels
from ..rendering.grounds import render_ground
from ..rendering.lookalikes import render_lookalike
from ..rendering.teeth import render_tooth
from .variants import (
    center_on_canvas,
    cut_fragment,
    reshade_distractor,
    vary_cutout,
    weather_sprite,
)

type Split = Literal["train", "holdout"]
# Copies of one RGBA image, each half the size of the previous one.
type Mipmap = list[Pixels]

HOLDOUT_PERIOD = 12
# Neighbouring files often show the two faces of one specimen, so they are held out in runs.
HOLDOUT_RUN_LENGTH = 4
GROUND_PX = 384
VARIANTS_PER_TOOTH = 14


@dataclass(frozen=True)
class Library:
    """Sprites and backgrounds of one split."""

    photo_teeth: list[Mipmap]
    rendered_teeth: list[Mipmap]
    photo_distractors: list[Mipmap]
    rendered_distractors: list[Mipmap]
    photo_backgrounds: list[Pixels]
    palm_backgrounds: list[Pixels]
    rendered_backgrounds: list[Pixels]


def list_split(directory: Path, split: Split) -> list[Path]:
    """Return the files of `directory` that belong to `split`."""
    return [
        path
        for index, path in enumerate(sorted(directory.iterdir()))
        if (index // HOLDOUT_RUN_LENGTH % HOLDOUT_PERIOD == 5) == (split == "holdout")
    ]


def read_image(path: Path, conversion: int) -> Pixels:
    """Decode `path` and apply the OpenCV colour `conversion`."""
    image = cv2.imread(str(path), cv2.IMREAD_UNCHANGED)
    if image is None:
        raise ValueError(f"Cannot decode image {path}")
    return np.asarray(cv2.cvtColor(image, conversion))


def build_mipmap(sprite: Pixels) -> Mipmap:
    """Return `sprite` at full, half and quarter size."""
    return [sprite, scale_pixels(sprite, 0.5), scale_pixels(sprite, 0.25)]


def build_mipmaps(
    rng: Rng, sprites: list[Pixels], stones: list[Pixels], weathering_probability: float
) -> list[Mipmap]:
    """Return a mipmap for each sprite that is not degenerate, weathering some with `stones`."""
    return [
        build_mipmap(
            weather_sprite(rng, sprite, stones[rng.integers(len(stones))])
            if rng.random() < weathering_probability
            else sprite
        )
        for sprite in sprites
        if min(sprite.shape[:2]) >= 8
    ]


def build_library(rng: Rng, image_directory: Path, split: Split) -> Library:
    """Read the photographs of `split`, derive their variants and render the rest."""
    teeth, distractors = (
        [read_image(path, cv2.COLOR_BGRA2RGBA) for path in list_split(directory, split)]
        for directory in (image_directory / "teeth", image_directory / "distractors")
    )
    backgrounds = {
        path.name: read_image(path, cv2.COLOR_BGR2RGB)
        for path in list_split(image_directory / "backgrounds", split)
    }
    tooth_canvases = [center_on_canvas(tooth) for tooth in teeth]
    distractor_canvases = [center_on_canvas(distractor) for distractor in distractors]
    stones = [distractor for distractor in distractors if distractor[..., 3].mean() > 175]
    rendered_count = VARIANTS_PER_TOOTH * len(teeth)
    photo_teeth = [vary_cutout(rng, canvas) for canvas in tooth_canvases * VARIANTS_PER_TOOTH]
    rendered_teeth = [render_tooth(rng) for _ in range(rendered_count)]
    photo_distractors = [vary_cutout(rng, canvas) for canvas in distractor_canvases * 4]
    photo_distractors += [cut_fragment(rng, photo) for photo in distractors * 4]
    photo_distractors += [cut_fragment(rng, photo) for photo in backgrounds.values()]
    rendered_distractors = [render_lookalike(rng) for _ in range(rendered_count)]
    rendered_distractors += [reshade_distractor(rng, canvas) for canvas in distractor_canvases]
    return Library(
        photo_teeth=build_mipmaps(rng, photo_teeth, stones, 0.2),
        rendered_teeth=build_mipmaps(rng, rendered_teeth, stones, 0.5),
        photo_distractors=build_mipmaps(rng, photo_distractors, stones, 0.05),
        rendered_distractors=build_mipmaps(rng, rendered_distractors, stones, 0.25),
        photo_backgrounds=list(backgrounds.values()),
        palm_backgrounds=[image for name, image in backgrounds.items() if name.startswith("palm")],
        rendered_backgrounds=[render_ground(rng, GROUND_PX) for _ in range(len(backgrounds))],
    )
