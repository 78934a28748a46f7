import type { CollectionServices } from '../../src/services/collection/CollectionServices';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFileStore } from './previewFileStore';
import { previewMediaPicker } from './previewMediaPicker';
import { previewShareSheet } from './previewShareSheet';
import { previewStillEncoder } from './previewStillEncoder';
import { PreviewVideoPlayer } from './PreviewVideoPlayer';
import { defineSampleActions } from './sampleActions';

export function createPreviewCollectionServices(): CollectionServices {
  defineSampleActions();
  return {
    files: previewFileStore,
    mediaPicker: previewMediaPicker,
    shareSheet: previewShareSheet,
    stillEncoder: previewStillEncoder,
    VideoPlayer: PreviewVideoPlayer,
    DateTimePicker: PreviewDateTimePicker,
  };
}
