"""A ring buffer of mined examples that samples the verifier's mistakes most often."""

import torch
from torch import Tensor

from .mining import MAX_SHIFT_PX, PATCH_PX, Examples
from .networks.classifiers import CROP_PX

CAPACITY = 300_000
BASE_PRIORITY = 0.03
# The caps keep ambiguous examples, which stay wrong, from filling the batches.
MAX_TOOTH_PRIORITY = 0.25
MAX_NEGATIVE_PRIORITY = 0.5


def jitter_colors(crops: Tensor) -> Tensor:
    """Change the saturation, hue, exposure and black level of each uint8 NHWC crop."""
    count = len(crops)
    saturation = torch.empty(count, 1, 1).uniform_(0.7, 1.5)
    matrix = saturation * torch.eye(3) + (1 - saturation) / 3 + 0.035 * torch.randn(count, 3, 3)
    matrix *= torch.empty(count, 1, 1).uniform_(0.8, 1.3)
    offset = torch.empty(count, 1, 1).uniform_(-12, 12)
    pixels = torch.baddbmm(offset, crops.flatten(1, 2).float(), matrix)
    return pixels.clamp_(0, 255).view(crops.shape)


class ReplayBuffer:
    """Holds the latest `CAPACITY` examples."""

    def __init__(self) -> None:
        """Allocate the empty buffer."""
        self.patches = torch.empty((CAPACITY, PATCH_PX, PATCH_PX, 3), dtype=torch.uint8)
        self.targets = torch.zeros((CAPACITY, 5))
        self.errors = torch.zeros(CAPACITY)
        self.added_count = 0

    def add_examples(self, examples: Examples) -> None:
        """Append `examples`, overwriting the oldest ones."""
        indices = (self.added_count + torch.arange(len(examples.errors))) % CAPACITY
        self.patches[indices] = examples.patches
        self.targets[indices] = examples.targets
        self.errors[indices] = examples.errors
        self.added_count += len(indices)

    def sample_indices(self, batch_count: int, batch_size: int) -> Tensor:
        """Return `batch_count` rows of example indices."""
        priorities = torch.minimum(
            self.errors + BASE_PRIORITY,
            torch.where(self.targets[:, 0] > 0, MAX_TOOTH_PRIORITY, MAX_NEGATIVE_PRIORITY),
        )[: self.added_count]
        indices = torch.multinomial(priorities, batch_count * batch_size, replacement=True)
        return indices.view(batch_count, batch_size)

    def build_batch(self, indices: Tensor) -> tuple[Tensor, Tensor]:
        """Return shifted, mirrored and tinted NCHW crops of `indices`, and their targets."""
        crops, targets = [], []
        for group_index, group in enumerate(indices.chunk(8)):
            top, left = torch.randint(2 * MAX_SHIFT_PX + 1, (2,)).tolist()
            crop = self.patches[group, top : top + CROP_PX, left : left + CROP_PX]
            y, x = (top - MAX_SHIFT_PX) / CROP_PX, (left - MAX_SHIFT_PX) / CROP_PX
            target = self.targets[group] + torch.tensor([0, y, x, -y, -x])
            is_mirrored = group_index % 2 == 1
            crops.append(crop.flip(1) if is_mirrored else crop)
            targets.append(target[:, [0, 3, 2, 1, 4]] if is_mirrored else target)
        return jitter_colors(torch.cat(crops)).permute(0, 3, 1, 2), torch.cat(targets)
