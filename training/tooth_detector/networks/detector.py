"""The exported graph: a uint8 image in, a fixed number of scored boxes out."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn

from .candidates import (
    build_pyramid,
    crop_candidates,
    propose_candidates,
    refine_boxes,
    select_best,
)
from .proposer import Proposer
from .verifier import Verifier

MIN_PROPOSAL_LOGIT = -2.5
MAX_CANDIDATE_COUNT = 32
MIN_SECOND_PASS_LOGIT = -1.5
OUTPUT_ROW_COUNT = 16


@dataclass(frozen=True)
class Calibration:
    """Confidence is the sigmoid of a weighted sum of the two stages' logits."""

    proposer_weight: float = 0.0
    verifier_weight: float = 1.0
    offset: float = 0.0


class Detector(nn.Module):
    """Proposes candidates, verifies them, then verifies the best again, refined and mirrored."""

    def __init__(self, proposer: Proposer, verifier: Verifier, calibration: Calibration) -> None:
        """Join the trained networks."""
        super().__init__()
        self.proposer, self.verifier, self.calibration = proposer, verifier, calibration

    def score_candidates(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the proposer logits, verifier logits and centre-size boxes of the survivors."""
        pyramid = build_pyramid(image)
        proposal_logits, boxes = propose_candidates(
            self.proposer, pyramid, MIN_PROPOSAL_LOGIT, MAX_CANDIDATE_COUNT
        )
        first_logits, edges = self.verifier(crop_candidates(pyramid, boxes))
        # The best candidate always survives, so that no tensor is empty.
        ranks = first_logits + 100 * (first_logits >= first_logits.max()).float()
        indices = select_best(ranks, MIN_SECOND_PASS_LOGIT, OUTPUT_ROW_COUNT)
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
