import type { Box, ScanMode } from '../../src/models/Detection';
import {
  createTrackerState,
  DEFAULT_SENSITIVITY,
  type DetectorSession,
  detectTeeth,
  updateTracks,
} from '../../src/services/detection';
import { computeIntersectionArea } from '../../src/services/detection/boxes';
import { captureFrame, getViewOrigin, type Ground, type Pan, projectBox } from './simulatedCamera';

/** The slowest rate that the app allows, and so the longest time to an alert. */
const FRAME_INTERVAL_MS = 100;

interface PanScenario {
  ground: Ground;
  pan: Pan;
  durationMs: number;
  mode: ScanMode;
  /** In pixels of the ground. */
  teeth: Box[];
}

export interface ToothOutcome {
  /** The times of the frames that showed the whole tooth. */
  visibleTimesMs: number[];
  /** When each of its tracks was confirmed. Each one alerts unless another tooth has just done so. */
  confirmationTimesMs: number[];
}

interface PanOutcome {
  teeth: ToothOutcome[];
  alertCount: number;
}

function isInsideFrame({ x, y, w, h }: Box): boolean {
  return x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1;
}

/** Runs the model and the tracker over one pan of the camera. */
export async function simulatePan(
  session: DetectorSession,
  { ground, pan, durationMs, mode, teeth }: PanScenario,
): Promise<PanOutcome> {
  const outcomes = teeth.map((): ToothOutcome => ({ visibleTimesMs: [], confirmationTimesMs: [] }));
  const knownIds = new Set<number>();
  let state = createTrackerState();
  let alertCount = 0;
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
    const frame = await captureFrame(ground, pan, timeMs, mode);
    const detections = await detectTeeth(session, frame, {
      mode,
      sensitivity: DEFAULT_SENSITIVITY,
    });
    const update = updateTracks(state, detections, timeMs);
    state = update.state;
    alertCount += Number(update.shouldAlert);

    const boxes = teeth.map(tooth => projectBox(tooth, getViewOrigin(pan, timeMs)));
    boxes.forEach((box, index) => {
      if (isInsideFrame(box)) {
        outcomes[index].visibleTimesMs.push(timeMs);
      }
    });
    for (const track of update.tracks.filter(({ id }) => !knownIds.has(id))) {
      knownIds.add(track.id);
      const overlaps = boxes.map(box => computeIntersectionArea(box, track.box));
      const maxOverlap = Math.max(0, ...overlaps);
      if (maxOverlap > 0) {
        outcomes[overlaps.indexOf(maxOverlap)].confirmationTimesMs.push(timeMs);
      }
    }
  }
  return { teeth: outcomes, alertCount };
}
