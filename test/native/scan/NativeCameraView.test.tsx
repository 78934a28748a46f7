import { act } from '@testing-library/react-native';
import { library, renderCameraView, startCamera, WIDE_DEVICE } from './visionCameraMocks';

const TRIPLE_DEVICE = {
  ...WIDE_DEVICE,
  physicalDevices: [{ type: 'ultra-wide-angle' }, { type: 'wide-angle' }, { type: 'telephoto' }],
  zoomLensSwitchFactors: [2, 6],
};

describe('the session', () => {
  test('allows haptics and other audio while the microphone is in use', async () => {
    await startCamera();

    expect(library.props).toMatchObject({
      allowHapticsAndSystemSoundsPlayback: true,
      allowBackgroundAudioPlayback: true,
    });
  });

  test('orients its outputs by the interface, so a flat phone rotates nothing', async () => {
    await startCamera();

    expect(library.props.orientationSource).toBe('interface');
  });

  test('stops when the view is inactive', async () => {
    await renderCameraView({ isActive: false });

    expect(library.props.isActive).toBe(false);
  });

  test.each([
    { isActive: false, expectedStates: [[{ status: 'starting' }]] },
    { isActive: true, expectedStates: [] },
  ])('reports a stop only while inactive (isActive $isActive)', async testCase => {
    const onStateChange = await renderCameraView({ isActive: testCase.isActive });

    library.props.onStopped();

    expect(onStateChange.mock.calls).toEqual(testCase.expectedStates);
  });

  test('reports an interruption and its end', async () => {
    const onStateChange = await renderCameraView();

    library.props.onInterruptionStarted('video-device-in-use-by-another-client');
    library.props.onInterruptionEnded();

    expect(onStateChange.mock.calls).toMatchObject([
      [{ status: 'interrupted' }],
      [{ status: 'ready' }],
    ]);
  });

  test('reports an error', async () => {
    const onStateChange = await renderCameraView();
    const error = new Error('Camera disconnected');

    library.props.onError(error);

    expect(onStateChange).toHaveBeenCalledWith({ status: 'failed', error });
  });
});

describe('the device', () => {
  test("is the multi-lens one, at the main lens's zoom, when the phone offers it", async () => {
    library.devices = [WIDE_DEVICE, TRIPLE_DEVICE];

    await startCamera();

    expect(library.props).toMatchObject({ device: TRIPLE_DEVICE, zoom: 2 });
  });

  test('is the default one, with no zoom request, when there are no switch factors', async () => {
    library.devices = [WIDE_DEVICE, { ...TRIPLE_DEVICE, zoomLensSwitchFactors: [] }];

    await startCamera();

    expect(library.props).toMatchObject({ device: WIDE_DEVICE, zoom: undefined });
  });

  test('is reported as missing when the phone has none', async () => {
    library.devices = [];

    expect(await renderCameraView()).toHaveBeenCalledWith({ status: 'missing' });
  });
});

describe('the torch', () => {
  test('is lit again after the session is reconfigured', async () => {
    await startCamera({ isTorchOn: true });
    library.setTorchMode.mockClear();

    act(() => library.props.onConfigured());

    expect(library.setTorchMode).toHaveBeenCalledWith('on');
  });

  test('does not fail the camera when its request is cancelled', async () => {
    library.setTorchMode.mockRejectedValue(new Error('Camera is not active.'));

    expect(await renderCameraView()).not.toHaveBeenCalled();
  });
});

test('a tap focuses at its point', async () => {
  const camera = await startCamera();

  camera.focusAt({ x: 10, y: 20 });

  expect(library.focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
});
