"""The optimiser that every network trains with."""

import torch
from torch import Tensor, nn

MOMENTUM = 0.92
WEIGHT_DECAY = 0.05
ADAM_RATE_FACTOR = 0.25
WARMUP_FRACTION = 0.01
DECAY_FRACTION = 0.7
# The quintic Newton-Schulz iteration of Jordan et al. 2024, "Muon".
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move the singular values of `matrix` towards 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Optimizer:
    """Muon for hidden convolutions and AdamW for the rest, with warm-up and linear decay.

    `torch.optim.Muon` takes only 2-D weights and computes in bfloat16, which most CPUs emulate.
    """

    def __init__(self, network: nn.Module, learning_rate: float) -> None:
        """Optimise `network` with a peak Muon step of `learning_rate`."""
        self.learning_rate = learning_rate
        self.momenta = {
            parameter: torch.zeros_like(parameter)
            for name, parameter in network.named_parameters()
            if parameter.ndim >= 4 and "head" not in name
        }
        self.network = network
        others = [parameter for parameter in network.parameters() if parameter not in self.momenta]
        self.adam = torch.optim.AdamW(others, weight_decay=0)

    def minimize_loss(self, loss: Tensor, progress: float) -> None:
        """Take one step against `loss`; `progress` runs from 0 to 1 over the training."""
        schedule = min(progress / WARMUP_FRACTION + 0.01, 1, (1.01 - progress) / DECAY_FRACTION)
        rate = self.learning_rate * schedule
        self.network.zero_grad()
        torch.autograd.backward(loss)
        self.adam.param_groups[0]["lr"] = rate * ADAM_RATE_FACTOR
        self.adam.step()
        with torch.no_grad():
            for parameter, momentum in self.momenta.items():
                momentum.mul_(MOMENTUM).add_(parameter.grad)
                update = orthogonalize_matrix((parameter.grad + MOMENTUM * momentum).flatten(1))
                parameter.mul_(1 - rate * WEIGHT_DECAY).sub_(rate * update.view(parameter.shape))
