"""Trains stage 2 while worker processes mine examples with its latest checkpoint."""

import itertools
import logging
from collections.abc import Iterator
from concurrent.futures import Executor, wait

from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from .mining import Examples, mine_shard
from .networks.verifier import Verifier
from .optimization import Optimizer
from .replay import ReplayBuffer
from .workspace import Workspace

BATCH_SIZE = 128
STEPS_PER_ROUND = 100
LEARNING_RATE = 0.008
BOX_LOSS_WEIGHT = 1.5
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


def train_round(
    verifier: Verifier, optimizer: Optimizer, buffer: ReplayBuffer, progress: float
) -> float:
    """Take `STEPS_PER_ROUND` steps, and return their mean classification loss."""
    total_loss = 0.0
    for indices in buffer.sample_indices(STEPS_PER_ROUND, BATCH_SIZE):
        crops, targets = buffer.build_batch(indices)
        logits, edges = verifier(crops)
        labels = targets[:, 0]
        class_loss = functional.binary_cross_entropy_with_logits(logits, labels)
        box_loss = ((edges - targets[:, 1:]).abs().sum(dim=1) * labels).mean()
        optimizer.minimize_loss(class_loss + BOX_LOSS_WEIGHT * box_loss, progress)
        buffer.errors[indices] = (logits.detach().sigmoid() - labels).abs()
        total_loss += class_loss.item()
    return total_loss / STEPS_PER_ROUND


def train_verifier(workspace: Workspace, executor: Executor, round_count: int) -> None:
    """Train for `round_count` rounds; the checkpoint `verifier` holds the averaged weights."""
    verifier, buffer = Verifier(), ReplayBuffer()
    if workspace.get_checkpoint_path("verifier").exists():
        verifier.load_state_dict(workspace.load_checkpoint("verifier"))
    optimizer = Optimizer(verifier, LEARNING_RATE)
    average_update = get_ema_multi_avg_fn(AVERAGE_DECAY)
    average = AveragedModel(verifier, multi_avg_fn=average_update, use_buffers=True)
    workspace.save_checkpoint("verifier", verifier.state_dict())
    shard_stream = stream_shards(workspace, executor)
    for round_index in range(1, round_count + 1):
        for examples in next(shard_stream):
            buffer.add_examples(examples)
        loss = train_round(verifier, optimizer, buffer, round_index / round_count)
        average.update_parameters(verifier)
        workspace.save_checkpoint("verifier", average.module.state_dict())
        logger.info("verifier round %d loss %.3f mined %d", round_index, loss, buffer.added_count)
