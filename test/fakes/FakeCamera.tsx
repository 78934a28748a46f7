import { useEffect } from 'react';
import { View } from 'react-native';
import { type CapturedMedia, MAX_VIDEO_DURATION_SEC } from '../../src/models/CapturedMedia';
import type { ScanMode } from '../../src/models/Detection';
import type { InputFrame } from '../../src/services/detection';
import type {
  Camera,
  CameraState,
  CameraViewProps,
  Recording,
} from '../../src/services/scan/Camera';

const FRAME_INTERVAL_MS = 1000 / 60;

type Scene = (mode: ScanMode) => InputFrame;

/** A camera of 60 frames a second. It gives no frames until `showScene` is called. */
export class FakeCamera implements Camera {
  hasTorch = true;
  /** What the view reports when it mounts. */
  initialState: CameraState = { status: 'ready', camera: this };
  /** Null while the view is not mounted. */
  viewProps: CameraViewProps | null = null;
  /** Ends the current recording without a clip. */
  failRecording = () => {};

  private scene: Scene | null = null;
  private resumeRead = () => {};
  private captureCount = 0;

  showScene(scene: Scene) {
    this.scene = scene;
    this.resumeRead();
  }

  readFrame = jest.fn(async () => {
    if (this.scene === null) {
      await new Promise<void>(resolve => (this.resumeRead = resolve));
    }
    const delayMs = Math.ceil(FRAME_INTERVAL_MS - (Date.now() % FRAME_INTERVAL_MS));
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return this.scene!(this.viewProps?.mode ?? 'basic');
  });

  focusAt = jest.fn();

  capturePhoto = jest.fn(async () => this.createMedia('photo', null));

  startRecording = jest.fn(async (_options: { hasAudio: boolean }): Promise<Recording> => {
    const startMs = Date.now();
    let stop = () => {};
    const video = new Promise<CapturedMedia>((resolve, reject) => {
      const timer = setTimeout(() => stop(), MAX_VIDEO_DURATION_SEC * 1000);
      stop = () => {
        clearTimeout(timer);
        resolve(this.createMedia('video', (Date.now() - startMs) / 1000));
      };
      this.failRecording = () => reject(new Error('The recording was interrupted'));
    });
    return { video, stop };
  });

  private createMedia(type: CapturedMedia['type'], durationSec: number | null): CapturedMedia {
    this.captureCount += 1;
    const uri = `file:///tmp/capture-${this.captureCount}.${type === 'photo' ? 'jpg' : 'mp4'}`;
    return { type, uri, width: 720, height: 1280, durationSec };
  }
}

export function createFakeCameraView(camera: FakeCamera) {
  return function FakeCameraView(props: CameraViewProps) {
    const { onStateChange } = props;
    useEffect(() => onStateChange(camera.initialState), [onStateChange]);
    useEffect(() => {
      camera.viewProps = props;
      return () => void (camera.viewProps = null);
    });
    return <View testID="camera" />;
  };
}
