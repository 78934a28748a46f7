"""Stage 2: classifies a scale-normalised crop and refines its box.

Every filter is applied at four right-angle rotations (Cohen and Welling 2016), so one example
teaches four orientations.
"""

import copy

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_weights

# Odd sizes keep the strided convolutions symmetric under rotation.
CROP_PX = 49
# A crop's side, in units of the longer side of its candidate box.
CROP_CONTEXT = 1.35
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


class Verifier(nn.Module):
    """Predicts a logit and the four box edges of the tooth at a crop's centre."""

    def __init__(self) -> None:
        """Create the layers. Their outputs are 23, 11, 11, 5, 5, 3 and 1 pixels wide."""
        super().__init__()
        self.layers = nn.ModuleList(
            [
                RotatedConvolution((3, 32), 5, stride=2),
                RotatedConvolution((32, 64), 3, stride=2),
                RotatedConvolution((64, 64), 3, padding=1),
                RotatedConvolution((64, 96), 3, stride=2),
                RotatedConvolution((96, 96), 3, padding=1),
                RotatedConvolution((96, 128), 3),
                RotatedConvolution((128, 192), 3),
            ]
        )
        self.head = nn.Linear(192 // ROTATION_COUNT, 2)

    def forward(self, crops: Tensor) -> tuple[Tensor, Tensor]:
        """Map N x 3 x 49 x 49 values in 0..255 to N logits and N x 4 edges.

        Edges are the distances from the crop's centre to the box's top, left, bottom and right,
        as fractions of the crop's side.
        """
        # The logarithm, less its mean, ignores exposure and shows detail in black teeth.
        features = (crops + 16).log()
        features = features - features.mean(dim=(1, 2, 3), keepdim=True)
        for index, layer in enumerate(self.layers):
            is_residual = index in (2, 4)
            features = (layer(features) + features if is_residual else layer(features)).relu()
        outputs = self.head(features.reshape(-1, ROTATION_COUNT, self.head.in_features))
        return outputs[:, :, 0].sum(dim=1) * 0.5, outputs[:, :, 1] * 0.1 + 0.33


def fuse_verifier(verifier: Verifier) -> Verifier:
    """Return a copy of `verifier` for inference, made of plain convolutions."""
    fused: Verifier = copy.deepcopy(verifier).eval()
    fused.layers = nn.ModuleList(layer.fuse_convolution() for layer in verifier.layers)
    return fused
