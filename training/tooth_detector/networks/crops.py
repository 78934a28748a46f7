"""Cuts the classifiers' inputs out of an image pyramid, and maps their edges back to boxes."""

import torch
from torch import Tensor
from torch.nn import functional

from .classifiers import CROP_CONTEXT, CROP_PX, THUMBNAIL_PX

# A crop is sampled from the level where its side is below this, so that it does not alias.
MAX_CROP_SOURCE_PX = 72


class RegionSampler(torch.autograd.Function):
    """Bilinear crops. They export as RoiAlign, which ONNX Runtime runs faster than GridSample."""

    @staticmethod
    def forward(
        _context: object, image: Tensor, corners: Tensor, _batch_indices: Tensor, output_px: int
    ) -> Tensor:
        """Sample each row of left, top, right and bottom in `corners` from the one `image`."""
        size = corners.new_tensor([int(image.shape[3]), int(image.shape[2])])
        steps = (torch.arange(output_px, device=image.device)[:, None] + 0.5) / output_px
        low, high = corners[:, None, :2], corners[:, None, 2:]
        x, y = ((low + (high - low) * steps) * 2 / size - 1).unbind(dim=2)
        grid = torch.stack(torch.broadcast_tensors(x[:, None, :], y[:, :, None]), dim=3)
        strip = functional.grid_sample(image, grid.flatten(0, 1)[None], align_corners=False)
        return strip.view(3, len(corners), output_px, output_px).transpose(0, 1)

    @staticmethod
    def symbolic(
        graph: torch.Graph,
        image: torch.Value,
        corners: torch.Value,
        batch_indices: torch.Value,
        output_px: int,
    ) -> torch.Value:
        """Add the ONNX node that equals `forward`, except within a pixel of the image's border."""
        sizes = {"output_height_i": output_px, "output_width_i": output_px}
        return graph.op("RoiAlign", image, corners, batch_indices, sampling_ratio_i=1, **sizes)


def compute_crop_sides(boxes: Tensor) -> Tensor:
    """Return the side of each box's square crop, as a column."""
    return torch.maximum(boxes[:, 2:3], boxes[:, 3:4]) * CROP_CONTEXT


def crop_candidates(
    pyramid: list[Tensor], boxes: Tensor, output_px: int = CROP_PX, stride: int = 1
) -> Tensor:
    """Return `output_px` samples a side around each box, `stride` crop pixels apart."""
    sides = compute_crop_sides(boxes) * stride
    thresholds = MAX_CROP_SOURCE_PX * 2.0 ** torch.arange(len(pyramid) - 2, device=boxes.device)
    levels = (sides > thresholds).long().sum(dim=1)
    extents = sides * (output_px / CROP_PX / 2)
    corners = torch.cat([boxes[:, :2] - extents, boxes[:, :2] + extents], dim=1)
    crops, orders = [], []
    for level, image in enumerate(pyramid[:-1]):
        indices = torch.nonzero(levels == level)[:, 0]
        crops.append(
            RegionSampler.apply(image, corners[indices] / 2**level, indices * 0, output_px)
        )
        orders.append(indices)
    return torch.cat(crops)[torch.cat(orders).argsort()]


def crop_thumbnails(pyramid: list[Tensor], boxes: Tensor) -> Tensor:
    """Return the screener's input for each box."""
    return crop_candidates(pyramid, boxes, THUMBNAIL_PX, stride=2)


def shrink_crops(crops: Tensor) -> Tensor:
    """Approximate `crop_thumbnails` from full `crops`, for examples whose scene is discarded."""
    return functional.avg_pool2d(crops[:, :, 1:-1, 1:-1], 3, 2)


def refine_boxes(boxes: Tensor, edges: Tensor) -> Tensor:
    """Apply a classifier's `edges` to the `boxes` that its crops were cut around."""
    distances = edges * compute_crop_sides(boxes)
    before, after = distances[:, [1, 0]], distances[:, [3, 2]]
    return torch.cat([boxes[:, :2] + (after - before) / 2, (before + after).clamp(min=2)], dim=1)
