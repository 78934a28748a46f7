"""Array aliases, and typed wrappers of the OpenCV calls that every module shares."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import NDArray

type Floats = NDArray[np.floating]
type Pixels = NDArray[np.uint8]
type Rng = np.random.Generator


def blur_image(image: Floats, sigma: float) -> Floats:
    """Apply a Gaussian blur with `sigma` in pixels."""
    return np.asarray(cv2.GaussianBlur(image, (0, 0), max(sigma, 0.1)))


def scale_pixels(image: Pixels, factor: float) -> Pixels:
    """Resize `image` by `factor` with area averaging."""
    height, width = image.shape[:2]
    size = (max(1, round(width * factor)), max(1, round(height * factor)))
    return np.asarray(cv2.resize(image, size, interpolation=cv2.INTER_AREA))


def quantize_pixels(image: Floats) -> Pixels:
    """Clip values to 0..255 and convert them to uint8."""
    return np.clip(image, 0, 255).astype(np.uint8)


def mix_colors(start: Floats, end: Floats, weight: Floats) -> Floats:
    """Interpolate from `start` to `end` by the single-channel `weight`, clipped to 0..1."""
    return (start + (end - start) * np.clip(weight, 0, 1)[..., None]).astype(np.float32)


def sample_log_uniform(rng: Rng, low: float, high: float) -> float:
    """Draw a value between `low` and `high` whose logarithm is uniform."""
    return float(low * (high / low) ** rng.random())


def sample_item[T](rng: Rng, items: Sequence[T]) -> T:
    """Draw one of `items`, each with the same probability."""
    return items[int(rng.integers(len(items)))]


def sample_weighted_item[T](rng: Rng, weights: dict[T, float]) -> T:
    """Draw a key of `weights` with a probability proportional to its value."""
    cumulative = np.cumsum(list(weights.values()))
    return list(weights)[int(np.searchsorted(cumulative, rng.random() * cumulative[-1]))]


def generate_noise(
    rng: Rng, shape: tuple[int, ...], cell_px: float, stretch: float = 1.0
) -> Floats:
    """Return smooth noise of about unit variance; `stretch` elongates its cells vertically."""
    grid_shape = (int(shape[0] / (cell_px * stretch)) + 2, int(shape[1] / cell_px) + 2)
    grid = rng.standard_normal(grid_shape, dtype=np.float32)
    return np.asarray(cv2.resize(grid, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC))


def generate_fractal_noise(rng: Rng, shape: tuple[int, ...], cell_px: float) -> Floats:
    """Return three octaves of noise whose coarsest cell is `cell_px`."""
    return np.asarray(
        0.75 * generate_noise(rng, shape, cell_px)
        + 0.5 * generate_noise(rng, shape, max(1, cell_px / 2.5))
        + 0.35 * generate_noise(rng, shape, max(1, cell_px / 6))
    )
