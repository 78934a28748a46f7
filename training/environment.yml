name: toothline-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy=2.5
  - py-opencv=4.13
  - onnx=1.21
  - onnxruntime=1.24
  - ruff
  - mypy
