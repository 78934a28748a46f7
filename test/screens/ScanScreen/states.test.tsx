import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
} from '../../helpers/renderApp';
import { createTooth, queryBoxes, renderScanningApp, showTeeth } from '../../helpers/scanning';

describe('the camera permission', () => {
  function renderWithPermission(status: 'undetermined' | 'denied') {
    const services = createFakeServices();
    services.permissions.statuses.camera = status;
    return renderApp({ services });
  }

  test('is explained before the system prompt', async () => {
    const services = await renderWithPermission('undetermined');

    expect(screen.getByText('Scan the sand for teeth')).toBeOnTheScreen();
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('starts the camera when it is granted', async () => {
    const services = await renderWithPermission('undetermined');

    await pressButton('Continue');

    expect(services.camera.viewProps?.isActive).toBe(true);
  });

  test('offers Open Settings when it is refused', async () => {
    const services = await renderWithPermission('undetermined');
    services.permissions.promptAnswer = 'denied';

    await pressButton('Continue');
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the camera on return from granting it in Settings', async () => {
    const services = await renderWithPermission('denied');

    await setForeground(services, false);
    services.permissions.statuses.camera = 'granted';
    await setForeground(services, true);

    expect(services.camera.viewProps?.isActive).toBe(true);
  });
});

describe('the camera', () => {
  test('is reported when the phone has none', async () => {
    const services = createFakeServices();
    services.camera.initialState = { status: 'missing' };

    await renderApp({ services });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('scans again on Retry after an error', async () => {
    const services = await renderScanningApp();
    const error = new Error('Camera disconnected');
    await act(async () => services.camera.viewProps!.onStateChange({ status: 'failed', error }));

    await pressButton('Retry');
    await showTeeth(services, [createTooth()]);

    expect(queryBoxes()).toHaveLength(1);
  });

  test('starts again on return to the app after an error', async () => {
    const services = await renderApp();
    const error = new Error('Camera in use');
    await act(async () => services.camera.viewProps!.onStateChange({ status: 'failed', error }));

    await setForeground(services, false);
    await setForeground(services, true);

    expect(services.camera.viewProps?.isActive).toBe(true);
  });

  test('lights the torch when its button is pressed', async () => {
    const services = await renderApp();

    await pressControl('switch', 'Torch');

    expect(services.camera.viewProps?.isTorchOn).toBe(true);
  });

  test('has no torch button without a torch', async () => {
    const services = createFakeServices();
    services.camera.hasTorch = false;

    await renderApp({ services });

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });

  test('focuses where the picture is tapped', async () => {
    const services = await renderApp();

    fireEvent(
      screen.getByTestId('focus-surface', { includeHiddenElements: true }),
      'responderGrant',
      {
        nativeEvent: { locationX: 120, locationY: 300 },
      },
    );

    expect(services.camera.focusAt).toHaveBeenCalledWith({ x: 120, y: 300 });
  });
});

describe('the model', () => {
  function renderWithFailedLoad() {
    const services = createFakeServices();
    services.loadDetector.mockRejectedValueOnce('Protobuf parsing failed');
    return renderApp({ services });
  }

  test('shows a hint while it loads', async () => {
    const services = createFakeServices();
    services.loadDetector.mockReturnValue(new Promise(() => {}));

    await renderApp({ services });

    expect(screen.getByText('Getting the scanner ready…')).toBeOnTheScreen();
  });

  test('starts a new load on Retry after a failed one', async () => {
    const services = await renderWithFailedLoad();

    await pressButton('Retry');

    expect(services.loadDetector).toHaveBeenCalledTimes(2);
    expect(screen.getByText(/Hold within 30 cm/)).toBeOnTheScreen();
  });

  test('is not needed for a photo', async () => {
    await renderWithFailedLoad();

    expect(screen.getByRole('button', { name: 'Capture Photo' })).toBeEnabled();
  });

  test('is released, and offers Retry, when inference keeps failing', async () => {
    const services = await renderScanningApp();
    services.detectorSession.run.mockRejectedValue(new Error('Out of memory'));

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(services.detectorSession.release).toHaveBeenCalledTimes(1);
  });
});

test('the help sheet has a safety note', async () => {
  await renderApp();

  await pressButton('How to find teeth');

  expect(screen.getByText(/watch the rising tide/)).toBeOnTheScreen();
});
