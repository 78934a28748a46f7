"""Trains stages 2 and 3 while worker processes mine examples with their latest checkpoint."""

import itertools
import logging
from collections.abc import Iterator
from concurrent.futures import Executor, wait

from torch import Tensor
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from .mining import Examples, mine_shard
from .networks.classifiers import Classifiers
from .optimization import Optimizer
from .replay import ReplayBuffer
from .workspace import Workspace

BATCH_SIZE = 128
STEPS_PER_ROUND = 100
LEARNING_RATE = 0.008
BOX_LOSS_WEIGHT = 0.8
TOOTH_LOSS_WEIGHT = 0.6
TOOTH_LOSS_EXPONENT = 0.3
AVERAGE_DECAY = 0.9
QUEUED_SHARD_COUNT = 6

logger = logging.getLogger(__name__)


def stream_shards(workspace: Workspace, executor: Executor) -> Iterator[list[Examples]]:
    """Keep `executor` mining; each item holds the shards that finished since the previous one."""
    shard_indices = itertools.count()
    pending = {
        executor.submit(mine_shard, workspace, next(shard_indices))
        for _ in range(QUEUED_SHARD_COUNT)
    }
    wait(pending)
    while True:
        finished, pending = wait(pending, timeout=0)
        for future in finished:
            future.result()
            pending.add(executor.submit(mine_shard, workspace, next(shard_indices)))
        yield take_shards(workspace)


def take_shards(workspace: Workspace) -> list[Examples]:
    """Read and delete the shard files that the miners have written."""
    shards = []
    for path in sorted(workspace.work_directory.glob("shard-*.pt")):
        shards.append(Examples(**workspace.load_checkpoint(path.stem)))
        path.unlink()
    return shards


def compute_box_loss(edges: Tensor, targets: Tensor) -> Tensor:
    """Return the L1 loss of the teeth's edges."""
    return BOX_LOSS_WEIGHT * ((edges - targets[:, 1:]).abs().sum(dim=1) * targets[:, 0]).mean()


def compute_verifier_loss(logits: Tensor, labels: Tensor) -> Tensor:
    """Return cross-entropy for negatives, and a lighter, bounded loss for teeth.

    Some pasted teeth cannot be recognised. An unbounded loss on them teaches the network to see
    teeth in blur.
    """
    bounded_loss = (1 - (TOOTH_LOSS_EXPONENT * functional.logsigmoid(logits)).exp()) / (
        TOOTH_LOSS_EXPONENT
    )
    tooth_loss = TOOTH_LOSS_WEIGHT * bounded_loss
    return (labels * tooth_loss + (1 - labels) * functional.softplus(logits)).mean()


def train_round(
    classifiers: Classifiers, optimizer: Optimizer, buffer: ReplayBuffer, progress: float
) -> float:
    """Take `STEPS_PER_ROUND` steps, and return the verifier's mean loss."""
    total_loss = 0.0
    for indices in buffer.sample_indices(STEPS_PER_ROUND, BATCH_SIZE):
        crops, targets = buffer.build_batch(indices)
        labels = targets[:, 0]
        logits, edges = classifiers.verifier(crops)
        verifier_loss = compute_verifier_loss(logits, labels) + compute_box_loss(edges, targets)
        probabilities = logits.detach().sigmoid()
        # The screener also learns from the verifier, whose favourites it must not discard.
        logits, edges = classifiers.screener(functional.avg_pool2d(crops[:, :, 1:-1, 1:-1], 3, 2))
        soft_labels = (labels + probabilities) / 2
        screener_loss = functional.binary_cross_entropy_with_logits(logits, soft_labels)
        screener_loss += compute_box_loss(edges, targets)
        optimizer.minimize_loss(verifier_loss + screener_loss, progress)
        buffer.errors[indices] = (probabilities - labels).abs()
        total_loss += verifier_loss.item()
    return total_loss / STEPS_PER_ROUND


def train_classifiers(workspace: Workspace, executor: Executor, round_count: int) -> None:
    """Train for `round_count` rounds; the checkpoint `classifiers` holds the averaged weights."""
    classifiers, buffer = Classifiers(), ReplayBuffer()
    if workspace.get_checkpoint_path("classifiers").exists():
        classifiers.load_state_dict(workspace.load_checkpoint("classifiers"))
    optimizer = Optimizer(classifiers, LEARNING_RATE)
    average_update = get_ema_multi_avg_fn(AVERAGE_DECAY)
    average = AveragedModel(classifiers, multi_avg_fn=average_update, use_buffers=True)
    workspace.save_checkpoint("classifiers", classifiers.state_dict())
    shard_stream = stream_shards(workspace, executor)
    for round_index in range(1, round_count + 1):
        for examples in next(shard_stream):
            buffer.add_examples(examples)
        loss = train_round(classifiers, optimizer, buffer, round_index / round_count)
        average.update_parameters(classifiers)
        workspace.save_checkpoint("classifiers", average.module.state_dict())
        logger.info("round %d loss %.3f mined %d", round_index, loss, buffer.added_count)
