import { estimateFocalLengthPx } from '../../src/services/detection';
import { CAMERA_FRAME_SIZE, type Point } from '../../src/services/scan/Camera';
import beachUrl from './beach.jpg?url';
import beach from './beach.json';
import { distanceControl } from './cameraControls';
import type { CameraFeed } from './CameraFeed';

const DISTANCES_M = { '20 cm': 0.2, '60 cm': 0.6, '1.1 m': 1.1 };

const PAUSE_SEC = 10;
const WALK_SEC = 7;

/** The hand's sway, as a fraction of the view's width. */
const SWAY_RATIO = 0.05;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Pauses over each tooth in turn, and eases to the next. */
function computeAimPoint(timeSec: number): Point {
  const { teeth } = beach;
  const legIndex = Math.floor(timeSec / (PAUSE_SEC + WALK_SEC));
  const from = teeth[legIndex % teeth.length];
  const to = teeth[(legIndex + 1) % teeth.length];
  const progress = clamp(((timeSec % (PAUSE_SEC + WALK_SEC)) - PAUSE_SEC) / WALK_SEC, 0, 1);
  const eased = (1 - Math.cos(Math.PI * progress)) / 2;
  return { x: from.x + (to.x - from.x) * eased, y: from.y + (to.y - from.y) * eased };
}

/** Sums waves of unrelated periods, so that the path does not visibly repeat. From -1 to 1. */
function computeSway(timeSec: number): Point {
  return {
    x: 0.8 * Math.sin(0.7 * timeSec) + 0.2 * Math.sin(2.3 * timeSec),
    y: 0.8 * Math.cos(0.5 * timeSec) + 0.2 * Math.sin(1.9 * timeSec),
  };
}

/** A hand-held walk over the rendered beach, which starts again at each change of distance. */
export async function openBeachFeed(): Promise<CameraFeed> {
  const source = await createImageBitmap(await (await fetch(beachUrl)).blob());
  let startMs = performance.now();
  const unsubscribe = distanceControl.subscribe(() => (startMs = performance.now()));

  return {
    getView() {
      const timeSec = (performance.now() - startMs) / 1000;
      const distanceM = DISTANCES_M[distanceControl.getValue()];
      const scale = (distanceM * beach.pixelsPerMetre) / estimateFocalLengthPx(CAMERA_FRAME_SIZE);
      const width = CAMERA_FRAME_SIZE.width * scale;
      const height = CAMERA_FRAME_SIZE.height * scale;
      const aim = computeAimPoint(timeSec);
      const sway = computeSway(timeSec);
      const swayPx = Math.min(SWAY_RATIO * width, (source.height - height) / 2);
      const left = clamp(aim.x - width / 2, swayPx, source.width - width - swayPx);
      const top = clamp(aim.y - height / 2, swayPx, source.height - height - swayPx);
      return { source, left: left + sway.x * swayPx, top: top + sway.y * swayPx, width, height };
    },
    close() {
      unsubscribe();
      source.close();
    },
  };
}
