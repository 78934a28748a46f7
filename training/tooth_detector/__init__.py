"""Scene synthesis, training and ONNX export for the Toothline detector."""
