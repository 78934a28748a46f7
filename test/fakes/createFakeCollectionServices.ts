import { createElement } from 'react';
import { View } from 'react-native';
import type {
  DateTimePickerProps,
  VideoPlayerProps,
} from '../../src/services/collection/CollectionServices';
import type { SharedContent } from '../../src/services/export/ShareSheet';
import type { MediaPicker } from '../../src/services/media/MediaPicker';
import type { StillEncoder } from '../../src/services/media/StillEncoder';
import { FakeFileStore } from './FakeFileStore';

type MockedMethod<Method extends (...parameters: never[]) => unknown> = jest.Mock<
  ReturnType<Method>,
  Parameters<Method>
>;

export function createFakeCollectionServices() {
  const files = new FakeFileStore();
  const encodeStill: StillEncoder['encodeStill'] = async ({ uri }, { fileName }) =>
    files.writeCacheFile(fileName, `still of ${files.readUri(uri)}`);
  return {
    files,
    // The user cancels both pickers unless a test resolves them with media.
    mediaPicker: {
      captureMedia: jest.fn().mockResolvedValue([]) as MockedMethod<MediaPicker['captureMedia']>,
      pickFromLibrary: jest.fn().mockResolvedValue([]) as MockedMethod<
        MediaPicker['pickFromLibrary']
      >,
    },
    shareSheet: { shareContent: jest.fn(async (_content: SharedContent) => true) },
    stillEncoder: { encodeStill: jest.fn(encodeStill) },
    // Tests fire the callbacks in these views' props.
    VideoPlayer: (props: VideoPlayerProps) =>
      createElement(View, { ...props, testID: 'video-player' }),
    DateTimePicker: (props: DateTimePickerProps) =>
      createElement(View, { ...props, testID: 'date-time-picker' }),
  };
}
