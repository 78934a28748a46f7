"""The exported graph: a uint8 image in, a fixed number of scored boxes out."""

import torch
from torch import Tensor, nn

from .candidates import build_pyramid, propose_candidates, select_best
from .classifiers import build_screener, build_verifier
from .crops import crop_candidates, crop_thumbnails, refine_boxes
from .proposer import Proposer

# Each stage passes on at most this many candidates above this logit, which bounds a frame's time.
MIN_PROPOSAL_LOGIT, MAX_PROPOSAL_COUNT = -1.8, 96
MIN_SCREENER_LOGIT, OUTPUT_ROW_COUNT = -1.5, 14
# The verifier runs again, on a mirrored crop, for a few logits this near to the decision.
UNCERTAIN_LOGIT, UNCERTAIN_MARGIN, MAX_UNCERTAIN_COUNT = 1.5, 2.0, 2
# The app shows whole percentages, and must never claim certainty.
MAX_CONFIDENCE = 0.99


def select_nonempty_best(scores: Tensor, min_score: float, max_count: int) -> Tensor:
    """Return the indices of the best scores above `min_score`, and always that of the highest."""
    return select_best(scores + 100 * (scores >= scores.max()).float(), min_score, max_count)


class Detector(nn.Module):
    """Proposes candidates, screens them, and verifies the best."""

    def __init__(self) -> None:
        """Create the networks. Until calibration, only the verifier's logit counts."""
        super().__init__()
        self.proposer, self.screener, self.verifier = Proposer(), build_screener(), build_verifier()
        # Maps the features of `extract_features` to the logit of the confidence.
        self.feature_weights = torch.tensor([[1.0], [0], [0], [0]])

    def fuse_layers(self) -> None:
        """Give the classifiers plain convolutions, for inference only."""
        self.screener.fuse_layers()
        self.verifier.fuse_layers()

    def verify_candidates(self, pyramid: list[Tensor], boxes: Tensor) -> tuple[Tensor, Tensor]:
        """Return logits and refined boxes; an uncertain logit is averaged with its mirror's."""
        logits, edges = self.verifier(crop_candidates(pyramid, boxes))
        boxes = refine_boxes(boxes, edges)
        closeness = -(logits - UNCERTAIN_LOGIT).abs()
        indices = select_nonempty_best(closeness, -UNCERTAIN_MARGIN, MAX_UNCERTAIN_COUNT)
        second_logits, _ = self.verifier(crop_candidates(pyramid, boxes[indices]).transpose(2, 3))
        return logits.scatter(0, indices, (logits[indices] + second_logits) / 2), boxes

    def extract_features(self, image: Tensor) -> tuple[Tensor, Tensor]:
        """Return features and centre-size boxes of the candidates that reach the verifier.

        The features are the verifier's logit, the proposer's logit, the logarithm of the box's
        size relative to the image, and 1.
        """
        pyramid = build_pyramid(image)
        proposal_logits, boxes = propose_candidates(
            self.proposer, pyramid, MIN_PROPOSAL_LOGIT, MAX_PROPOSAL_COUNT
        )
        screener_logits, edges = self.screener(crop_thumbnails(pyramid, boxes))
        scores = screener_logits + proposal_logits / 2
        indices = select_nonempty_best(scores, MIN_SCREENER_LOGIT, OUTPUT_ROW_COUNT)
        logits, boxes = self.verify_candidates(pyramid, refine_boxes(boxes, edges)[indices])
        image_side = torch.as_tensor(image.shape[1] * image.shape[2]).float().sqrt()
        sizes = (torch.maximum(boxes[:, 2], boxes[:, 3]) / image_side).clamp(max=0.15).log()
        features = [logits, proposal_logits[indices], sizes, torch.ones_like(logits)]
        return torch.stack(features, dim=1), boxes

    def forward(self, image: Tensor) -> Tensor:
        """Return rows of left, top, right, bottom in pixels and confidence, padded with zeros."""
        features, boxes = self.extract_features(image)
        confidences = (features @ self.feature_weights).sigmoid().clamp(max=MAX_CONFIDENCE)
        centers, extents = boxes[:, :2], boxes[:, 2:] / 2
        rows = torch.cat([centers - extents, centers + extents, confidences], dim=1)
        padded = torch.cat([rows, torch.zeros(OUTPUT_ROW_COUNT, 5)])
        return padded[:OUTPUT_ROW_COUNT].reshape(OUTPUT_ROW_COUNT, 5)
