"""The exported graph: a uint8 image in, a fixed number of scored boxes out."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn

from .candidates import (
    build_pyramid,
    crop_candidates,
    crop_thumbnails,
    propose_candidates,
    refine_boxes,
    select_best,
)
from .classifiers import Classifiers
from .proposer import Proposer

# Each stage passes on at most this many candidates above this logit, which bounds a frame's time.
MIN_PROPOSAL_LOGIT, MAX_PROPOSAL_COUNT = -1.9, 96
MIN_SCREENER_LOGIT, OUTPUT_ROW_COUNT = -2.0, 16
MIN_VERIFIER_LOGIT = -1.2


@dataclass(frozen=True)
class Calibration:
    """Confidence is the sigmoid of a weighted sum of the two stages' logits."""

    proposer_weight: float = 0.0
    verifier_weight: float = 1.0
    offset: float = 0.0


def select_survivors(logits: Tensor, min_logit: float) -> Tensor:
    """Return the indices of the best logits above `min_logit`, and always that of the highest."""
    ranks = logits + 100 * (logits >= logits.max()).float()
    return select_best(ranks, min_logit, OUTPUT_ROW_COUNT)


class Detector(nn.Module):
    """Proposes candidates, screens them, and verifies the best twice, the second time mirrored."""

    def __init__(
        self, proposer: Proposer, classifiers: Classifiers, calibration: Calibration
    ) -> None:
        """Join the trained networks."""
        super().__init__()
        self.proposer, self.calibration = proposer, calibration
        self.screener, self.verifier = classifiers.screener, classifiers.verifier

    def score_candidates(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the proposer logits, verifier logits and centre-size boxes of the survivors."""
        pyramid = build_pyramid(image)
        proposal_logits, boxes = propose_candidates(
            self.proposer, pyramid, MIN_PROPOSAL_LOGIT, MAX_PROPOSAL_COUNT
        )
        screener_logits, edges = self.screener(crop_thumbnails(pyramid, boxes))
        indices = select_survivors(screener_logits + proposal_logits + 1, MIN_SCREENER_LOGIT)
        proposal_logits, boxes = proposal_logits[indices], refine_boxes(boxes, edges)[indices]

        first_logits, edges = self.verifier(crop_candidates(pyramid, boxes))
        indices = select_survivors(first_logits, MIN_VERIFIER_LOGIT)
        boxes = refine_boxes(boxes, edges)[indices]
        second_logits, edges = self.verifier(crop_candidates(pyramid, boxes).transpose(2, 3))
        boxes = (boxes + refine_boxes(boxes, edges[:, [1, 0, 3, 2]])) / 2
        return proposal_logits[indices], (first_logits[indices] + second_logits) / 2, boxes

    def forward(self, image: Tensor) -> Tensor:
        """Return rows of left, top, right, bottom in pixels and confidence, padded with zeros."""
        proposal_logits, verifier_logits, boxes = self.score_candidates(image)
        logits = (
            proposal_logits * self.calibration.proposer_weight
            + verifier_logits * self.calibration.verifier_weight
            + self.calibration.offset
        )
        centers, extents = boxes[:, :2], boxes[:, 2:] / 2
        rows = torch.cat([centers - extents, centers + extents, logits.sigmoid()[:, None]], dim=1)
        padded = torch.cat([rows, torch.zeros(OUTPUT_ROW_COUNT, 5)])
        return padded[:OUTPUT_ROW_COUNT].reshape(OUTPUT_ROW_COUNT, 5)
