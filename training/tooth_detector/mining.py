"""Collects the classifiers' examples: stage 1's candidates on fresh scenes, hard ones first."""

from dataclasses import dataclass

import torch
from torch import Tensor

from .networks.candidates import build_pyramid, compute_ious, propose_candidates
from .networks.classifiers import CROP_PX, Classifiers
from .networks.crops import compute_crop_sides, crop_candidates, crop_thumbnails
from .networks.proposer import Proposer
from .synthesis.scenes import Scene, compose_empty_scene, compose_scene
from .workspace import Workspace

MAX_SHIFT_PX = 2
PATCH_PX = CROP_PX + 2 * MAX_SHIFT_PX
SCENES_PER_SHARD = 150
EMPTY_SCENE_PERIOD = 3
MIN_POSITIVE_IOU = 0.4
MAX_NEGATIVE_IOU = 0.25
MIN_PROPOSAL_LOGIT = -2.5
EASY_NEGATIVE_PROBABILITY = 0.05


@dataclass(frozen=True)
class Examples:
    """Rows of uint8 NHWC patches, with their targets and the verifier's latest errors."""

    patches: Tensor
    # The label, then the edges as `CropClassifier` predicts them.
    targets: Tensor
    errors: Tensor


def load_networks(workspace: Workspace) -> tuple[Proposer, Classifiers]:
    """Return the networks from their latest checkpoints, ready for inference."""
    proposer, classifiers = Proposer(), Classifiers()
    proposer.load_state_dict(workspace.load_checkpoint("proposer"))
    classifiers.load_state_dict(workspace.load_checkpoint("classifiers"))
    classifiers.screener.fuse_layers()
    classifiers.verifier.fuse_layers()
    return proposer.eval(), classifiers.eval()


def label_candidates(scene: Scene, boxes: Tensor) -> tuple[Tensor, Tensor]:
    """Return the targets of `boxes`, and whether each is clearly a tooth or clearly not one."""
    # The last row matches nothing; it keeps the maximum defined for a scene without teeth.
    teeth = torch.cat([torch.from_numpy(scene.boxes), torch.tensor([[-99.0, -99, -98, -98, 1]])])
    low, high = teeth[:, :2], teeth[:, 2:4]
    ious, matches = compute_ious(boxes, torch.cat([(low + high) / 2, high - low], 1)).max(dim=1)
    is_positive = (ious >= MIN_POSITIVE_IOU) & (teeth[matches, 4] == 0)
    distances = torch.cat([boxes[:, :2] - low[matches], high[matches] - boxes[:, :2]], dim=1)
    edges = distances[:, [1, 0, 3, 2]] / compute_crop_sides(boxes)
    targets = torch.cat([torch.ones(len(boxes), 1), edges], dim=1) * is_positive[:, None]
    return targets, is_positive | (ious < MAX_NEGATIVE_IOU)


def mine_scene(proposer: Proposer, classifiers: Classifiers, scene: Scene) -> Examples:
    """Return the teeth of `scene`, its hard negatives and a sample of its easy negatives."""
    pyramid = build_pyramid(torch.from_numpy(scene.pixels)[None])
    _, boxes = propose_candidates(proposer, pyramid, MIN_PROPOSAL_LOGIT, 48 + 2 * len(scene.boxes))
    targets, is_labelled = label_candidates(scene, boxes)
    logits, _ = classifiers.screener(crop_thumbnails(pyramid, boxes))
    errors = (logits.sigmoid() - targets[:, 0]).abs()
    probability = EASY_NEGATIVE_PROBABILITY + targets[:, 0] + (4 * errors) ** 2
    is_kept = is_labelled & (torch.rand(len(boxes)) < probability)
    patches = crop_candidates(pyramid, boxes[is_kept], PATCH_PX).permute(0, 2, 3, 1)
    return Examples(patches.round().to(torch.uint8), targets[is_kept], errors[is_kept])


def mine_shard(workspace: Workspace, shard_index: int) -> None:
    """Mine fresh training scenes with the latest checkpoints, and write the shard's file."""
    rng, library = workspace.create_rng("mining", shard_index), workspace.load_library("train")
    torch.manual_seed(int(rng.integers(2**31)))
    proposer, classifiers = load_networks(workspace)
    with torch.inference_mode():
        parts = []
        for index in range(SCENES_PER_SHARD):
            compose = compose_scene if index % EMPTY_SCENE_PERIOD else compose_empty_scene
            parts.append(mine_scene(proposer, classifiers, compose(rng, library)))
        fields = {name: torch.cat([vars(part)[name] for part in parts]) for name in vars(parts[0])}
    workspace.save_checkpoint(f"shard-{shard_index:06d}", fields)
