import type { ComponentType } from 'react';
import type { ShareSheet } from '../export/ShareSheet';
import type { FileStore } from '../media/FileStore';
import type { MediaPicker } from '../media/MediaPicker';
import type { StillEncoder } from '../media/StillEncoder';

export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  onEnd: () => void;
  onError: () => void;
}

export interface DateTimePickerProps {
  initialTimeMs: number;
  maxTimeMs: number;
  onChange: (timeMs: number) => void;
  /** The picker's own dialog has closed. A picker that is drawn inline never calls this. */
  onClose: () => void;
}

export interface CollectionServices {
  files: FileStore;
  mediaPicker: MediaPicker;
  shareSheet: ShareSheet;
  stillEncoder: StillEncoder;
  /** Fills its parent. It has no controls of its own. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
