"""Writes the test fixtures and the preview's pictures: `python -m tooth_detector.samples`."""

import json
from pathlib import Path

import cv2
import numpy as np

from ..arrays import Pixels, scale_pixels
from .beach import render_beach
from .collection import write_collection_media
from .sand import Plot

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
SEED = 2718
FRAME_WIDTH_PX, FRAME_HEIGHT_PX = 720, 1280
FOCAL_LENGTH_PX = 0.75 * FRAME_HEIGHT_PX
SUPERSAMPLING = 2
# File name, group, scan mode, distance in metres and tooth positions.
FIXTURES: tuple[tuple[str, str, str, float, list[tuple[float, float]]], ...] = (
    ("tooth-20cm.jpg", "close", "basic", 0.2, [(0.64, 0.3)]),
    ("tooth-60cm.jpg", "middle", "premium", 0.6, [(0.32, 0.58)]),
    ("tooth-110cm.jpg", "far", "premium", 1.1, [(0.68, 0.6)]),
    ("empty.jpg", "empty", "premium", 0.5, []),
)
PREVIEW_PLOT = Plot(width_px=3072, height_px=4096, pixels_per_metre=2700)
PREVIEW_TEETH = [(0.5, 0.5), (0.2, 0.39), (0.8, 0.6), (0.33, 0.64), (0.68, 0.22), (0.15, 0.86)]


def write_jpeg(path: Path, pixels: Pixels, quality: int) -> None:
    """Write RGB `pixels` to `path`."""
    options = [cv2.IMWRITE_JPEG_QUALITY, quality, cv2.IMWRITE_JPEG_OPTIMIZE, 1]
    cv2.imwrite(str(path), cv2.cvtColor(pixels, cv2.COLOR_RGB2BGR), options)


def write_fixtures(output_directory: Path) -> None:
    """Write the fixture frames and their `labels.json`."""
    labels = []
    for index, (file_name, group, mode, distance_m, tooth_positions) in enumerate(FIXTURES):
        width, height = FRAME_WIDTH_PX * SUPERSAMPLING, FRAME_HEIGHT_PX * SUPERSAMPLING
        plot = Plot(width, height, SUPERSAMPLING * FOCAL_LENGTH_PX / distance_m)
        scene = render_beach(np.random.default_rng([SEED, index]), plot, tooth_positions)
        write_jpeg(output_directory / file_name, scale_pixels(scene.pixels, 1 / SUPERSAMPLING), 78)
        corners = scene.boxes[:, :4] / (width, height, width, height)
        rows = np.hstack([corners[:, :2], corners[:, 2:] - corners[:, :2]]).round(4).tolist()
        boxes = [dict(zip("xywh", row, strict=True)) for row in rows]
        labels.append({"file": file_name, "group": group, "mode": mode, "boxes": boxes})
    (output_directory / "labels.json").write_text(json.dumps(labels, indent=2) + "\n")


def write_preview_beach(output_directory: Path) -> None:
    """Write `beach.jpg`, and `beach.json` with its scale and its teeth's centres."""
    scene = render_beach(np.random.default_rng(SEED), PREVIEW_PLOT, PREVIEW_TEETH)
    write_jpeg(output_directory / "beach.jpg", scene.pixels, 52)
    centers = ((scene.boxes[:, :2] + scene.boxes[:, 2:4]) / 2).astype(int).tolist()
    teeth = [{"x": x, "y": y} for x, y in centers]
    description = {"pixelsPerMetre": PREVIEW_PLOT.pixels_per_metre, "teeth": teeth}
    (output_directory / "beach.json").write_text(json.dumps(description, indent=2) + "\n")


if __name__ == "__main__":
    write_fixtures(REPOSITORY_DIRECTORY / "test/fixtures/scenes")
    write_preview_beach(REPOSITORY_DIRECTORY / "dev/camera")
    write_collection_media(REPOSITORY_DIRECTORY / "dev/collection/samples")
