import type { CollectionServices } from '../../services/collection/CollectionServices';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeMediaPicker } from './nativeMediaPicker';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeStillEncoder } from './nativeStillEncoder';
import { NativeVideoPlayer } from './NativeVideoPlayer';

export function createNativeCollectionServices(): CollectionServices {
  return {
    files: nativeFileStore,
    mediaPicker: nativeMediaPicker,
    shareSheet: nativeShareSheet,
    stillEncoder: nativeStillEncoder,
    VideoPlayer: NativeVideoPlayer,
    DateTimePicker: NativeDateTimePicker,
  };
}
