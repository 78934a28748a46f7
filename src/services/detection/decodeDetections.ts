import type { Box, Detection } from '../../models/Detection';
import { computeIntersectionArea, computeIou, getArea } from './boxes';
import { estimateDistanceM } from './distance';
import type { InputFrame } from './inputFrame';

const ROW_LENGTH = 5;
const DUPLICATE_IOU = 0.4;

/** A box with this much of its area inside another is nested in it. */
const NESTED_COVERAGE = 0.75;

/** A nested box shows a part of the same tooth, unless it is so small that it fits in a corner. */
const NESTED_DUPLICATE_IOU = 0.08;

function normalizeCoordinate(coordinatePx: number, lengthPx: number): number {
  return Math.min(1, Math.max(0, coordinatePx / lengthPx));
}

function decodeRow(row: Float32Array, frame: InputFrame): Detection {
  const [left = 0, top = 0, right = 0, bottom = 0, confidence = 0] = row;
  const x = normalizeCoordinate(left, frame.width);
  const y = normalizeCoordinate(top, frame.height);
  const w = normalizeCoordinate(right, frame.width) - x;
  const h = normalizeCoordinate(bottom, frame.height) - y;
  const box = { x, y, w, h };
  return { box, confidence, estDistanceM: estimateDistanceM(box, frame) };
}

function isDuplicate(a: Box, b: Box): boolean {
  const coverage = computeIntersectionArea(a, b) / Math.min(getArea(a), getArea(b));
  if (coverage === 0) {
    return false;
  }
  return computeIou(a, b) > (coverage > NESTED_COVERAGE ? NESTED_DUPLICATE_IOU : DUPLICATE_IOU);
}

/** Returns one detection per tooth of at least `minConfidence`, the most confident first. */
export function decodeDetections(
  output: Float32Array,
  frame: InputFrame,
  minConfidence: number,
): Detection[] {
  const candidates: Detection[] = [];
  for (let start = 0; start < output.length; start += ROW_LENGTH) {
    const candidate = decodeRow(output.subarray(start, start + ROW_LENGTH), frame);
    if (candidate.confidence >= minConfidence && candidate.box.w > 0 && candidate.box.h > 0) {
      candidates.push(candidate);
    }
  }

  const detections: Detection[] = [];
  for (const candidate of candidates.sort((a, b) => b.confidence - a.confidence)) {
    if (!detections.some(({ box }) => isDuplicate(box, candidate.box))) {
      detections.push(candidate);
    }
  }
  return detections;
}
