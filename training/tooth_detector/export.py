"""Writes the detector as one ONNX graph with a dynamic input size and 8-bit convolutions."""

from pathlib import Path
from tempfile import TemporaryDirectory

import onnx
import onnxruntime
import torch
from onnxruntime.quantization import QuantFormat, QuantType, quantize_static

from .arrays import Pixels
from .networks.detector import Detector
from .synthesis.scenes import Scene

OPSET_VERSION = 17
RANGE_SCENE_COUNT = 60


class SceneReader:
    """Feeds scenes to the quantiser, which measures the range of each activation on them."""

    def __init__(self, scenes: list[Scene]) -> None:
        """Read `scenes` once, in order."""
        self.inputs = iter([{"image": scene.pixels[None]} for scene in scenes])

    def get_next(self) -> dict[str, Pixels] | None:
        """Return the graph's next input, or None after the last."""
        return next(self.inputs, None)


def list_quantized_nodes(graph: onnx.GraphProto) -> list[str]:
    """Return the hidden convolutions, and the additions and ReLUs that follow them.

    A convolution of RGB is slower in 8 bits, and the heads need full precision for the boxes.
    """
    weight_shapes = {initializer.name: initializer.dims for initializer in graph.initializer}
    names, quantized_tensors = [], set()
    for node in graph.node:
        is_hidden_convolution = (
            node.op_type == "Conv"
            and "head" not in node.name
            and weight_shapes[node.input[1]][1] > 3
        )
        has_quantized_input = node.op_type in ("Add", "Relu") and node.input[0] in quantized_tensors
        if is_hidden_convolution or has_quantized_input:
            names.append(node.name)
            quantized_tensors.add(node.output[0])
    return names


def trace_detector(detector: Detector, model_path: Path) -> None:
    """Write `detector` to `model_path` in float32."""
    torch.onnx.export(
        detector,
        (torch.zeros((1, 640, 360, 3), dtype=torch.uint8),),
        str(model_path),
        input_names=["image"],
        output_names=["detections"],
        dynamic_axes={"image": {1: "height", 2: "width"}},
        opset_version=OPSET_VERSION,
        dynamo=False,
    )


def simplify_graph(input_path: Path, output_path: Path) -> None:
    """Fold constants and remove identities. The basic level keeps to standard operators."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(output_path)
    onnxruntime.InferenceSession(input_path, options)


def export_detector(detector: Detector, scenes: list[Scene], model_path: Path) -> None:
    """Write `detector` to `model_path`, quantised for the activations that `scenes` cause."""
    with TemporaryDirectory() as directory:
        traced_path, float_path = Path(directory) / "traced.onnx", Path(directory) / "float32.onnx"
        trace_detector(detector, traced_path)
        simplify_graph(traced_path, float_path)
        quantize_static(
            float_path,
            model_path,
            SceneReader(scenes[:RANGE_SCENE_COUNT]),
            quant_format=QuantFormat.QDQ,
            nodes_to_quantize=list_quantized_nodes(onnx.load(float_path).graph),
            op_types_to_quantize=["Conv", "Add", "Relu"],
            activation_type=QuantType.QUInt8,
            weight_type=QuantType.QInt8,
            per_channel=True,
            # Weights of 7 bits cannot overflow the 16-bit sums of x86 processors without VNNI.
            reduce_range=True,
        )
    onnx.checker.check_model(model_path)
