"""From an image to candidate boxes, in operators that export to ONNX.

Boxes are rows of centre x, centre y, width and height, in pixels of the input image.
"""

import torch
from torch import Tensor
from torch.nn import functional

from .proposer import Proposer, decode_level

PYRAMID_LEVEL_COUNT = 6
PEAKS_PER_CANDIDATE = 4 / 3
DUPLICATE_IOU = 0.45
# A coarser level has a quarter of the cells but is as likely to hold a tooth.
LEVEL_LOGIT_BONUS = 0.4


def build_pyramid(image: Tensor) -> list[Tensor]:
    """Return the uint8 NHWC `image` as float NCHW at scales 1, 1/2, 1/4 and so on."""
    pyramid = [image.permute(0, 3, 1, 2).float()]
    for _ in range(1, PYRAMID_LEVEL_COUNT):
        pyramid.append(functional.avg_pool2d(pyramid[-1], 2))
    return pyramid


def compute_overlaps(first: Tensor, second: Tensor, axis: int) -> Tensor:
    """Return the matrix of lengths that two lists of boxes share along `axis`: 0 is x, 1 is y."""
    first_center, first_extent = first[:, axis, None], first[:, axis + 2, None] / 2
    second_center, second_extent = second[:, axis], second[:, axis + 2] / 2
    low = torch.maximum(first_center - first_extent, second_center - second_extent)
    high = torch.minimum(first_center + first_extent, second_center + second_extent)
    return (high - low).relu()


def compute_ious(first: Tensor, second: Tensor) -> Tensor:
    """Return the matrix of intersection over union between two lists of boxes."""
    intersection = compute_overlaps(first, second, 0) * compute_overlaps(first, second, 1)
    areas = (first[:, 2] * first[:, 3])[:, None] + second[:, 2] * second[:, 3]
    return intersection / (areas - intersection)


def select_best(logits: Tensor, min_logit: float, max_count: int) -> Tensor:
    """Return the indices of up to `max_count` logits above `min_logit`, best first."""
    padded = torch.cat([logits, torch.full((max_count,), min_logit - 1.0, device=logits.device)])
    values, indices = padded.topk(max_count)
    return indices.index_select(0, torch.nonzero(values > min_logit)[:, 0])


def propose_candidates(
    proposer: Proposer, pyramid: list[Tensor], min_logit: float, max_count: int
) -> tuple[Tensor, Tensor]:
    """Return the logits and boxes of 1 to `max_count` distinct peaks, best first."""
    # One constant candidate keeps every later tensor non-empty; it is classified as usual.
    all_logits = [torch.tensor([min_logit + 1e-3], device=pyramid[0].device)]
    all_boxes = [torch.full((1, 4), 24.0, device=pyramid[0].device)]
    for level, image in enumerate(pyramid[1:], start=1):
        level_logits, level_boxes = decode_level(proposer(image))
        all_logits.append(level_logits + LEVEL_LOGIT_BONUS * min(level - 1, 2))
        all_boxes.append(level_boxes * 2**level)
    indices = select_best(torch.cat(all_logits), min_logit, round(max_count * PEAKS_PER_CANDIDATE))
    logits, boxes = torch.cat(all_logits)[indices], torch.cat(all_boxes)[indices]
    is_duplicate = (compute_ious(boxes, boxes) > DUPLICATE_IOU) & (logits[None] > logits[:, None])
    indices = torch.nonzero(is_duplicate.float().sum(dim=1) < 0.5)[:max_count, 0]
    return logits[indices], boxes[indices]
