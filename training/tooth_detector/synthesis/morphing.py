"""Stretches a photographed tooth over a rendered outline.

The renderer has the taxa and the wear that the photographs lack, and the photographs have real
enamel and roots.
"""

import cv2
import numpy as np

from ..arrays import Floats, Rng, blur_image, quantize_pixels, sample_item
from ..rendering.shading import CANVAS_SHAPE
from ..rendering.teeth import sample_worn_tooth

# The source is the best fit among this many photographs, which rules out comb-shaped teeth.
SOURCE_CANDIDATE_COUNT = 5
FLOW_PX = 64


def fit_canvas(canvas: Floats, mask: Floats) -> Floats:
    """Scale and shift the cut-out on `canvas`, so that its bounding box is that of `mask`."""
    source = cv2.boundingRect((canvas[..., 3] > 128).astype(np.uint8))
    target = cv2.boundingRect((mask > 0.5).astype(np.uint8))
    scales = np.divide(target[2:], source[2:])
    matrix = np.column_stack([np.diag(scales), target[:2] - scales * source[:2]])
    return np.asarray(cv2.warpAffine(canvas, matrix, CANVAS_SHAPE))


def warp_canvas(canvas: Floats, mask: Floats) -> Floats:
    """Warp the cut-out on `canvas` along the optical flow that takes `mask` to its silhouette."""
    silhouettes = [
        quantize_pixels(blur_image(cv2.resize(alpha, (FLOW_PX, FLOW_PX)), 2.5))
        for alpha in (mask * 255, canvas[..., 3])
    ]
    flow = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_MEDIUM).calc(*silhouettes, None)
    flow = cv2.resize(blur_image(flow, 2.5), CANVAS_SHAPE) * (CANVAS_SHAPE[0] / FLOW_PX)
    rows, columns = np.indices(CANVAS_SHAPE, np.float32)
    return np.asarray(
        cv2.remap(canvas, columns + flow[..., 0], rows + flow[..., 1], cv2.INTER_LINEAR)
    )


def morph_tooth(rng: Rng, canvases: list[Floats]) -> Floats:
    """Return a canvas with the surface of one of `canvases` and the outline of a rendered tooth."""
    shape, worn_mask = sample_worn_tooth(rng)
    intact_mask = shape.crown + shape.root
    sources = [
        fit_canvas(sample_item(rng, canvases), intact_mask) for _ in range(SOURCE_CANDIDATE_COUNT)
    ]
    source = min(
        sources, key=lambda canvas: float(np.abs(canvas[..., 3] / 255 - intact_mask).sum())
    )
    morphed = warp_canvas(source, intact_mask)
    morphed[..., 3] *= worn_mask
    return morphed
