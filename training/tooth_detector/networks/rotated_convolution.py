"""A convolution that applies every filter at four right-angle rotations.

One example then teaches four orientations (Cohen and Welling 2016).
"""

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_weights

ROTATION_COUNT = 4


class RotatedConvolution(nn.Module):
    """A convolution with batch normalisation, whose channels are 4 rotations of each filter."""

    def __init__(
        self, channel_counts: tuple[int, int], kernel_px: int, stride: int = 1, padding: int = 0
    ) -> None:
        """Map `channel_counts[0]` channels to `channel_counts[1]`; 3 input channels are RGB."""
        super().__init__()
        input_count, filter_count = channel_counts[0], channel_counts[1] // ROTATION_COUNT
        input_shape = (1, 3) if input_count == 3 else (ROTATION_COUNT, input_count // 4)
        weight = torch.randn(filter_count, *input_shape, kernel_px, kernel_px)
        self.weight = nn.Parameter(weight * 0.6 / (input_count * kernel_px**2) ** 0.5)
        self.gain = nn.Parameter(torch.ones(filter_count))
        self.bias = nn.Parameter(torch.zeros(filter_count))
        self.mean = nn.Buffer(torch.zeros(channel_counts[1]))
        self.variance = nn.Buffer(torch.ones(channel_counts[1]))
        self.stride, self.padding = stride, padding

    def expand_parameters(self) -> tuple[Tensor, Tensor, Tensor]:
        """Return the weight, gain and bias of all rotations."""
        rotations = [self.weight.roll(turn, 1).rot90(turn, (3, 4)) for turn in range(4)]
        weight = torch.cat(rotations).flatten(1, 2)
        return weight, self.gain.repeat(ROTATION_COUNT), self.bias.repeat(ROTATION_COUNT)

    def forward(self, features: Tensor) -> Tensor:
        """Convolve and normalise `features`."""
        weight, gain, bias = self.expand_parameters()
        features = functional.conv2d(features, weight, None, self.stride, self.padding)
        return functional.batch_norm(
            features, self.mean, self.variance, gain, bias, self.training, momentum=0.02
        )

    def fuse_convolution(self) -> nn.Conv2d:
        """Return the plain convolution that equals this layer at inference."""
        weight, gain, bias = self.expand_parameters()
        fused = nn.Conv2d(
            weight.shape[1], weight.shape[0], weight.shape[2], self.stride, self.padding
        )
        fused.weight, fused.bias = fuse_conv_bn_weights(
            weight, None, self.mean, self.variance, 1e-5, gain, bias
        )
        return fused
