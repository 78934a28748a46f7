"""Stages 2 and 3, which classify a scale-normalised crop and refine its box."""

from torch import Tensor, nn

from .rotated_convolution import ROTATION_COUNT, RotatedConvolution

# Odd sizes keep the strided convolutions symmetric under rotation.
CROP_PX = 49
# The screener sees the middle of the same crop at half the resolution.
THUMBNAIL_PX = 23
# A crop's side, in units of the longer side of its candidate box.
CROP_CONTEXT = 1.35


class CropClassifier(nn.Module):
    """Predicts a logit and the four box edges of the tooth at a crop's centre."""

    def __init__(self, layers: list[RotatedConvolution]) -> None:
        """Stack `layers`, which must end at 1 pixel. A padded layer gets a skip connection."""
        super().__init__()
        self.layers = nn.ModuleList(layers)
        self.residual_flags = [layer.padding > 0 for layer in layers]
        self.head = nn.Linear(len(layers[-1].gain), 2)

    def forward(self, crops: Tensor) -> tuple[Tensor, Tensor]:
        """Map NCHW values in 0..255 to N logits and N x 4 edges.

        Edges are the distances from the crop's centre to the box's top, left, bottom and right,
        as fractions of the crop's side.
        """
        # The logarithm, less its mean, ignores exposure and shows detail in black teeth.
        features = (crops + 16).log()
        features = features - features.mean(dim=(1, 2, 3), keepdim=True)
        for layer, is_residual in zip(self.layers, self.residual_flags, strict=True):
            features = (layer(features) + features if is_residual else layer(features)).relu_()
        outputs = self.head(features.reshape(-1, ROTATION_COUNT, self.head.in_features)).float()
        # Each rotation predicts one edge. The scales and the offset suit the initial weights.
        return outputs[:, :, 0].sum(dim=1) * 0.5, outputs[:, :, 1] * 0.1 + 0.33

    def fuse_layers(self) -> None:
        """Replace the layers with plain convolutions, for inference only."""
        self.layers = nn.ModuleList(layer.fuse_convolution() for layer in self.layers)


def build_screener() -> CropClassifier:
    """Return the network that discards most candidates cheaply, from a thumbnail."""
    return CropClassifier(
        [
            RotatedConvolution((3, 32), 3, stride=2),
            RotatedConvolution((32, 64), 3, stride=2),
            RotatedConvolution((64, 64), 3, padding=1),
            RotatedConvolution((64, 64), 3, padding=1),
            RotatedConvolution((64, 96), 3),
            RotatedConvolution((96, 128), 3),
        ]
    )


def build_verifier() -> CropClassifier:
    """Return the network that decides, from a full crop."""
    return CropClassifier(
        [
            RotatedConvolution((3, 32), 5, stride=2),
            RotatedConvolution((32, 32), 3, padding=1),
            RotatedConvolution((32, 96), 3, stride=2),
            RotatedConvolution((96, 96), 3, padding=1),
            RotatedConvolution((96, 96), 3, padding=1),
            RotatedConvolution((96, 160), 3, stride=2),
            RotatedConvolution((160, 160), 3, padding=1),
            RotatedConvolution((160, 160), 3, padding=1),
            RotatedConvolution((160, 160), 3),
            RotatedConvolution((160, 256), 3),
        ]
    )
