import type { ComponentType } from 'react';
import type { DetectorSession } from '../detection';
import type { CameraViewProps } from './Camera';

export interface Alerts {
  vibrate(): void;
  /** Makes the chime mix with other apps' audio. Videos and recordings can undo this. */
  prepareChime(): void;
  playChime(): void;
}

export interface ScanServices {
  CameraView: ComponentType<CameraViewProps>;
  alerts: Alerts;
  /** Starts a new load of the bundled model on every call. */
  loadDetector(): Promise<DetectorSession>;
  setKeepAwake(shouldKeepAwake: boolean): void;
}
