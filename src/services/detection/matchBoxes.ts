import type { Box } from '../../models/Detection';
import { getCenterOffset, getMeanSide, type Vector } from './boxes';

/** The largest unpredicted camera movement between two frames, as a fraction of the frame. */
const MAX_CAMERA_SHIFT = 0.25;
const MAX_SIZE_RATIO = 1.7;

/** How far a box may lie from where the camera's shift puts it, in units of its own side. */
const MAX_RELATIVE_ERROR = 0.8;

/** Bounds the work per frame when many teeth are in view. */
const MAX_HYPOTHESIS_COUNT = 24;

export interface BoxMatch {
  predictedIndex: number;
  detectedIndex: number;
  /** From the predicted box to the detected box. */
  offset: Vector;
}

interface Pair extends BoxMatch {
  distance: number;
  tolerance: number;
}

/** Returns the pairs that could show one tooth, the nearest first. */
function listPairs(predictedBoxes: Box[], detectedBoxes: Box[]): Pair[] {
  const pairs: Pair[] = [];
  predictedBoxes.forEach((predicted, predictedIndex) => {
    const side = getMeanSide(predicted);
    const tolerance = side * MAX_RELATIVE_ERROR;
    detectedBoxes.forEach((detected, detectedIndex) => {
      const offset = getCenterOffset(predicted, detected);
      const distance = Math.hypot(offset.x, offset.y);
      if (distance > Math.max(MAX_CAMERA_SHIFT, tolerance)) {
        return;
      }
      const sizeRatio = getMeanSide(detected) / side;
      if (sizeRatio < MAX_SIZE_RATIO && sizeRatio > 1 / MAX_SIZE_RATIO) {
        pairs.push({ predictedIndex, detectedIndex, offset, distance, tolerance });
      }
    });
  });
  return pairs.sort((a, b) => a.distance - b.distance);
}

/** Returns the one-to-one matches that agree with a camera movement of `shift`. */
function matchUnderShift(pairs: Pair[], shift: Vector): BoxMatch[] {
  const getError = ({ offset }: Pair) => Math.hypot(offset.x - shift.x, offset.y - shift.y);
  const agreeingPairs = pairs
    .filter(pair => getError(pair) <= pair.tolerance)
    .sort((a, b) => getError(a) - getError(b));
  const matches: BoxMatch[] = [];
  for (const pair of agreeingPairs) {
    const isTaken = matches.some(
      match =>
        match.predictedIndex === pair.predictedIndex || match.detectedIndex === pair.detectedIndex,
    );
    if (!isTaken) {
      matches.push(pair);
    }
  }
  return matches;
}

/**
 * Pairs predicted boxes with detected ones. A distant tooth moves by more than its own size
 * between frames, so overlap cannot match it. Teeth lie still, though, so all boxes shift together:
 * this takes the smallest common shift that explains the most boxes.
 */
export function matchBoxes(predictedBoxes: Box[], detectedBoxes: Box[]): BoxMatch[] {
  const pairs = listPairs(predictedBoxes, detectedBoxes);
  const maxMatchCount = Math.min(predictedBoxes.length, detectedBoxes.length);
  let bestMatches: BoxMatch[] = [];
  for (const hypothesis of pairs.slice(0, MAX_HYPOTHESIS_COUNT)) {
    if (bestMatches.length < maxMatchCount && !bestMatches.includes(hypothesis)) {
      const matches = matchUnderShift(pairs, hypothesis.offset);
      bestMatches = matches.length > bestMatches.length ? matches : bestMatches;
    }
  }
  return bestMatches;
}
