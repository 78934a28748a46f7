"""Trains stage 1 on a fixed set of synthetic scenes."""

import logging
from concurrent.futures import Executor
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .arrays import Floats, Rng, scale_pixels
from .networks.proposer import OUTPUT_STRIDE, REFERENCE_SIZE, Proposer
from .optimization import Optimizer
from .synthesis.scenes import Scene, compose_empty_scene, compose_scene
from .workspace import Workspace

EPOCH_COUNT = 11
SCENES_PER_SHARD = 250
BATCH_SIZE = 6
LEARNING_RATE = 0.012
# Longer box sides, in a level's pixels, that the level must find, and that it may find.
REQUIRED_SIZES = (10.5, 24)
OPTIONAL_SIZES = (8, 32)

logger = logging.getLogger(__name__)


def compose_shard(workspace: Workspace, shard_index: int) -> list[Scene]:
    """Return scenes at half resolution, which is the finest level of the pyramid."""
    rng, library = workspace.create_rng("proposer", shard_index), workspace.load_library("train")
    composers = [compose_scene] * 9 + [compose_empty_scene]
    scenes = (composers[index % 10](rng, library) for index in range(SCENES_PER_SHARD))
    box_scale = np.array([0.5, 0.5, 0.5, 0.5, 1])
    return [Scene(scale_pixels(scene.pixels, 0.5), scene.boxes * box_scale) for scene in scenes]


def flip_scene(rng: Rng, scene: Scene) -> Scene:
    """Apply one of the eight symmetries of the square."""
    pixels, boxes = scene.pixels, scene.boxes
    for _ in range(2):
        if rng.random() < 0.5:
            pixels, boxes = pixels[::-1], boxes[:, [0, 3, 2, 1, 4]]
            boxes[:, [1, 3]] = len(pixels) - boxes[:, [1, 3]]
        if rng.random() < 0.5:
            pixels, boxes = pixels.transpose(1, 0, 2), boxes[:, [1, 0, 3, 2, 4]]
    return Scene(pixels, boxes)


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


def compute_level_loss(output: Tensor, targets: Tensor) -> Tensor:
    """Return the summed focal loss of the heatmap and L1 loss of the boxes."""
    logits = output[:, 0]
    probability = logits.sigmoid()
    positive = targets[:, 0] * (1 - probability) * functional.softplus(-logits)
    negative = targets[:, 6] * probability**2 * functional.softplus(logits)
    errors = (output[:, 1:] - targets[:, 1:5]).abs()
    box = targets[:, 5] * (0.12 * errors[:, :2].sum(dim=1) + 0.4 * errors[:, 2:].sum(dim=1))
    return (positive + negative + box).sum()


def compute_batch_loss(proposer: Proposer, scenes: list[Scene]) -> Tensor:
    """Return the loss of `scenes` over all levels, per scene."""
    images = torch.from_numpy(np.stack([scene.pixels for scene in scenes])).permute(0, 3, 1, 2)
    images = images.float() * torch.empty(len(scenes), 3, 1, 1).uniform_(0.9, 1.1)
    # The levels share one mosaic, so that batch normalisation sees the same mix as at inference.
    side = images.shape[2]
    mosaic = functional.pad(images, (0, side // 2), value=128)
    origins = [(0, 0), (0, side), (side * 5 // 8, side + side // 8)]
    for level, (top, left) in enumerate(origins[1:], start=1):
        images = functional.avg_pool2d(images, 2)
        mosaic[:, :, top : top + (side >> level), left : left + (side >> level)] = images
    outputs = proposer(mosaic.contiguous(memory_format=torch.channels_last))
    loss = torch.zeros(())
    for level, (top, left) in enumerate(origins):
        row, column, count = (value // OUTPUT_STRIDE for value in (top, left, side >> level))
        targets = np.stack([build_targets(scene.boxes, 0.5**level, count) for scene in scenes])
        output = outputs[:, :, row : row + count, column : column + count]
        loss = loss + compute_level_loss(output, torch.from_numpy(targets))
    return loss / len(scenes)


def train_proposer(workspace: Workspace, executor: Executor, step_count: int) -> None:
    """Train for `step_count` batches and write the checkpoint `proposer`."""
    shard_count = max(1, step_count * BATCH_SIZE // (EPOCH_COUNT * SCENES_PER_SHARD))
    shards = executor.map(partial(compose_shard, workspace), range(shard_count))
    scenes = [scene for shard in shards for scene in shard]
    rng = workspace.create_rng("proposer-batches")
    proposer = Proposer().to(memory_format=torch.channels_last)
    optimizer = Optimizer(proposer, LEARNING_RATE)
    losses = []
    for step in range(1, step_count + 1):
        batch = [flip_scene(rng, scenes[index]) for index in rng.choice(len(scenes), BATCH_SIZE)]
        loss = compute_batch_loss(proposer, batch)
        optimizer.minimize_loss(loss, step / step_count)
        losses.append(loss.item())
        if step % 250 == 0:
            logger.info("proposer step %d loss %.2f", step, np.mean(losses[-250:]))
    workspace.save_checkpoint("proposer", proposer.state_dict())
