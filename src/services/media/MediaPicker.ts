import type { CapturedMedia } from '../../models/CapturedMedia';

/** The system's camera and library. Both resolve an empty list when the user cancels. */
export interface MediaPicker {
  /** The caller must hold the camera permission. */
  captureMedia(type: CapturedMedia['type']): Promise<CapturedMedia[]>;
  /** Needs no permission. Older Android pickers ignore `maxCount`. */
  pickFromLibrary(type: CapturedMedia['type'], maxCount: number): Promise<CapturedMedia[]>;
}
