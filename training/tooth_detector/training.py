"""The training loop. Each step mines new scenes, then trains all three networks."""

import logging
import time
from collections.abc import Iterator
from pathlib import Path

import torch
from torch import Tensor
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from .batches import Batch
from .classifier_loss import compute_classifier_loss
from .mining import mine_examples
from .networks.detector import Detector
from .optimization import Optimizer
from .proposer_loss import compute_proposer_loss
from .replay import ReplayBuffer

# The replay buffer's capacity, in batches.
BUFFER_BATCH_COUNT = 500
AVERAGE_DECAY = 0.995
CHECKPOINT_STEP_COUNT = 200

logger = logging.getLogger(__name__)


class Trainer:
    """Holds the optimisers and the replay buffer of one run."""

    def __init__(
        self, detector: Detector, device: torch.device, crop_count: int, learning_rate: float
    ) -> None:
        """Move `detector` to `device`, to train on batches of `crop_count` crops."""
        self.detector, self.device = detector.to(device), device
        self.crop_count = crop_count
        self.buffer = ReplayBuffer(BUFFER_BATCH_COUNT * self.crop_count, device)
        self.optimizer = Optimizer(detector, learning_rate)

    def train_step(self, batch: Batch, progress: float) -> Tensor:
        """Take one step at `progress` from 0 to 1; return the proposer's and classifiers' loss."""
        with torch.no_grad():
            self.buffer.add_examples(mine_examples(self.detector.eval(), batch))
        indices = self.buffer.sample_indices(self.crop_count)
        crops, targets = self.buffer.build_batch(indices)
        self.detector.train()
        with torch.autocast("cuda", torch.bfloat16, enabled=self.device.type == "cuda"):
            proposer_loss = compute_proposer_loss(
                self.detector.proposer, batch.pixels, batch.proposer_targets
            )
            classifier_loss, errors = compute_classifier_loss(self.detector, crops, targets)
        self.optimizer.minimize_loss(proposer_loss + classifier_loss, progress)
        self.buffer.errors[indices] = errors
        return torch.stack([proposer_loss, classifier_loss]).detach()


def save_checkpoint(detector: Detector, path: Path) -> None:
    """Write the weights of `detector`, so that an interrupted write leaves the previous ones."""
    partial_path = path.with_suffix(".partial")
    torch.save({name: value.cpu() for name, value in detector.state_dict().items()}, partial_path)
    partial_path.replace(path)


def train_detector(
    trainer: Trainer, batches: Iterator[Batch], duration_s: float, checkpoint_path: Path
) -> None:
    """Train for `duration_s`, and keep a moving average of the weights at `checkpoint_path`."""
    average = AveragedModel(
        trainer.detector, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True
    )
    losses = []
    start_s = time.monotonic()
    for step, batch in enumerate(batches, start=1):
        progress = (time.monotonic() - start_s) / duration_s
        if progress >= 1:
            break
        losses.append(trainer.train_step(batch.move_to(trainer.device), progress))
        average.update_parameters(trainer.detector)
        if step % CHECKPOINT_STEP_COUNT == 0:
            save_checkpoint(average.module, checkpoint_path)
            means = torch.stack(losses).mean(dim=0).tolist()
            logger.info(
                "step %d, %.0f%%: proposer %.2f, classifiers %.3f", step, 100 * progress, *means
            )
            losses.clear()
    save_checkpoint(average.module, checkpoint_path)
