"""Trains, calibrates and exports the detector."""

import argparse
import logging
import secrets
from pathlib import Path
from typing import NamedTuple

import cv2
import torch

from .batches import BatchStream, stream_batches
from .calibration import calibrate_detector, compose_holdout_scenes
from .export import export_detector
from .networks.detector import Detector
from .synthesis.photos import read_photos
from .training import Trainer, train_detector

TRAINING_DIRECTORY = Path(__file__).parents[1]
CHECKPOINT_PATH = TRAINING_DIRECTORY / "checkpoint.pt"
MODEL_PATH = TRAINING_DIRECTORY.parent / "assets/models/tooth-detector.onnx"


class BatchSize(NamedTuple):
    """What one training step takes."""

    scene_count: int
    crop_count: int


BATCH_SIZES = {"cuda": BatchSize(16, 4096), "cpu": BatchSize(4, 192)}

logger = logging.getLogger(__package__)


def parse_arguments() -> argparse.Namespace:
    """Parse the command line."""
    shared = argparse.ArgumentParser(add_help=False)
    shared.add_argument("image_directory", type=Path, help="has teeth/, distractors/, backgrounds/")
    shared.add_argument("--checkpoint", type=Path, default=CHECKPOINT_PATH, help="the weights")
    parser = argparse.ArgumentParser(prog="python -m tooth_detector", description=__doc__)
    commands = parser.add_subparsers(required=True)

    train = commands.add_parser("train", parents=[shared], help=run_training.__doc__)
    train.add_argument("--minutes", type=float, default=120)
    train.add_argument("--learning-rate", type=float, default=0.006)
    train.add_argument("--seed", type=int, default=secrets.randbits(31), help="default: random")
    train.add_argument("--workers", type=int, default=1, help="processes that compose scenes")
    train.add_argument("--threads", type=int, default=3, help="of the training process")
    train.set_defaults(run_command=run_training)

    export = commands.add_parser("export", parents=[shared], help=run_export.__doc__)
    export.add_argument("--output", type=Path, default=MODEL_PATH, help="the ONNX file to write")
    export.set_defaults(run_command=run_export)
    return parser.parse_args()


def load_detector(checkpoint_path: Path) -> Detector:
    """Return a detector with the weights at `checkpoint_path`."""
    detector = Detector()
    detector.load_state_dict(torch.load(checkpoint_path))
    return detector


def run_training(arguments: argparse.Namespace) -> None:
    """Continue from the checkpoint, or start anew if it does not exist, and overwrite it."""
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    is_resumed = arguments.checkpoint.exists()
    origin = arguments.checkpoint if is_resumed else "random weights"
    logger.info("training on %s with seed %d from %s", device, arguments.seed, origin)
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.threads)
    batch_size = BATCH_SIZES[device.type]
    photos = read_photos(arguments.image_directory, "train")
    stream = BatchStream(photos, batch_size.scene_count, arguments.seed)
    detector = load_detector(arguments.checkpoint) if is_resumed else Detector()
    trainer = Trainer(detector, device, batch_size.crop_count, arguments.learning_rate)
    batches = stream_batches(stream, arguments.workers)
    train_detector(trainer, batches, 60 * arguments.minutes, arguments.checkpoint)


def run_export(arguments: argparse.Namespace) -> None:
    """Calibrate the checkpoint on the held-out photographs, and write the model."""
    detector = load_detector(arguments.checkpoint).eval()
    detector.fuse_layers()
    scenes = compose_holdout_scenes(read_photos(arguments.image_directory, "holdout"))
    calibrate_detector(detector, scenes)
    export_detector(detector, scenes, arguments.output)


def main() -> None:
    """Run the command."""
    arguments = parse_arguments()
    logging.basicConfig(format="%(asctime)s %(message)s")
    logger.setLevel(logging.INFO)
    # Forked worker processes cannot use an inherited thread pool.
    cv2.setNumThreads(0)
    arguments.run_command(arguments)


if __name__ == "__main__":
    main()
