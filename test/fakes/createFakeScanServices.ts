import type { DetectorSession } from '../../src/services/detection';
import { createFakeCameraView, FakeCamera } from './FakeCamera';
import { FakeDetectorSession } from './FakeDetectorSession';

export function createFakeScanServices() {
  const camera = new FakeCamera();
  const detectorSession = new FakeDetectorSession();
  return {
    camera,
    detectorSession,
    CameraView: createFakeCameraView(camera),
    alerts: { vibrate: jest.fn(), prepareChime: jest.fn(), playChime: jest.fn() },
    loadDetector: jest.fn(async (): Promise<DetectorSession> => detectorSession),
    setKeepAwake: jest.fn(),
  };
}
