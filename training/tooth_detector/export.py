"""Writes the detector as one ONNX graph with a dynamic input size."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from .networks.detector import Detector

OPSET_VERSION = 17


def halve_weights(graph: onnx.GraphProto) -> None:
    """Store the convolution weights as float16. The runtime casts them back once, on loading."""
    for initializer in graph.initializer:
        if initializer.data_type == onnx.TensorProto.FLOAT and len(initializer.dims) == 4:
            name, stored_name = initializer.name, f"{initializer.name}_float16"
            weights = numpy_helper.to_array(initializer).astype(np.float16)
            initializer.CopyFrom(numpy_helper.from_array(weights, stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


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
    model = onnx.load(model_path)
    halve_weights(model.graph)
    onnx.checker.check_model(model)
    onnx.save(model, model_path)
