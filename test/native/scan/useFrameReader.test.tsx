import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import type { Camera } from '../../../src/services/scan/Camera';
import { library, startCamera } from './visionCameraMocks';

/** Passes one frame to the worklet, as the camera's thread does. */
function emitFrame(fields: Partial<Frame> = {}) {
  const frame = { width: 720, height: 1280, orientation: 'up', dispose: jest.fn(), ...fields };
  library.frameOptions.onFrame(frame as Frame);
  return frame;
}

function readFrame(camera: Camera, fields?: Partial<Frame>) {
  const inputFrame = camera.readFrame();
  emitFrame(fields);
  return inputFrame;
}

test('of 60 frames, only the requested one is resized', async () => {
  const camera = await startCamera();

  camera.readFrame();
  Array.from({ length: 60 }, () => emitFrame());

  expect(library.checkResize).toHaveBeenCalledTimes(1);
});

test('a dropped frame is disposed of', async () => {
  await startCamera();

  expect(emitFrame().dispose).toHaveBeenCalledTimes(1);
});

test('a resized frame is disposed of', async () => {
  await readFrame(await startCamera());

  expect(library.disposeResizedFrame).toHaveBeenCalledTimes(1);
});

test.each([
  { mode: 'basic', width: 360, height: 640 },
  { mode: 'premium', width: 720, height: 1280 },
] as const)('$mode frames are $width x $height', async ({ mode, width, height }) => {
  const frame = await readFrame(await startCamera({ mode }));

  expect([frame.width, frame.height, frame.pixels.length]).toEqual([
    width,
    height,
    width * height * 3,
  ]);
});

describe('rotation', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    { platform: 'ios', component: 'camera' },
    { platform: 'android', component: 'resizer' },
  ] as const)('is left to the $component on $platform', async ({ platform, component }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await startCamera();

    expect(library.frameOptions.enablePhysicalBufferRotation).toBe(component === 'camera');
  });

  test('lets a sideways frame through to the resizer', async () => {
    const sidewaysFields = { width: 1280, height: 720, orientation: 'left' } as const;

    const frame = await readFrame(await startCamera(), sidewaysFields);

    expect(frame).toMatchObject({ width: 360, height: 640, focalLengthPx: 480 });
  });
});

describe('the focal length', () => {
  test.each([
    { width: 1080, height: 1440, expectedFocalLengthPx: 500 },
    { width: 1080, height: 1920, expectedFocalLengthPx: 375 },
  ])('is scaled from the intrinsics of a $width x $height frame', async testCase => {
    const { expectedFocalLengthPx, ...size } = testCase;

    const frame = await readFrame(await startCamera(), { ...size, cameraIntrinsicMatrix: [1125] });

    expect(frame.focalLengthPx).toBeCloseTo(expectedFocalLengthPx);
  });

  test("is a main lens's when the camera reports no intrinsics", async () => {
    const frame = await readFrame(await startCamera());

    expect(frame.focalLengthPx).toBe(480);
  });
});

describe('a failure', () => {
  test('to resize rejects the read and disposes of the frame', async () => {
    const camera = await startCamera();
    library.checkResize.mockImplementation(() => {
      throw new Error('Unsupported input pixel format');
    });

    const inputFrame = camera.readFrame();
    const frame = emitFrame();

    await expect(inputFrame).rejects.toThrow('Unsupported input pixel format');
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  test('to deliver any frame rejects the read', async () => {
    const inputFrame = (await startCamera()).readFrame();

    jest.advanceTimersByTime(5000);

    await expect(inputFrame).rejects.toThrow('no frame');
  });

  test('to create the resizer rejects the read', async () => {
    library.resizerError = new Error('Vulkan is not supported');

    await expect(readFrame(await startCamera())).rejects.toThrow('Vulkan is not supported');
  });
});
