import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  advanceTime,
  finishTransitions,
  openTab,
  pressButton,
  renderApp,
  setForeground,
} from '../../helpers/renderApp';
import { createTooth, renderScanningApp, showTeeth } from '../../helpers/scanning';

/** Returns the parameters that Save Find was opened with, or undefined while it is not open. */
function getSaveFindParameters() {
  const [element] = screen.root.findAll(({ props }) => props.route?.name === 'SaveFind');
  return element?.props.route.params;
}

describe('a photo', () => {
  test('opens Save Find with the best confidence in view', async () => {
    await showTeeth(await renderScanningApp(), [
      createTooth({ y: 0.2, confidence: 0.7 }),
      createTooth({ y: 0.7, confidence: 0.9 }),
    ]);

    await pressButton('Capture Photo');

    expect(getSaveFindParameters()).toMatchObject({
      media: [{ type: 'photo' }],
      detectionConfidence: expect.closeTo(0.9),
    });
  });

  test('has no confidence when no tooth is in view', async () => {
    await renderApp();

    await pressButton('Capture Photo');

    expect(getSaveFindParameters().detectionConfidence).toBeNull();
  });

  test('is taken once on a double tap', async () => {
    const services = await renderApp();
    const shutter = screen.getByRole('button', { name: 'Capture Photo' });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await finishTransitions();

    expect(services.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  test('that fails shows a message and can be taken again', async () => {
    const services = await renderApp();
    services.camera.capturePhoto.mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Capture Photo');

    expect(screen.getByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Capture Photo' })).toBeEnabled();
  });
});

describe('a recording', () => {
  test('shows a timer', async () => {
    await renderApp();
    await pressButton('Record Video');

    await advanceTime(12_000);

    expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
  });

  test('opens Save Find when it is stopped', async () => {
    await renderApp();
    await pressButton('Record Video');
    await advanceTime(5000);

    await pressButton('Stop Recording');

    expect(getSaveFindParameters().media).toMatchObject([{ type: 'video', durationSec: 5 }]);
  });

  test('opens Save Find when the camera ends it at 60 s', async () => {
    await renderApp();
    await pressButton('Record Video');

    await advanceTime(60_000);

    expect(getSaveFindParameters().media).toMatchObject([{ durationSec: 60 }]);
  });

  test('does not stop a new tooth from vibrating', async () => {
    const services = await renderScanningApp();
    await pressButton('Record Video');

    await showTeeth(services, [createTooth()]);

    expect(services.alerts.vibrate).toHaveBeenCalledTimes(1);
  });

  test('keeps its clip when the app goes to the background', async () => {
    const services = await renderApp();
    await pressButton('Record Video');
    await advanceTime(4000);

    await setForeground(services, false);
    await setForeground(services, true);

    expect(getSaveFindParameters().media).toMatchObject([{ durationSec: 4 }]);
  });

  test('keeps its clip when the user opens another tab', async () => {
    await renderApp();
    await pressButton('Record Video');
    await advanceTime(4000);

    await openTab('Settings');

    expect(getSaveFindParameters().media).toMatchObject([{ durationSec: 4 }]);
  });

  test('that is lost says so, and Record works again', async () => {
    const services = await renderApp();
    await pressButton('Record Video');

    services.camera.failRecording();
    await advanceTime(0);
    await pressButton('Record Video');

    expect(screen.getByText(/Couldn't save the video/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop Recording' })).toBeOnTheScreen();
  });
});

describe('the microphone', () => {
  async function pressRecordForFirstTime() {
    const services = createFakeServices();
    services.permissions.statuses.microphone = 'undetermined';
    await renderApp({ services });
    await pressButton('Record Video');
    return services;
  }

  test('is explained before the system prompt', async () => {
    const services = await pressRecordForFirstTime();

    expect(screen.getByText('Add sound to your videos?')).toBeOnTheScreen();
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('gives the video sound when it is allowed', async () => {
    const services = await pressRecordForFirstTime();

    await pressButton('Continue');

    expect(services.camera.startRecording).toHaveBeenCalledWith({ hasAudio: true });
  });

  test('leaves the video silent when it is refused', async () => {
    const services = await pressRecordForFirstTime();
    services.permissions.promptAnswer = 'denied';

    await pressButton('Continue');

    expect(services.camera.startRecording).toHaveBeenCalledWith({ hasAudio: false });
  });

  test('is not explained again after "Not now"', async () => {
    const services = await pressRecordForFirstTime();
    await pressButton('Not now');
    services.camera.failRecording();
    await advanceTime(0);

    await pressButton('Record Video');

    expect(services.camera.startRecording).toHaveBeenCalledTimes(2);
  });
});
