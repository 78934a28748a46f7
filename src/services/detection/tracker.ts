import type { Box, Detection } from '../../models/Detection';
import { translateBox, type Vector } from './boxes';
import { type BoxMatch, matchBoxes } from './matchBoxes';
import {
  isExpired,
  isVisible,
  recordHit,
  recordMiss,
  startHistory,
  type TrackHistory,
} from './trackHistory';

const ALERT_COOLDOWN_MS = 1500;

/** The camera's velocity is not extrapolated over a longer gap between frames. */
const MAX_PREDICTION_MS = 250;
const VELOCITY_GAIN = 0.6;

/** The share of the camera's velocity that is kept after a frame with no match to measure it. */
const VELOCITY_RETENTION = 0.9;

const ZERO_VECTOR: Vector = { x: 0, y: 0 };

/** A confirmed tooth, with a smoothed box to draw. */
export interface Track {
  id: number;
  box: Box;
  confidence: number;
}

interface TrackerState {
  histories: TrackHistory[];
  /** How fast the ground moves through the frame, in frames' widths and heights per millisecond. */
  velocity: Vector;
  nextId: number;
  lastUpdateMs: number;
  lastAlertMs: number;
}

export interface TrackerUpdate {
  state: TrackerState;
  tracks: Track[];
  /** True when this frame confirms a tooth and the cooldown has passed. */
  shouldAlert: boolean;
}

export function createTrackerState(): TrackerState {
  return {
    histories: [],
    velocity: ZERO_VECTOR,
    nextId: 1,
    lastUpdateMs: -Infinity,
    lastAlertMs: -Infinity,
  };
}

function scaleVector({ x, y }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor };
}

function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y };
}

function computeMeanOffset(matches: BoxMatch[]): Vector {
  const sum = matches.reduce((total, { offset }) => addVectors(total, offset), ZERO_VECTOR);
  return scaleVector(sum, 1 / Math.max(1, matches.length));
}

/** Advances the tracker by one frame. `nowMs` must come from a clock that never goes back. */
export function updateTracks(
  state: TrackerState,
  detections: Detection[],
  nowMs: number,
): TrackerUpdate {
  const elapsedMs = Math.min(MAX_PREDICTION_MS, Math.max(1, nowMs - state.lastUpdateMs));
  const predictedShift = scaleVector(state.velocity, elapsedMs);
  const predictions = state.histories
    .filter(history => !isExpired(history, nowMs))
    .map(history => ({ ...history, box: translateBox(history.box, predictedShift) }));

  const matches = matchBoxes(
    predictions.map(({ box }) => box),
    detections.map(({ box }) => box),
  );
  const residualShift = computeMeanOffset(matches);
  const continuedHistories = predictions.map((history, index) => {
    const match = matches.find(({ predictedIndex }) => predictedIndex === index);
    const detection = match && detections[match.detectedIndex];
    return detection ? recordHit(history, detection, nowMs) : recordMiss(history, residualShift);
  });
  const newHistories = detections
    .filter((_, index) => !matches.some(({ detectedIndex }) => detectedIndex === index))
    .map((detection, index) => startHistory(state.nextId + index, detection, nowMs));

  const hasNewTooth = continuedHistories.some(
    (history, index) => history.isConfirmed && !predictions[index].isConfirmed,
  );
  const shouldAlert = hasNewTooth && nowMs - state.lastAlertMs >= ALERT_COOLDOWN_MS;
  const velocity =
    matches.length > 0
      ? addVectors(state.velocity, scaleVector(residualShift, VELOCITY_GAIN / elapsedMs))
      : scaleVector(state.velocity, predictions.length > 0 ? VELOCITY_RETENTION : 0);

  return {
    state: {
      histories: [...continuedHistories, ...newHistories],
      velocity,
      nextId: state.nextId + newHistories.length,
      lastUpdateMs: nowMs,
      lastAlertMs: shouldAlert ? nowMs : state.lastAlertMs,
    },
    tracks: continuedHistories
      .filter(isVisible)
      .map(({ id, box, confidence }) => ({ id, box, confidence })),
    shouldAlert,
  };
}
