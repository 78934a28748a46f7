"""Fits the detector's confidence on scenes of held-out specimens and backgrounds."""

import logging
import math

import numpy as np
import torch
from torch import Tensor

from .mining import label_candidates
from .networks.detector import Detector
from .synthesis.library import Library
from .synthesis.photos import Photos
from .synthesis.scenes import Scene, compose_empty_scene, compose_scene

# A square with the area of a 720 x 1280 frame.
HOLDOUT_SCENE_PX = 960
HOLDOUT_SCENE_COUNT = 600
HOLDOUT_SEED = 1
SCENE_PAIRS_PER_REFRESH = 5
DEFAULT_SENSITIVITY = 0.6
# The fitted probability of a tooth that the default sensitivity demands. It is above the
# sensitivity itself because teeth are far rarer on a beach than in the scenes.
DEFAULT_PROBABILITY = 0.66
# A wider view holds more debris per tooth, which the scenes do not model, so the odds of a tooth
# are multiplied by its size relative to this fraction of the image (a 3 cm tooth at 60 cm).
NEUTRAL_RELATIVE_SIZE = 0.05
# Spreads the logits, so that the sensitivity range of 0.5 to 0.8 spans a useful trade-off.
TEMPERATURE = 2.4

logger = logging.getLogger(__name__)


def compose_holdout_scenes(photos: Photos) -> list[Scene]:
    """Return scenes with a few teeth each, alternating with scenes that have none."""
    rng, library = np.random.default_rng(HOLDOUT_SEED), Library(photos)
    scenes = []
    for index in range(HOLDOUT_SCENE_COUNT // 2):
        if index % SCENE_PAIRS_PER_REFRESH == 0:
            library.refresh_contents(rng)
        scenes.append(compose_scene(rng, library, HOLDOUT_SCENE_PX, tooth_odds=0.14))
        scenes.append(compose_empty_scene(rng, library, HOLDOUT_SCENE_PX))
    return scenes


def extract_labelled_features(detector: Detector, scene: Scene) -> Tensor:
    """Return a row of features, then the label, for each candidate in `scene`."""
    with torch.no_grad():
        features, boxes = detector.extract_features(torch.from_numpy(scene.pixels)[None])
    targets, is_labelled = label_candidates(torch.from_numpy(scene.boxes), boxes)
    return torch.cat([features, targets[:, :1]], dim=1)[is_labelled]


def fit_logistic_regression(features: Tensor, labels: Tensor) -> Tensor:
    """Return the column of weights that best predicts `labels`, by Newton's method."""
    weights = torch.zeros(features.shape[1], 1)
    for _ in range(20):
        probabilities = (features @ weights).sigmoid()
        hessian = features.T @ (features * probabilities * (1 - probabilities))
        weights += torch.linalg.solve(hessian, features.T @ (labels - probabilities))
    return weights


def compute_logit(probability: float) -> float:
    """Return the inverse of the sigmoid."""
    return math.log(probability / (1 - probability))


def calibrate_detector(detector: Detector, scenes: list[Scene]) -> None:
    """Set `detector.feature_weights` from held-out `scenes`."""
    rows = torch.cat([extract_labelled_features(detector, scene) for scene in scenes])
    weights = fit_logistic_regression(rows[:, :-1], rows[:, -1:])
    weights[-2] += 1
    weights[-1] -= math.log(NEUTRAL_RELATIVE_SIZE) + compute_logit(DEFAULT_PROBABILITY)
    weights /= TEMPERATURE
    weights[-1] += compute_logit(DEFAULT_SENSITIVITY)
    detector.feature_weights = weights
    logger.info("feature weights %s", weights.flatten().tolist())
