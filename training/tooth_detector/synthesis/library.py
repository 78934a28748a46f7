"""The sprites and rendered backgrounds that scenes are composed of."""

from collections import deque

from ..arrays import Pixels, Rng, sample_item, scale_pixels
from ..rendering.grounds import add_digits, render_sand, render_tabletop
from ..rendering.lookalikes import render_lookalike
from ..rendering.teeth import render_tooth
from .morphing import morph_tooth
from .photos import Photos
from .variants import cut_fragment, reshade_distractor, vary_cutout, weather_sprite

# Copies of one RGBA image, each half the size of the previous one.
type Mipmap = list[Pixels]

GROUND_PX = 384
SPRITE_CAPACITY = 600
GROUND_CAPACITY = 30
MIN_SPRITE_PX = 8


def build_mipmap(sprite: Pixels) -> Mipmap:
    """Return `sprite` at full, half and quarter size."""
    return [sprite, scale_pixels(sprite, 0.5), scale_pixels(sprite, 0.25)]


class Library:
    """Keeps the latest sprites and grounds. Making one costs more than pasting it many times."""

    def __init__(self, photos: Photos) -> None:
        """Create an empty library that derives its sprites from `photos`."""
        self.photos = photos
        self.photo_teeth: deque[Mipmap] = deque(maxlen=SPRITE_CAPACITY)
        self.rendered_teeth: deque[Mipmap] = deque(maxlen=SPRITE_CAPACITY)
        self.photo_distractors: deque[Mipmap] = deque(maxlen=SPRITE_CAPACITY)
        self.rendered_distractors: deque[Mipmap] = deque(maxlen=SPRITE_CAPACITY)
        self.tabletops: deque[Pixels] = deque(maxlen=GROUND_CAPACITY)
        self.beach_grounds: deque[Pixels] = deque(maxlen=GROUND_CAPACITY)

    def add_sprite(
        self, rng: Rng, mipmaps: deque[Mipmap], sprite: Pixels, weathering_probability: float
    ) -> None:
        """Append `sprite` to `mipmaps`, unless it is degenerate."""
        if min(sprite.shape[:2]) < MIN_SPRITE_PX:
            return
        if rng.random() < weathering_probability:
            sprite = weather_sprite(rng, sprite, sample_item(rng, self.photos.stones))
        mipmaps.append(build_mipmap(sprite))

    def add_teeth(self, rng: Rng) -> None:
        """Add varied, morphed and rendered teeth."""
        canvases = self.photos.tooth_canvases
        for _ in range(20):
            sprite = vary_cutout(rng, sample_item(rng, canvases))
            self.add_sprite(rng, self.photo_teeth, sprite, 0.2)
        for _ in range(9):
            self.add_sprite(
                rng, self.photo_teeth, vary_cutout(rng, morph_tooth(rng, canvases)), 0.35
            )
        for _ in range(9):
            self.add_sprite(rng, self.rendered_teeth, render_tooth(rng), 0.5)

    def add_distractors(self, rng: Rng) -> None:
        """Add varied cut-outs, fragments of photographs and rendered lookalikes."""
        photos = self.photos
        for _ in range(16):
            sprite = vary_cutout(rng, sample_item(rng, photos.distractor_canvases))
            self.add_sprite(rng, self.photo_distractors, sprite, 0.05)
        for source in [photos.distractors] * 16 + [photos.backgrounds] * 3:
            sprite = cut_fragment(rng, sample_item(rng, source))
            self.add_sprite(rng, self.photo_distractors, sprite, 0.05)
        for _ in range(16):
            self.add_sprite(rng, self.rendered_distractors, render_lookalike(rng), 0.25)
        for _ in range(3):
            sprite = reshade_distractor(rng, sample_item(rng, photos.distractor_canvases))
            self.add_sprite(rng, self.rendered_distractors, sprite, 0.25)

    def add_grounds(self, rng: Rng) -> None:
        """Add a tabletop, and a patch of beach with or without fingers or toes on it."""
        tabletop = render_tabletop(rng, GROUND_PX)
        self.tabletops.append(add_digits(rng, tabletop) if rng.random() < 0.4 else tabletop)
        if rng.random() < 0.3:
            self.beach_grounds.append(render_sand(rng, GROUND_PX))
        else:
            photo = sample_item(rng, self.photos.backgrounds)
            square = photo[: min(photo.shape[:2]), : min(photo.shape[:2])]
            ground = scale_pixels(square, GROUND_PX / len(square))
            self.beach_grounds.append(add_digits(rng, ground))

    def refresh_contents(self, rng: Rng) -> None:
        """Add a few items of every kind, which displace the oldest."""
        self.add_teeth(rng)
        self.add_distractors(rng)
        self.add_grounds(rng)
