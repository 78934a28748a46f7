"""An endless stream of training scenes, composed in worker processes."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.utils.data import DataLoader, IterableDataset, get_worker_info

from .arrays import sample_weighted_item
from .proposer_loss import build_level_targets
from .synthesis.library import Library
from .synthesis.photos import Photos
from .synthesis.scenes import (
    SCENE_PX,
    Scene,
    compose_empty_scene,
    compose_heap_scene,
    compose_scene,
)

COMPOSER_WEIGHTS = {compose_scene: 0.58, compose_empty_scene: 0.38, compose_heap_scene: 0.04}
SCENES_PER_REFRESH = 48


class Batch(NamedTuple):
    """Square scenes with their labels."""

    # N x H x W x 3, uint8.
    pixels: Tensor
    # The rows of `Scene.boxes`, in the one tall image that the scenes form from top to bottom.
    boxes: Tensor
    proposer_targets: list[Tensor]

    def move_to(self, device: torch.device) -> "Batch":
        """Return a copy on `device`."""
        targets = [level.to(device) for level in self.proposer_targets]
        return Batch(self.pixels.to(device), self.boxes.to(device), targets)


def stack_scenes(scenes: list[Scene]) -> Batch:
    """Join `scenes` of `SCENE_PX` into a batch."""
    row_offset = np.array([0, SCENE_PX, 0, SCENE_PX, 0], np.float32)
    boxes = [scene.boxes + index * row_offset for index, scene in enumerate(scenes)]
    return Batch(
        torch.from_numpy(np.stack([scene.pixels for scene in scenes])),
        torch.from_numpy(np.concatenate(boxes)),
        build_level_targets(scenes),
    )


class BatchStream(IterableDataset):
    """Gives each worker its own library and its own random sequence."""

    def __init__(self, photos: Photos, scene_count: int, seed: int) -> None:
        """Stream batches of `scene_count` scenes."""
        self.photos, self.scene_count, self.seed = photos, scene_count, seed

    def generate_scenes(self, worker_index: int) -> Iterator[Scene]:
        """Yield scenes with teeth, tooth-free ground and heaps of debris."""
        rng, library = np.random.default_rng([self.seed, worker_index]), Library(self.photos)
        while True:
            library.refresh_contents(rng)
            for _ in range(SCENES_PER_REFRESH):
                yield sample_weighted_item(rng, COMPOSER_WEIGHTS)(rng, library)

    def __iter__(self) -> Iterator[Batch]:
        """Yield batches; this runs in a worker process."""
        scenes = self.generate_scenes(get_worker_info().id)
        while True:
            yield stack_scenes([next(scenes) for _ in range(self.scene_count)])


def stream_batches(stream: BatchStream, worker_count: int) -> Iterator[Batch]:
    """Run `stream` in `worker_count` processes."""
    yield from DataLoader(
        stream,
        batch_size=None,
        num_workers=worker_count,
        pin_memory=torch.cuda.is_available(),
        prefetch_factor=4,
    )
