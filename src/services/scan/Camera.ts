import type { CapturedMedia } from '../../models/CapturedMedia';
import type { ScanMode } from '../../models/Detection';
import type { FrameSize, InputFrame } from '../detection';

/** Every camera centre-crops its frames to this upright size before it scales them for the model. */
export const CAMERA_FRAME_SIZE: FrameSize = { width: 720, height: 1280 };

export interface Point {
  x: number;
  y: number;
}

export interface Recording {
  /** Settles after `stop`, at MAX_VIDEO_DURATION_SEC, or when the system ends the recording. */
  video: Promise<CapturedMedia>;
  stop(): void;
}

export interface Camera {
  hasTorch: boolean;
  /** Resolves with the next frame. Frames that nobody is waiting for are dropped. */
  readFrame(): Promise<InputFrame>;
  /** `point` is in the camera view's coordinates. */
  focusAt(point: Point): void;
  capturePhoto(): Promise<CapturedMedia>;
  startRecording(options: { hasAudio: boolean }): Promise<Recording>;
}

export type CameraState =
  | { status: 'starting' }
  | { status: 'ready'; camera: Camera }
  /** The system has taken the camera for a while, as during a video call. */
  | { status: 'interrupted' }
  | { status: 'missing' }
  | { status: 'failed'; error: unknown };

/** The view fills its parent, which must have the aspect ratio of CAMERA_FRAME_SIZE. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Selects the size of the frames that `readFrame` gives. */
  mode: ScanMode;
  onStateChange(state: CameraState): void;
}
