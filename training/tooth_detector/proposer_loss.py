"""The targets and the loss of stage 1."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .arrays import Floats
from .networks.candidates import build_pyramid
from .networks.proposer import OUTPUT_STRIDE, REFERENCE_SIZE, Proposer
from .synthesis.scenes import SCENE_PX, Scene

# The pyramid's levels that a scene's teeth span. Level 1 is half the scene's size.
TRAINED_LEVELS = (1, 2, 3)
# Longer box sides, in a level's pixels, that the level must find, and that it may find.
REQUIRED_SIZES = (10.5, 24)
OPTIONAL_SIZES = (8, 32)


def build_targets(boxes: Floats, scale: float, cell_count: int) -> Floats:
    """Return 7 maps: heat, 4 box values, the box loss's weight and the negative loss's weight."""
    targets = np.zeros((7, cell_count, cell_count), np.float32)
    targets[6] = 1
    for left, top, right, bottom, is_difficult in boxes.tolist():
        width, height = (right - left) * scale, (bottom - top) * scale
        if not OPTIONAL_SIZES[0] < max(width, height) < OPTIONAL_SIZES[1]:
            continue
        x, y = (total * scale / 2 / OUTPUT_STRIDE for total in (left + right, top + bottom))
        rows = slice(max(0, int(y) - 1), min(cell_count, int(y) + 2))
        columns = slice(max(0, int(x) - 1), min(cell_count, int(x) + 2))
        offset_x = x - 0.5 - np.arange(columns.start, columns.stop)[None, :]
        offset_y = y - 0.5 - np.arange(rows.start, rows.stop)[:, None]
        closeness = np.exp(-(offset_x**2 + offset_y**2) / 1.5)
        window = targets[:, rows, columns]
        window[1], window[2] = offset_x, offset_y
        window[3], window[4] = np.log(width / REFERENCE_SIZE), np.log(height / REFERENCE_SIZE)
        window[5] = closeness * (1 - is_difficult)
        if REQUIRED_SIZES[0] < max(width, height) < REQUIRED_SIZES[1] and not is_difficult:
            window[6] *= (1 - closeness) ** 4
            targets[0, int(y), int(x)] = 1
        else:
            window[6] = 0
    return targets


def build_level_targets(scenes: list[Scene]) -> list[Tensor]:
    """Return the stacked targets of `scenes` for each of `TRAINED_LEVELS`."""
    targets = []
    for level in TRAINED_LEVELS:
        cell_count = (SCENE_PX >> level) // OUTPUT_STRIDE
        maps = [build_targets(scene.boxes, 0.5**level, cell_count) for scene in scenes]
        targets.append(torch.from_numpy(np.stack(maps)))
    return targets


def compute_level_loss(output: Tensor, targets: Tensor) -> Tensor:
    """Return the summed focal loss of the heatmap and L1 loss of the boxes."""
    logits = output[:, 0]
    probability = logits.sigmoid()
    positive = targets[:, 0] * (1 - probability) * functional.softplus(-logits)
    negative = targets[:, 6] * probability**2 * functional.softplus(logits)
    errors = (output[:, 1:] - targets[:, 1:5]).abs()
    box = targets[:, 5] * (0.12 * errors[:, :2].sum(dim=1) + 0.4 * errors[:, 2:].sum(dim=1))
    return (positive + negative + box).sum()


def compute_proposer_loss(proposer: Proposer, pixels: Tensor, targets: list[Tensor]) -> Tensor:
    """Return the loss per scene of the uint8 NHWC `pixels`, over all trained levels."""
    pyramid = build_pyramid(pixels)
    levels = [pyramid[level] for level in TRAINED_LEVELS]
    # The levels share one mosaic, so that batch normalisation has one set of statistics for all.
    side = levels[0].shape[2]
    mosaic = functional.pad(levels[0], (0, side // 2), value=128)
    # The top and left of each of `TRAINED_LEVELS`: the first fills the left, the others the right.
    origins = [(0, 0), (0, side), (side * 5 // 8, side + side // 8)]
    for (top, left), images in zip(origins[1:], levels[1:], strict=True):
        mosaic[:, :, top : top + images.shape[2], left : left + images.shape[3]] = images
    outputs = proposer(mosaic.contiguous(memory_format=torch.channels_last)).float()
    losses = []
    for (top, left), level_targets in zip(origins, targets, strict=True):
        row, column, count = top // OUTPUT_STRIDE, left // OUTPUT_STRIDE, level_targets.shape[2]
        output = outputs[:, :, row : row + count, column : column + count]
        losses.append(compute_level_loss(output, level_targets))
    return torch.stack(losses).sum() / len(pixels)
