"""Lighting across a whole scene, and the faults of a phone camera."""

import cv2
import numpy as np

from ..arrays import (
    Floats,
    Pixels,
    Rng,
    blur_image,
    generate_noise,
    quantize_pixels,
    sample_log_uniform,
)


def light_scene(rng: Rng, scene: Floats) -> Floats:
    """Apply uneven light, and sometimes a hard shadow, a torch beam, or glare on water."""
    shape = scene.shape[:2]
    gain = np.exp(generate_noise(rng, shape, shape[0] / 2) * rng.uniform(0, 0.22))
    effect = rng.random()
    if effect < 0.12:
        edge = generate_noise(rng, shape, shape[0] / 2.5) * rng.uniform(4, 40)
        gain *= 1 - rng.uniform(0.3, 0.65) * np.clip(edge, 0, 1)
    elif effect < 0.17:
        beam = np.exp(-(np.linspace(-1, 1, shape[0], dtype=np.float32) ** 2))
        gain *= 0.2 + 1.1 * np.outer(beam, beam)
    # Automatic exposure keeps the scene from clipping or sinking into noise.
    brightness = float((scene[::8, ::8, 1] * gain[::8, ::8]).mean()) + 1
    gain *= min(1.8, float(np.clip(brightness, 60, 215)) / brightness)
    scene = scene * cv2.cvtColor(gain, cv2.COLOR_GRAY2RGB)
    if effect > 0.92:
        ripples = generate_noise(rng, shape, rng.uniform(6, 60), rng.uniform(1, 3))
        glare = np.clip(ripples - rng.uniform(0, 1.5), 0, 1) * rng.uniform(0.1, 0.5) + 0.08
        scene += (235 - scene) * glare[..., None]
    return scene


def blur_scene(rng: Rng, scene: Floats, object_size_px: float) -> Floats:
    """Apply defocus, motion blur or sharpening, in proportion to `object_size_px`."""
    effect = rng.random()
    if effect < 0.42:
        return blur_image(scene, rng.uniform(0.3, 0.4 + object_size_px / 80))
    if effect < 0.58:
        radius = int(rng.integers(1, 1 + max(1, int(object_size_px) // 18)))
        kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
        angle = rng.uniform(0, np.pi)
        end = np.rint(radius * np.array([np.cos(angle), np.sin(angle)])).astype(int)
        cv2.line(kernel, radius - end, radius + end, (1.0,))
        return np.asarray(cv2.filter2D(scene, -1, kernel / kernel.sum()))
    if effect < 0.8:
        return scene + rng.uniform(0.3, 1.5) * (scene - blur_image(scene, rng.uniform(0.8, 3)))
    return scene


def capture_scene(rng: Rng, scene: Floats, object_size_px: float) -> Pixels:
    """Return `scene` as a camera records it: lit, blurred, noisy and compressed."""
    scene = blur_scene(rng, light_scene(rng, scene), object_size_px)
    noise = rng.standard_normal(scene.shape[:2], dtype=np.float32) * sample_log_uniform(rng, 0.5, 6)
    if rng.random() < 0.35:
        cell_count = int(scene.shape[0] / rng.uniform(2, 7))
        blotches = rng.standard_normal((cell_count, cell_count, 3), dtype=np.float32)
        scene = scene + cv2.resize(blotches * rng.uniform(1, 7), scene.shape[1::-1])
    pixels = quantize_pixels(scene + cv2.cvtColor(noise, cv2.COLOR_GRAY2RGB))
    gain = rng.normal(1, 0.06, 3) * sample_log_uniform(rng, 0.8, 1.15)
    curve = np.linspace(0, 1, 256)[:, None] ** sample_log_uniform(rng, 0.75, 1.3)
    pixels = cv2.LUT(pixels, quantize_pixels(255 * curve * gain)[None])
    _, encoded = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(55, 98))])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))
