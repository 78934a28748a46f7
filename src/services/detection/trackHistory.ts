import type { Box, Detection } from '../../models/Detection';
import { getCenterOffset, getMeanSide, translateBox, type Vector } from './boxes';

const CONFIRMATION_HIT_COUNT = 3;
const MAX_CONFIRMATION_OFFSET = 0.06;
const MAX_UNCONFIRMED_MISS_COUNT = 2;
const MAX_VISIBLE_MISS_COUNT = 3;

/** A lost tooth that reappears within this time resumes its track, and does not alert again. */
const MEMORY_MS = 2000;

const SMOOTHING_GAIN = 0.3;

/** An offset of this fraction of a box's side is movement, not jitter, and is followed in full. */
const FULL_GAIN_OFFSET = 0.2;

/** What the tracker knows about one possible tooth. */
export interface TrackHistory {
  id: number;
  box: Box;
  confidence: number;
  hitCount: number;
  /** Consecutive frames without a detection. */
  missCount: number;
  lastSeenMs: number;
}

function interpolate(from: number, to: number, gain: number): number {
  return from + (to - from) * gain;
}

function smoothBox(predicted: Box, detected: Box): Box {
  const offset = getCenterOffset(predicted, detected);
  const relativeOffset = Math.hypot(offset.x, offset.y) / getMeanSide(detected);
  const gain = Math.min(1, Math.max(SMOOTHING_GAIN, relativeOffset / FULL_GAIN_OFFSET));
  const w = interpolate(predicted.w, detected.w, SMOOTHING_GAIN);
  const h = interpolate(predicted.h, detected.h, SMOOTHING_GAIN);
  return {
    x: predicted.x + offset.x * gain + (predicted.w - w) / 2,
    y: predicted.y + offset.y * gain + (predicted.h - h) / 2,
    w,
    h,
  };
}

/**
 * The second hit only measures the camera's movement. The confirming one must lie where that
 * movement predicts, which unrelated false positives rarely do.
 */
function isEvidence(history: TrackHistory, { box }: Detection): boolean {
  if (history.hitCount !== CONFIRMATION_HIT_COUNT - 1) {
    return true;
  }
  const offset = getCenterOffset(history.box, box);
  return Math.hypot(offset.x, offset.y) <= Math.max(MAX_CONFIRMATION_OFFSET, getMeanSide(box));
}

export function startHistory(id: number, detection: Detection, nowMs: number): TrackHistory {
  const { box, confidence } = detection;
  return { id, box, confidence, hitCount: 1, missCount: 0, lastSeenMs: nowMs };
}

export function recordHit(
  history: TrackHistory,
  detection: Detection,
  nowMs: number,
): TrackHistory {
  return {
    id: history.id,
    box: smoothBox(history.box, detection.box),
    confidence: interpolate(history.confidence, detection.confidence, SMOOTHING_GAIN),
    hitCount: history.hitCount + Number(isEvidence(history, detection)),
    missCount: 0,
    lastSeenMs: nowMs,
  };
}

export function recordMiss(history: TrackHistory, cameraShift: Vector): TrackHistory {
  const box = translateBox(history.box, cameraShift);
  return { ...history, box, missCount: history.missCount + 1 };
}

function isConfirmed(history: TrackHistory): boolean {
  return history.hitCount >= CONFIRMATION_HIT_COUNT;
}

export function isNewlyConfirmed(history: TrackHistory): boolean {
  return history.hitCount === CONFIRMATION_HIT_COUNT && history.missCount === 0;
}

export function isVisible(history: TrackHistory): boolean {
  return isConfirmed(history) && history.missCount <= MAX_VISIBLE_MISS_COUNT;
}

export function isExpired(history: TrackHistory, nowMs: number): boolean {
  const isFlicker = !isConfirmed(history) && history.missCount > MAX_UNCONFIRMED_MISS_COUNT;
  return isFlicker || nowMs - history.lastSeenMs > MEMORY_MS;
}
