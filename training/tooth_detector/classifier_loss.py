"""The loss of stages 2 and 3."""

from torch import Tensor
from torch.nn import functional

from .networks.crops import shrink_crops
from .networks.detector import Detector

BOX_LOSS_WEIGHT = 0.8
TOOTH_LOSS_WEIGHT = 0.7
TOOTH_LOSS_EXPONENT = 0.2
# The share of the screener's target that is the verifier's probability; the rest is the label.
DISTILLATION_WEIGHT = 0.7


def compute_box_loss(edges: Tensor, targets: Tensor) -> Tensor:
    """Return the L1 loss of the teeth's edges."""
    return BOX_LOSS_WEIGHT * ((edges - targets[:, 1:]).abs().sum(dim=1) * targets[:, 0]).mean()


def compute_verifier_loss(logits: Tensor, labels: Tensor) -> Tensor:
    """Return cross-entropy for negatives, and a lighter, bounded loss for teeth.

    Some pasted teeth cannot be recognised. An unbounded loss on them teaches the network to see
    teeth in blur.
    """
    bounded_loss = (1 - (TOOTH_LOSS_EXPONENT * functional.logsigmoid(logits)).exp()) / (
        TOOTH_LOSS_EXPONENT
    )
    tooth_loss = TOOTH_LOSS_WEIGHT * bounded_loss
    return (labels * tooth_loss + (1 - labels) * functional.softplus(logits)).mean()


def compute_classifier_loss(
    detector: Detector, crops: Tensor, targets: Tensor
) -> tuple[Tensor, Tensor]:
    """Return the loss of the verifier and the screener, and the verifier's error on each crop."""
    labels = targets[:, 0]
    logits, edges = detector.verifier(crops)
    loss = compute_verifier_loss(logits, labels) + compute_box_loss(edges, targets)
    probabilities = logits.detach().sigmoid()
    # The screener is distilled from the verifier, so that it keeps what the verifier would accept.
    logits, edges = detector.screener(shrink_crops(crops))
    soft_labels = labels.lerp(probabilities, DISTILLATION_WEIGHT)
    loss += functional.binary_cross_entropy_with_logits(logits, soft_labels)
    return loss + compute_box_loss(edges, targets), (probabilities - labels).abs()
