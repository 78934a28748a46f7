"""A ring buffer of mined examples that samples the misclassified ones most often."""

import torch
from torch import Tensor

from .mining import MAX_SHIFT_PX, PATCH_PX, Examples
from .networks.classifiers import CROP_PX

BASE_PRIORITY = 0.05
# The caps keep ambiguous examples, which stay wrong, from filling the batches.
MAX_TOOTH_PRIORITY = 0.25
MAX_NEGATIVE_PRIORITY = 0.4
# The crops of a batch share this many combinations of shift and mirroring.
VIEW_COUNT = 4


def jitter_colors(crops: Tensor) -> Tensor:
    """Change the saturation, hue, exposure, black level and noise of each uint8 NHWC crop."""
    pixels = crops.flatten(1, 2).float()

    def sample_uniform(low: float, high: float) -> Tensor:
        return pixels.new_empty(len(crops), 1, 1).uniform_(low, high)

    saturation = sample_uniform(0.6, 1.5)
    matrix = saturation * torch.eye(3, device=crops.device) + (1 - saturation) / 3
    matrix = (matrix + 0.035 * torch.randn_like(matrix)) * sample_uniform(0.8, 1.3)
    noise = torch.randn_like(pixels[..., :1]) * sample_uniform(-3, 3).relu()
    offset = sample_uniform(-12, 12) + noise
    return torch.baddbmm(offset, pixels, matrix).clamp_(0, 255).view(crops.shape)


class ReplayBuffer:
    """Holds the latest examples."""

    def __init__(self, capacity: int, device: torch.device) -> None:
        """Allocate `capacity` rows on `device`."""
        shape = (capacity, PATCH_PX, PATCH_PX, 3)
        self.patches = torch.empty(shape, dtype=torch.uint8, device=device)
        self.targets = torch.zeros((capacity, 5), device=device)
        self.errors = torch.zeros(capacity, device=device)
        self.added_count = 0

    def add_examples(self, examples: Examples) -> None:
        """Append `examples`, overwriting the oldest ones."""
        offsets = torch.arange(len(examples.errors), device=self.errors.device)
        indices = (self.added_count + offsets) % len(self.errors)
        self.patches[indices] = examples.patches
        self.targets[indices] = examples.targets
        self.errors[indices] = examples.errors
        self.added_count += len(indices)

    def sample_indices(self, count: int) -> Tensor:
        """Return the indices of `count` examples."""
        priorities = torch.minimum(
            self.errors + BASE_PRIORITY,
            torch.where(self.targets[:, 0] > 0, MAX_TOOTH_PRIORITY, MAX_NEGATIVE_PRIORITY),
        )
        return torch.multinomial(priorities[: self.added_count], count, replacement=True)

    def build_batch(self, indices: Tensor) -> tuple[Tensor, Tensor]:
        """Return shifted, mirrored and tinted NCHW crops of `indices`, and their targets."""
        crops, targets = [], []
        for view_index, group in enumerate(indices.chunk(VIEW_COUNT)):
            top, left = torch.randint(2 * MAX_SHIFT_PX + 1, (2,)).tolist()
            crop = self.patches[group, top : top + CROP_PX, left : left + CROP_PX]
            y, x = (top - MAX_SHIFT_PX) / CROP_PX, (left - MAX_SHIFT_PX) / CROP_PX
            target = self.targets[group] + self.targets.new_tensor([0, y, x, -y, -x])
            is_mirrored = view_index % 2 == 1
            crops.append(crop.flip(1) if is_mirrored else crop)
            targets.append(target[:, [0, 3, 2, 1, 4]] if is_mirrored else target)
        return jitter_colors(torch.cat(crops)).permute(0, 3, 1, 2), torch.cat(targets)
