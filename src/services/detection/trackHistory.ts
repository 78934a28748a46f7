import type { Box, Detection } from '../../models/Detection';
import { getCenterOffset, getMeanSide, translateBox, type Vector } from './boxes';
import { MAX_DISTANCE_M } from './distance';

const CONFIRMATION_HIT_COUNT = 3;

/** Distant debris flickers just above the sensitivity, so a weak, distant track needs more hits. */
const WEAK_CONFIRMATION_HIT_COUNT = 8;
const STRONG_CONFIDENCE = 0.75;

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
  /** Frames with a detection, less frames without one, and never below 0. */
  hitCount: number;
  /** Consecutive frames without a detection. */
  missCount: number;
  lastSeenMs: number;
  isConfirmed: boolean;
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

/** Returns whether `detection`, the next hit of an unconfirmed `history`, proves a tooth. */
function isConfirmingHit(history: TrackHistory, detection: Detection): boolean {
  const isWeak =
    detection.estDistanceM > MAX_DISTANCE_M.basic &&
    Math.min(history.confidence, detection.confidence) < STRONG_CONFIDENCE;
  const requiredHitCount = isWeak ? WEAK_CONFIRMATION_HIT_COUNT : CONFIRMATION_HIT_COUNT;
  // Earlier hits measured the camera's movement. Unrelated false positives rarely agree with it.
  const offset = getCenterOffset(history.box, detection.box);
  const maxOffset = Math.max(MAX_CONFIRMATION_OFFSET, getMeanSide(detection.box));
  return history.hitCount + 1 >= requiredHitCount && Math.hypot(offset.x, offset.y) <= maxOffset;
}

export function startHistory(id: number, detection: Detection, nowMs: number): TrackHistory {
  const { box, confidence } = detection;
  return { id, box, confidence, hitCount: 1, missCount: 0, lastSeenMs: nowMs, isConfirmed: false };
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
    hitCount: history.hitCount + 1,
    isConfirmed: history.isConfirmed || isConfirmingHit(history, detection),
    missCount: 0,
    lastSeenMs: nowMs,
  };
}

/** A miss cancels a hit, so debris that is detected in alternate frames is never confirmed. */
export function recordMiss(history: TrackHistory, cameraShift: Vector): TrackHistory {
  const box = translateBox(history.box, cameraShift);
  const hitCount = Math.max(0, history.hitCount - 1);
  return { ...history, box, hitCount, missCount: history.missCount + 1 };
}

export function isVisible(history: TrackHistory): boolean {
  return history.isConfirmed && history.missCount <= MAX_VISIBLE_MISS_COUNT;
}

export function isExpired(history: TrackHistory, nowMs: number): boolean {
  const isFlicker = !history.isConfirmed && history.missCount > MAX_UNCONFIRMED_MISS_COUNT;
  return isFlicker || nowMs - history.lastSeenMs > MEMORY_MS;
}
