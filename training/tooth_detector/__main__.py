"""Trains, calibrates and exports the detector: `python -m tooth_detector IMAGE_DIRECTORY`."""

import argparse
import logging
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

import torch

from .calibration import calibrate_detector
from .export import export_detector
from .mining import load_networks
from .networks.detector import Detector
from .train_classifiers import train_classifiers
from .train_proposer import train_proposer
from .workspace import Workspace, limit_threads

MODEL_PATH = Path(__file__).parents[2] / "assets/models/tooth-detector.onnx"


def parse_arguments() -> argparse.Namespace:
    """Parse the command line."""
    parser = argparse.ArgumentParser(prog="python -m tooth_detector", description=__doc__)
    parser.add_argument("image_directory", type=Path, help="has teeth/, distractors/, backgrounds/")
    parser.add_argument(
        "--work-directory",
        type=Path,
        required=True,
        help="for caches and checkpoints; a later run keeps the proposer and resumes the rest",
    )
    parser.add_argument("--output", type=Path, default=MODEL_PATH, help="the ONNX file to write")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--proposer-steps", type=int, default=15_000)
    parser.add_argument("--classifier-rounds", type=int, default=400)
    parser.add_argument("--threads", type=int, default=2, help="of the training process")
    parser.add_argument("--workers", type=int, default=2, help="processes that compose scenes")
    arguments = parser.parse_args()
    for name in ("teeth", "distractors", "backgrounds"):
        if not (arguments.image_directory / name).is_dir():
            parser.error(f"image_directory {arguments.image_directory} has no {name}/ directory")
    return arguments


def main() -> None:
    """Train the networks, calibrate them and write the model."""
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    arguments.work_directory.mkdir(parents=True, exist_ok=True)
    workspace = Workspace(arguments.image_directory, arguments.work_directory, arguments.seed)
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.threads)
    # The cache must exist before the workers start, or each of them would build it.
    workspace.load_library("train")

    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(arguments.workers, context, limit_threads) as executor:
        if not workspace.get_checkpoint_path("proposer").exists():
            train_proposer(workspace, executor, arguments.proposer_steps)
        if arguments.classifier_rounds > 0:
            train_classifiers(workspace, executor, arguments.classifier_rounds)

    detector = Detector(*load_networks(workspace))
    calibrate_detector(workspace, detector)
    export_detector(detector, arguments.output)


if __name__ == "__main__":
    main()
