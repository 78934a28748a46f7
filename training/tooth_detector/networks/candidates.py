"""From an image to candidate crops, in operators that export to ONNX.

Boxes are rows of centre x, centre y, width and height, in pixels of the input image.
"""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .classifiers import CROP_CONTEXT, CROP_PX, THUMBNAIL_PX
from .proposer import Proposer, decode_level

PYRAMID_LEVEL_COUNT = 6
MAX_PEAK_COUNT = 128
DUPLICATE_IOU = 0.45
# A coarser level has a quarter of the cells but is as likely to hold a tooth.
LEVEL_LOGIT_BONUS = 0.4
# A crop is sampled from the level where its side is below this, so that it does not alias.
MAX_CROP_SOURCE_PX = 72


def build_pyramid(image: Tensor) -> list[Tensor]:
    """Return the uint8 1 x H x W x 3 `image` as float NCHW at scales 1, 1/2, 1/4 and so on."""
    pyramid = [image.permute(0, 3, 1, 2).float()]
    for _ in range(1, PYRAMID_LEVEL_COUNT):
        pyramid.append(functional.avg_pool2d(pyramid[-1], 2))
    return pyramid


def compute_ious(first: Tensor, second: Tensor) -> Tensor:
    """Return the matrix of intersection over union between two lists of boxes."""
    first, second = first[:, None], second[None]
    low = torch.maximum(first[..., :2] - first[..., 2:] / 2, second[..., :2] - second[..., 2:] / 2)
    high = torch.minimum(first[..., :2] + first[..., 2:] / 2, second[..., :2] + second[..., 2:] / 2)
    overlap = (high - low).relu()
    intersection = overlap[..., 0] * overlap[..., 1]
    areas = first[..., 2] * first[..., 3] + second[..., 2] * second[..., 3]
    return intersection / (areas - intersection)


def select_best(logits: Tensor, min_logit: float, max_count: int) -> Tensor:
    """Return the indices of up to `max_count` logits above `min_logit`, best first."""
    padded = torch.cat([logits, torch.full((max_count,), min_logit - 1.0)])
    values, indices = padded.topk(max_count)
    return indices.index_select(0, torch.nonzero(values > min_logit)[:, 0])


def propose_candidates(
    proposer: Proposer, pyramid: list[Tensor], min_logit: float, max_count: int
) -> tuple[Tensor, Tensor]:
    """Return the logits and boxes of 1 to `max_count` distinct peaks, best first."""
    # One constant candidate keeps every later tensor non-empty; it is classified as usual.
    all_logits, all_boxes = [torch.tensor([min_logit + 1e-3])], [torch.full((1, 4), 24.0)]
    for level, image in enumerate(pyramid[1:], start=1):
        level_logits, level_boxes = decode_level(proposer(image))
        all_logits.append(level_logits + LEVEL_LOGIT_BONUS * min(level - 1, 2))
        all_boxes.append(level_boxes * 2**level)
    indices = select_best(torch.cat(all_logits), min_logit, MAX_PEAK_COUNT)
    logits, boxes = torch.cat(all_logits)[indices], torch.cat(all_boxes)[indices]
    is_duplicate = (compute_ious(boxes, boxes) > DUPLICATE_IOU) & (logits[None] > logits[:, None])
    indices = torch.nonzero(is_duplicate.float().sum(dim=1) < 0.5)[:max_count, 0]
    return logits[indices], boxes[indices]


def compute_crop_sides(boxes: Tensor) -> Tensor:
    """Return the side of each box's square crop, as a column."""
    return torch.maximum(boxes[:, 2:3], boxes[:, 3:4]) * CROP_CONTEXT


def build_grid_basis(output_px: int) -> Tensor:
    """Return the matrix that maps a crop's centre and extent to its sampling grid.

    ONNX Runtime multiplies matrices several times faster than it broadcasts over coordinate pairs.
    """
    steps = (np.arange(output_px) - (output_px - 1) / 2) / CROP_PX
    basis = np.zeros((4, output_px, output_px, 2), np.float32)
    basis[0, ..., 0] = basis[1, ..., 1] = 1
    basis[2, ..., 0], basis[3, ..., 1] = np.meshgrid(steps, steps)
    return torch.from_numpy(basis.reshape(4, -1))


def crop_candidates(
    pyramid: list[Tensor], boxes: Tensor, output_px: int = CROP_PX, stride: int = 1
) -> Tensor:
    """Return `output_px` samples a side around each box, `stride` crop pixels apart."""
    sides = compute_crop_sides(boxes) * stride
    thresholds = MAX_CROP_SOURCE_PX * 2.0 ** torch.arange(PYRAMID_LEVEL_COUNT - 2)
    levels = (sides > thresholds).long().sum(dim=1)
    basis = build_grid_basis(output_px)
    crops, orders = [], []
    for level, image in enumerate(pyramid[:-1]):
        indices = torch.nonzero(levels == level)[:, 0]
        size = torch.stack([torch.as_tensor(image.shape[3]), torch.as_tensor(image.shape[2])])
        scale = 2 / (size.float() * 2**level)
        centers, extents = boxes[indices, :2] * scale - 1, sides[indices] * scale
        grid = (torch.cat([centers, extents], dim=1) @ basis).reshape(1, -1, output_px**2, 2)
        crops.append(functional.grid_sample(image, grid, align_corners=False))
        orders.append(indices)
    stacked = torch.cat(crops, dim=2)[0].transpose(0, 1)[torch.cat(orders).argsort()]
    return stacked.reshape(-1, 3, output_px, output_px)


def crop_thumbnails(pyramid: list[Tensor], boxes: Tensor) -> Tensor:
    """Return the screener's input for each box."""
    return crop_candidates(pyramid, boxes, THUMBNAIL_PX, stride=2)


def refine_boxes(boxes: Tensor, edges: Tensor) -> Tensor:
    """Apply a classifier's `edges` to the `boxes` that its crops were cut around."""
    distances = edges * compute_crop_sides(boxes)
    before, after = distances[:, [1, 0]], distances[:, [3, 2]]
    return torch.cat([boxes[:, :2] + (after - before) / 2, (before + after).clamp(min=2)], dim=1)
