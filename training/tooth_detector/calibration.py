"""Fits the detector's confidence on scenes of held-out specimens and backgrounds."""

import logging
import math

import torch
from torch import Tensor
from torch.nn import functional

from .mining import label_candidates
from .networks.detector import Calibration, Detector
from .synthesis.scenes import Scene, compose_empty_scene, compose_scene
from .workspace import Workspace

# A square with the area of a 720 x 1280 frame.
HOLDOUT_SCENE_PX = 960
HOLDOUT_SCENE_COUNT = 600
DEFAULT_SENSITIVITY = 0.6
# The fitted probability of a tooth that the default sensitivity demands. It is above the
# sensitivity itself because teeth are far rarer on a beach than in the scenes.
DEFAULT_PROBABILITY = 0.75
# Spreads the logits, so that the sensitivity range of 0.5 to 0.8 spans a useful trade-off.
TEMPERATURE = 1.6

logger = logging.getLogger(__name__)


def compose_holdout_scenes(workspace: Workspace) -> list[Scene]:
    """Return scenes with a few teeth each, alternating with scenes that have none."""
    rng, library = workspace.create_rng("calibration"), workspace.load_library("holdout")
    return [
        compose_scene(rng, library, HOLDOUT_SCENE_PX, tooth_probability=0.12)
        if index % 2
        else compose_empty_scene(rng, library, HOLDOUT_SCENE_PX)
        for index in range(HOLDOUT_SCENE_COUNT)
    ]


def score_scene(detector: Detector, scene: Scene) -> Tensor:
    """Return rows of proposer logit, verifier logit and label for the detections in `scene`."""
    with torch.no_grad():
        *logits, boxes = detector.score_candidates(torch.from_numpy(scene.pixels)[None])
    targets, is_labelled = label_candidates(scene, boxes)
    return torch.stack([*logits, targets[:, 0]], dim=1)[is_labelled]


def fit_calibration(rows: Tensor) -> Calibration:
    """Fit a logistic regression to the `rows` of `score_scene`, and map it to confidence."""
    weights = torch.zeros(3, requires_grad=True)
    optimizer = torch.optim.LBFGS([weights], max_iter=100, line_search_fn="strong_wolfe")

    def compute_loss() -> Tensor:
        optimizer.zero_grad()
        logits = rows[:, :2] @ weights[:2] + weights[2]
        loss = functional.binary_cross_entropy_with_logits(logits, rows[:, 2])
        loss.backward()
        return loss

    optimizer.step(compute_loss)
    proposer_weight, verifier_weight, offset = (weights / TEMPERATURE).tolist()
    offset += compute_logit(DEFAULT_SENSITIVITY) - compute_logit(DEFAULT_PROBABILITY) / TEMPERATURE
    return Calibration(proposer_weight, verifier_weight, offset)


def compute_logit(probability: float) -> float:
    """Return the inverse of the sigmoid."""
    return math.log(probability / (1 - probability))


def calibrate_detector(workspace: Workspace, detector: Detector) -> None:
    """Set `detector.calibration` from the held-out split."""
    rows = [score_scene(detector, scene) for scene in compose_holdout_scenes(workspace)]
    detector.calibration = fit_calibration(torch.cat(rows))
    logger.info("%s", detector.calibration)
