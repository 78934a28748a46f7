"""Reads the photographs of one split of an image directory."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np

from ..arrays import Floats, Pixels
from .variants import center_on_canvas

type Split = Literal["train", "holdout"]

# Lists the images that training never sees, as paths within the image directory.
HOLDOUT_LIST_PATH = Path(__file__).parents[2] / "holdout.txt"
# A cut-out that fills its box to this mean alpha is a pebble, not a leaf.
MIN_STONE_ALPHA = 175


@dataclass(frozen=True)
class Photos:
    """RGBA cut-outs and RGB backgrounds."""

    tooth_canvases: list[Floats]
    distractor_canvases: list[Floats]
    distractors: list[Pixels]
    stones: list[Pixels]
    backgrounds: list[Pixels]
    palms: list[Pixels]


def read_image(path: Path, conversion: int) -> Pixels:
    """Decode `path` and apply the OpenCV colour `conversion`."""
    image = cv2.imread(str(path), cv2.IMREAD_UNCHANGED)
    if image is None:
        raise ValueError(f"Cannot decode image {path}")
    if image.dtype != np.uint8:
        raise ValueError(f"Image {path} has dtype {image.dtype}; expected uint8")
    if conversion == cv2.COLOR_BGRA2RGBA and image.shape[2:] != (4,):
        raise ValueError(f"Cut-out {path} has no alpha channel")
    return np.asarray(cv2.cvtColor(image, conversion))


def read_split(directory: Path, split: Split, conversion: int) -> dict[str, Pixels]:
    """Return the images of `directory` that belong to `split`, by file name."""
    holdout_paths = set(HOLDOUT_LIST_PATH.read_text().splitlines())
    images = {
        path.name: read_image(path, conversion)
        for path in sorted(directory.glob("[!.]*"))
        if (f"{directory.name}/{path.name}" in holdout_paths) == (split == "holdout")
    }
    if not images:
        raise ValueError(f"Directory {directory} has no {split} image; see {HOLDOUT_LIST_PATH}")
    return images


def read_photos(image_directory: Path, split: Split) -> Photos:
    """Read `split` of the `teeth`, `distractors` and `backgrounds` in `image_directory`."""
    teeth = read_split(image_directory / "teeth", split, cv2.COLOR_BGRA2RGBA)
    distractors = read_split(image_directory / "distractors", split, cv2.COLOR_BGRA2RGBA)
    backgrounds = read_split(image_directory / "backgrounds", split, cv2.COLOR_BGR2RGB)
    stones = [image for image in distractors.values() if image[..., 3].mean() > MIN_STONE_ALPHA]
    if not stones:
        raise ValueError(f"No {split} distractor is a pebble (mean alpha above {MIN_STONE_ALPHA})")
    return Photos(
        tooth_canvases=[center_on_canvas(tooth) for tooth in teeth.values()],
        distractor_canvases=[center_on_canvas(image) for image in distractors.values()],
        distractors=list(distractors.values()),
        stones=stones,
        backgrounds=list(backgrounds.values()),
        palms=[image for name, image in backgrounds.items() if name.startswith("palm")],
    )
