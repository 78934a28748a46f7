"""Collects the classifiers' examples: stage 1's candidates on fresh scenes, hard ones first."""

from dataclasses import dataclass

import torch
from torch import Tensor

from .batches import Batch
from .networks.candidates import build_pyramid, compute_ious, propose_candidates
from .networks.classifiers import CROP_PX
from .networks.crops import compute_crop_sides, crop_candidates, crop_thumbnails
from .networks.detector import Detector
from .networks.proposer import MIN_PEAK_LOGIT

MAX_SHIFT_PX = 2
PATCH_PX = CROP_PX + 2 * MAX_SHIFT_PX
CANDIDATES_PER_SCENE = 64
MIN_POSITIVE_IOU = 0.4
MAX_NEGATIVE_IOU = 0.25
EASY_NEGATIVE_PROBABILITY = 0.08
# A negative on which the screener errs by this much is always kept.
HARD_NEGATIVE_ERROR = 0.125


@dataclass(frozen=True)
class Examples:
    """Rows of uint8 NHWC patches, with their targets and the screener's errors."""

    patches: Tensor
    # The label, then the edges as `CropClassifier` predicts them.
    targets: Tensor
    errors: Tensor


def label_candidates(tooth_boxes: Tensor, boxes: Tensor) -> tuple[Tensor, Tensor]:
    """Return the targets of `boxes`, and whether each is clearly a tooth or clearly not one.

    `tooth_boxes` has the rows of `Scene.boxes`.
    """
    # The last row matches nothing; it keeps the maximum defined for a scene without teeth.
    teeth = torch.cat([tooth_boxes, boxes.new_tensor([[-99, -99, -98, -98, 1]])])
    low, high = teeth[:, :2], teeth[:, 2:4]
    ious, matches = compute_ious(boxes, torch.cat([(low + high) / 2, high - low], 1)).max(dim=1)
    is_positive = (ious >= MIN_POSITIVE_IOU) & (teeth[matches, 4] == 0)
    distances = torch.cat([boxes[:, :2] - low[matches], high[matches] - boxes[:, :2]], dim=1)
    edges = distances[:, [1, 0, 3, 2]] / compute_crop_sides(boxes)
    targets = torch.cat([boxes.new_ones(len(boxes), 1), edges], dim=1) * is_positive[:, None]
    return targets, is_positive | (ious < MAX_NEGATIVE_IOU)


def mine_examples(detector: Detector, batch: Batch) -> Examples:
    """Return the teeth of `batch`, its hard negatives and a sample of its easy negatives."""
    pyramid = build_pyramid(batch.pixels.flatten(0, 1)[None])
    max_count = CANDIDATES_PER_SCENE * len(batch.pixels)
    _, boxes = propose_candidates(detector.proposer, pyramid, MIN_PEAK_LOGIT, max_count)
    targets, is_labelled = label_candidates(batch.boxes, boxes)
    logits, _ = detector.screener(crop_thumbnails(pyramid, boxes))
    errors = (logits.sigmoid() - targets[:, 0]).abs()
    probability = EASY_NEGATIVE_PROBABILITY + targets[:, 0] + errors / HARD_NEGATIVE_ERROR
    is_kept = is_labelled & (torch.rand_like(errors) < probability)
    patches = crop_candidates(pyramid, boxes[is_kept], PATCH_PX).permute(0, 2, 3, 1)
    return Examples(patches.round().to(torch.uint8), targets[is_kept], errors[is_kept])
