"""The photos and the video of the preview's sample collection."""

from pathlib import Path

import cv2
import numpy as np

from .beach import render_beach
from .sand import Plot

PLOT = Plot(width_px=1600, height_px=2400, pixels_per_metre=8000)
TOOTH_POSITIONS = [(0.25, 0.15), (0.72, 0.18), (0.28, 0.4), (0.75, 0.43), (0.25, 0.6), (0.7, 0.62)]
HALF_SIDE_PX = 280
VIDEO_SIDE_PX, FRAME_RATE, FRAME_COUNT = 400, 15, 60


def write_collection_media(output_directory: Path) -> None:
    """Write one photo per tooth, and `pan.webm`, which pans between two of them."""
    scene = render_beach(np.random.default_rng(7), PLOT, TOOTH_POSITIONS)
    pixels = cv2.cvtColor(scene.pixels, cv2.COLOR_RGB2BGR)
    centers = [(x * PLOT.width_px, y * PLOT.height_px) for x, y in TOOTH_POSITIONS]

    for index, center in enumerate(centers):
        photo = cv2.getRectSubPix(pixels, (2 * HALF_SIDE_PX,) * 2, center)
        cv2.imwrite(
            str(output_directory / f"tooth-{index}.jpg"), photo, [cv2.IMWRITE_JPEG_QUALITY, 72]
        )

    codec = cv2.VideoWriter.fourcc(*"VP80")
    video = cv2.VideoWriter(
        str(output_directory / "pan.webm"), codec, FRAME_RATE, (VIDEO_SIDE_PX,) * 2
    )
    for frame_center in np.linspace(centers[2], centers[3], FRAME_COUNT):
        frame = cv2.getRectSubPix(pixels, (2 * HALF_SIDE_PX,) * 2, tuple(frame_center))
        video.write(cv2.resize(frame, (VIDEO_SIDE_PX,) * 2, interpolation=cv2.INTER_AREA))
    video.release()
