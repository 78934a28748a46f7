"""Stage 1: a cheap, high-recall network that runs on every level of an image pyramid."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# Both are in pixels of the network's input. A level finds teeth of about one octave of sizes.
OUTPUT_STRIDE = 4
REFERENCE_SIZE = 16.0
# Logit, centre offset x and y, and log width and height.
OUTPUT_CHANNEL_COUNT = 5
MIN_PEAK_LOGIT = -4.0


def build_convolution(input_count: int, output_count: int, stride: int) -> nn.Sequential:
    """Return a 3 x 3 convolution with batch normalisation and ReLU."""
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, 3, stride, 1, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class Proposer(nn.Module):
    """Predicts a centre heatmap and a box for each cell of `OUTPUT_STRIDE` pixels."""

    def __init__(self) -> None:
        """Create the layers, with a heatmap that starts near zero."""
        super().__init__()
        self.body = nn.Sequential(
            nn.Conv2d(3, 16, 4, 2, 1, bias=False),
            nn.BatchNorm2d(16),
            nn.ReLU(inplace=True),
            build_convolution(16, 32, 2),
            build_convolution(32, 32, 1),
            build_convolution(32, 64, 2),
            build_convolution(64, 64, 1),
            build_convolution(64, 64, 1),
        )
        # The body has stride 8; each of its cells predicts 2 x 2 output cells.
        self.head = nn.Conv2d(64, 4 * OUTPUT_CHANNEL_COUNT, 1)
        with torch.no_grad():
            self.head.weight.mul_(0.1)
            self.head.get_parameter("bias").zero_()[:4] = MIN_PEAK_LOGIT

    def forward(self, image: Tensor) -> Tensor:
        """Map N x 3 x H x W values in 0..255 to N x 5 x H/4 x W/4."""
        return functional.pixel_shuffle(self.head(self.body(image - 128)), 2)


def decode_level(output: Tensor) -> tuple[Tensor, Tensor]:
    """Return the logits and centre-size boxes of the heatmap peaks of one image's `output`."""
    logits = output[:, :1]
    is_peak = (logits >= functional.max_pool2d(logits, 3, 1, 1)) & (logits > MIN_PEAK_LOGIT)
    indices = torch.nonzero(is_peak.flatten())[:, 0]
    peaks = output[0].flatten(1).index_select(1, indices).T
    column_count = output.shape[3]
    rows = torch.div(indices, column_count, rounding_mode="trunc")
    cells = torch.stack([indices - rows * column_count, rows], dim=1).float()
    centers = (cells + 0.5 + peaks[:, 1:3]) * OUTPUT_STRIDE
    return peaks[:, 0], torch.cat([centers, peaks[:, 3:].exp() * REFERENCE_SIZE], dim=1)
