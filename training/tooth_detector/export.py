"""Writes the detector as one ONNX graph with a dynamic input size."""

from pathlib import Path

import torch

from .networks.detector import Detector

OPSET_VERSION = 17


def export_detector(detector: Detector, model_path: Path) -> None:
    """Trace `detector` and write it to `model_path`."""
    torch.onnx.export(
        detector.eval(),
        (torch.zeros((1, 640, 360, 3), dtype=torch.uint8),),
        str(model_path),
        input_names=["image"],
        output_names=["detections"],
        dynamic_axes={"image": {1: "height", 2: "width"}},
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
