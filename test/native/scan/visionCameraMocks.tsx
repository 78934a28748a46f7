/** Mocks of VisionCamera and its add-ons, and a function that mounts the adapter on them. */
import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import type {
  CameraViewProps as LibraryProps,
  UseFrameOutputProps,
} from 'react-native-vision-camera';
import type { ResizerOptions } from 'react-native-vision-camera-resizer';
import { NativeCameraView } from '../../../src/native/scan/NativeCameraView';
import type { Camera, CameraViewProps } from '../../../src/services/scan/Camera';

export const WIDE_DEVICE = {
  position: 'back',
  hasTorch: true,
  physicalDevices: [] as { type: string }[],
  zoomLensSwitchFactors: [] as number[],
};

function createLibrary() {
  const recorder = {
    startRecording: jest.fn(
      async (_onFinished: (path: string) => void, _onError: (error: Error) => void) => {},
    ),
    stopRecording: jest.fn(async () => {}),
  };
  const photo = {
    width: 3840,
    height: 2160,
    saveToTemporaryFileAsync: async () => '/tmp/photo.jpg',
    dispose: jest.fn(),
  };
  const videoOutput = {
    currentResolution: { width: 1280, height: 720 },
    createRecorder: jest.fn(async () => recorder),
  };
  return {
    /** The first is the default device. */
    devices: [WIDE_DEVICE],
    props: {} as Required<LibraryProps>,
    frameOptions: {} as Required<UseFrameOutputProps>,
    frameOutput: {},
    photo,
    photoOutput: { capturePhoto: async () => photo },
    recorder,
    videoOutput,
    createVideoOutput: jest.fn(() => videoOutput),
    setTorchMode: jest.fn(async () => {}),
    focusTo: jest.fn(async () => {}),
    resizerError: undefined as Error | undefined,
    checkResize: jest.fn(),
    disposeResizedFrame: jest.fn(),
  };
}

const mockLibrary = createLibrary();
export const library = mockLibrary;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(library, createLibrary());
});

function MockCamera(props: Required<LibraryProps>) {
  const { focusTo, setTorchMode } = library;
  library.props = props;
  useImperativeHandle(props.ref as never, () => ({ focusTo, controller: { setTorchMode } }));
  return null;
}

jest.mock('react-native-vision-camera', () => ({
  Camera: MockCamera,
  CommonResolutions: {},
  VisionCamera: {
    get createVideoOutput() {
      return mockLibrary.createVideoOutput;
    },
  },
  getAllCameraDevices: () => mockLibrary.devices,
  getDefaultCameraDevice: async () => mockLibrary.devices[0],
  usePhotoOutput: () => mockLibrary.photoOutput,
  useFrameOutput(options: Required<UseFrameOutputProps>) {
    mockLibrary.frameOptions = options;
    return mockLibrary.frameOutput;
  },
}));

jest.mock('react-native-vision-camera-resizer', () => ({
  useResizer({ width, height }: ResizerOptions) {
    const resize = () => {
      mockLibrary.checkResize();
      const getPixelBuffer = () => new ArrayBuffer(width * height * 3);
      return { width, height, getPixelBuffer, dispose: mockLibrary.disposeResizedFrame };
    };
    return mockLibrary.resizerError ? { error: mockLibrary.resizerError } : { resizer: { resize } };
  },
}));

jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value: boolean) => ({
    getBlocking: () => value,
    setBlocking: (nextValue: boolean) => (value = nextValue),
  }),
  scheduleOnRN: (callback: (argument: unknown) => void, argument: unknown) => callback(argument),
}));

export async function renderCameraView(props: Partial<CameraViewProps> = {}) {
  const onStateChange = jest.fn();
  render(
    <NativeCameraView
      isActive
      isTorchOn={false}
      mode="basic"
      onStateChange={onStateChange}
      {...props}
    />,
  );
  await act(async () => {});
  return onStateChange;
}

export async function startCamera(props: Partial<CameraViewProps> = {}): Promise<Camera> {
  const onStateChange = await renderCameraView(props);
  act(() => library.props.onConfigured());
  library.props.onStarted();
  return onStateChange.mock.lastCall[0].camera;
}
