"""The files of one training run."""

import pickle
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import cv2
import numpy as np
import torch

from .arrays import Rng
from .synthesis.library import Library, Split, build_library


@cache
def read_library(path: Path) -> Library:
    """Unpickle the library at `path`, once per process."""
    with path.open("rb") as file:
        library: Library = pickle.load(file)
    return library


@dataclass(frozen=True)
class Workspace:
    """A run's inputs, and the directory that holds its caches and checkpoints."""

    image_directory: Path
    work_directory: Path
    seed: int

    def create_rng(self, stream_name: str, index: int = 0) -> Rng:
        """Return a generator that depends only on the seed, `stream_name` and `index`."""
        return np.random.default_rng([self.seed, index, *stream_name.encode()])

    def load_library(self, split: Split) -> Library:
        """Return the library of `split`, building and caching it on first use."""
        path = self.work_directory / f"library-{split}.pickle"
        if not path.exists():
            library = build_library(self.create_rng(split), self.image_directory, split)
            path.write_bytes(pickle.dumps(library))
        return read_library(path)

    def get_checkpoint_path(self, name: str) -> Path:
        """Return the path of the checkpoint called `name`."""
        return self.work_directory / f"{name}.pt"

    def save_checkpoint(self, name: str, state: dict[str, Any]) -> None:
        """Write `state` atomically, because mining processes read it concurrently."""
        path = self.get_checkpoint_path(name)
        torch.save(state, path.with_suffix(".partial"))
        path.with_suffix(".partial").replace(path)

    def load_checkpoint(self, name: str) -> dict[str, Any]:
        """Read the checkpoint called `name`."""
        state: dict[str, Any] = torch.load(self.get_checkpoint_path(name))
        return state


def limit_threads() -> None:
    """Make a worker process single-threaded."""
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
