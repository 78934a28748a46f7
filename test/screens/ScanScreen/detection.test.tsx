import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  advanceTime,
  finishTransitions,
  openTab,
  pressControl,
  setForeground,
} from '../../helpers/renderApp';
import { createTooth, queryBoxes, renderScanningApp, showTeeth } from '../../helpers/scanning';

async function resizeView(width: number, height: number) {
  fireEvent(screen.getByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
  await advanceTime(0);
}

describe('a tooth in range', () => {
  test('gets a box with its confidence', async () => {
    await showTeeth(await renderScanningApp(), [createTooth({ confidence: 0.94 })]);

    expect(queryBoxes()).toHaveLength(1);
    expect(screen.getByText('94%')).toBeOnTheScreen();
  });

  test('is never shown as certain', async () => {
    await showTeeth(await renderScanningApp(), [createTooth({ confidence: 1 })]);

    expect(screen.getByText('99%')).toBeOnTheScreen();
  });

  test('is counted in the hint', async () => {
    await showTeeth(await renderScanningApp(), [createTooth({ y: 0.2 }), createTooth({ y: 0.7 })]);

    expect(screen.getByText('2 possible teeth')).toBeOnTheScreen();
  });

  test('vibrates and chimes once while it stays in view', async () => {
    const services = await renderScanningApp();

    await showTeeth(services, [createTooth()]);
    await advanceTime(5000);

    expect(services.alerts.vibrate).toHaveBeenCalledTimes(1);
    expect(services.alerts.playChime).toHaveBeenCalledTimes(1);
  });

  test('is announced to screen readers with its position', async () => {
    await showTeeth(await renderScanningApp(), [createTooth({ x: 0.2, y: 0.2, confidence: 0.81 })]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Possible tooth, top left, 81%',
    );
  });

  test('gets no box below the sensitivity setting', async () => {
    const services = await renderScanningApp({ settings: { sensitivity: 0.8 } });

    await showTeeth(services, [createTooth({ confidence: 0.75 })]);

    expect(queryBoxes()).toHaveLength(0);
  });

  // The frame is 450 x 800 in the tall view and 360 x 640 in the short one.
  test.each([
    { crop: 'sides', view: [360, 800], expectedCentre: [0.25 * 450 - 45, 0.7 * 800] },
    { crop: 'top and bottom', view: [360, 500], expectedCentre: [0.25 * 360, 0.7 * 640 - 70] },
  ])('is at the centre of its box when the view crops the $crop', async testCase => {
    const services = await renderScanningApp();
    await resizeView(testCase.view[0], testCase.view[1]);

    await showTeeth(services, [createTooth({ x: 0.25, y: 0.7 })]);

    const { left, top, width, height } = StyleSheet.flatten(queryBoxes()[0].props.style);
    expect(left + width / 2).toBeCloseTo(testCase.expectedCentre[0]);
    expect(top + height / 2).toBeCloseTo(testCase.expectedCentre[1]);
  });

  test('does not alert from a part of the frame that the view crops away', async () => {
    const services = await renderScanningApp();
    await resizeView(360, 440);

    await showTeeth(services, [createTooth({ y: 0.1 })]);

    expect(services.alerts.vibrate).not.toHaveBeenCalled();
  });
});

describe('the alert settings', () => {
  test('Mute silences the chime and leaves the vibration', async () => {
    const services = await renderScanningApp();
    await pressControl('switch', 'Mute');

    await showTeeth(services, [createTooth()]);

    expect(services.alerts.playChime).not.toHaveBeenCalled();
    expect(services.alerts.vibrate).toHaveBeenCalledTimes(1);
  });

  test('unmuting does not alert again for a tooth in view', async () => {
    const services = await renderScanningApp({ settings: { mute: true } });
    await showTeeth(services, [createTooth()]);
    await advanceTime(2000);

    await pressControl('switch', 'Mute');
    await advanceTime(2000);

    expect(services.alerts.vibrate).toHaveBeenCalledTimes(1);
  });

  test('with sound off there is no chime', async () => {
    const services = await renderScanningApp({ settings: { soundOn: false } });

    await showTeeth(services, [createTooth()]);

    expect(services.alerts.playChime).not.toHaveBeenCalled();
  });

  test('with sound off, Mute points to Settings', async () => {
    await renderScanningApp({ settings: { soundOn: false } });

    await pressControl('switch', 'Mute');

    expect(screen.getByText('Sound is off. Turn it on in Settings.')).toBeOnTheScreen();
  });

  test('with vibration off there is only a chime', async () => {
    const services = await renderScanningApp({ settings: { vibrationOn: false } });

    await showTeeth(services, [createTooth()]);

    expect(services.alerts.vibrate).not.toHaveBeenCalled();
    expect(services.alerts.playChime).toHaveBeenCalledTimes(1);
  });
});

type Services = Awaited<ReturnType<typeof renderScanningApp>>;

describe.each([
  {
    absence: 'on another tab',
    leaveScan: () => openTab('Settings'),
    returnToScan: () => openTab('Scan'),
  },
  {
    absence: 'in the background',
    leaveScan: (services: Services) => setForeground(services, false),
    returnToScan: (services: Services) => setForeground(services, true),
  },
])('$absence', ({ leaveScan, returnToScan }) => {
  test('the camera and the torch are off', async () => {
    const services = await renderScanningApp();
    await pressControl('switch', 'Torch');

    await leaveScan(services);

    expect(services.camera.viewProps).toMatchObject({ isActive: false, isTorchOn: false });
  });

  test('no inference runs', async () => {
    const services = await renderScanningApp();
    await leaveScan(services);
    services.detectorSession.run.mockClear();

    await showTeeth(services, [createTooth()]);

    expect(services.detectorSession.run).not.toHaveBeenCalled();
  });

  test('the screen may sleep', async () => {
    const services = await renderScanningApp();

    await leaveScan(services);

    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('the torch button is off on return', async () => {
    const services = await renderScanningApp();
    await pressControl('switch', 'Torch');

    await leaveScan(services);
    await returnToScan(services);

    expect(screen.getByRole('switch', { name: 'Torch' })).not.toBeChecked();
  });

  test('old boxes are gone on return', async () => {
    const services = await renderScanningApp();
    await showTeeth(services, [createTooth()]);

    await leaveScan(services);
    await returnToScan(services);

    expect(queryBoxes()).toHaveLength(0);
  });

  test('new frames give detections on return', async () => {
    const services = await renderScanningApp();
    await leaveScan(services);
    await returnToScan(services);

    await showTeeth(services, [createTooth()]);

    expect(queryBoxes()).toHaveLength(1);
  });

  test('the chime is set to mix with other audio again on return', async () => {
    const services = await renderScanningApp();

    await leaveScan(services);
    await returnToScan(services);

    expect(services.alerts.prepareChime).toHaveBeenCalledTimes(2);
  });
});

test('an interrupted camera leaves no frozen box', async () => {
  const services = await renderScanningApp();
  await showTeeth(services, [createTooth()]);

  await act(async () => services.camera.viewProps!.onStateChange({ status: 'interrupted' }));

  expect(queryBoxes()).toHaveLength(0);
  expect(screen.getByText(/paused the camera/)).toBeOnTheScreen();
});

test('a moving tooth re-renders only the overlay', async () => {
  const services = await renderScanningApp();
  await showTeeth(services, [createTooth({ x: 0.5 })]);
  await finishTransitions();
  // A host element keeps its props object until its component renders again.
  const getAllProps = () => screen.root.findAll(() => true).map(element => element.props);
  const propsBefore = new Set(getAllProps());

  await showTeeth(services, [createTooth({ x: 0.55 })]);

  const overlayElements = screen.getByTestId('detection-overlay').findAll(() => true);
  const changedProps = getAllProps().filter(props => !propsBefore.has(props));
  expect(changedProps).toContain(queryBoxes()[0].props);
  // The overlay's own View is a component and a host element, and only the latter is listed.
  expect(changedProps.length).toBeLessThanOrEqual(overlayElements.length + 1);
});
