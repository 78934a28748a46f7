import { screen } from '@testing-library/react-native';
import type { ScanMode } from '../../src/models/Detection';
import { estimateFocalLengthPx, getInputSize, type InputFrame } from '../../src/services/detection';
import { CAMERA_FRAME_SIZE } from '../../src/services/scan/Camera';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeTooth } from '../fakes/FakeDetectorSession';
import { advanceTime, renderApp } from './renderApp';
import type { StoredSlices } from './storedSlices';

/** Long enough for the tracker to confirm a tooth, or to drop its box. */
export const SETTLE_MS = 500;

/** Returns a 3 cm tooth as the camera sees it from `distanceM`, centred on `x` and `y`. */
export function createTooth({
  distanceM = 0.2,
  x = 0.5,
  y = 0.5,
  confidence = 0.9,
} = {}): FakeTooth {
  const sidePx = (0.03 * estimateFocalLengthPx(CAMERA_FRAME_SIZE)) / distanceM;
  const w = sidePx / CAMERA_FRAME_SIZE.width;
  const h = sidePx / CAMERA_FRAME_SIZE.height;
  return { box: { x: x - w / 2, y: y - h / 2, w, h }, confidence };
}

/** A frame for FakeDetectorSession, which reads no pixels. */
export function createBlankFrame(mode: ScanMode): InputFrame {
  const size = getInputSize(mode, CAMERA_FRAME_SIZE);
  return { ...size, pixels: new Uint8Array(), focalLengthPx: estimateFocalLengthPx(size) };
}

/** Renders the app on Scan, with frames arriving and no tooth in view. */
export async function renderScanningApp(stored: StoredSlices = {}) {
  const services = createFakeServices();
  services.camera.showScene(createBlankFrame);
  return renderApp({ services, stored });
}

/** Puts `teeth` in view and waits until the tracker has followed. */
export async function showTeeth(services: FakeServices, teeth: FakeTooth[]) {
  services.detectorSession.teeth = teeth;
  await advanceTime(SETTLE_MS);
}

export function queryBoxes() {
  return screen.queryAllByTestId('detection-box', { includeHiddenElements: true });
}
