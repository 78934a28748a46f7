import { loadNodeDetectorSession, readInputFrame } from '../../scripts/detection';
import type { DetectorSession, InputFrame } from '../../src/services/detection';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, renderApp } from '../helpers/renderApp';
import { queryBoxes, SETTLE_MS } from '../helpers/scanning';
import type { StoredSlices } from '../helpers/storedSlices';

async function readScene(name: string) {
  const path = `test/fixtures/scenes/${name}.jpg`;
  const frames = {
    basic: await readInputFrame(path, 'basic'),
    premium: await readInputFrame(path, 'premium'),
  };
  return (mode: keyof typeof frames): InputFrame => frames[mode];
}

let scenes: Record<'20 cm' | '60 cm', Awaited<ReturnType<typeof readScene>>>;
let session: DetectorSession;

// Before the fake timers start.
beforeAll(async () => {
  scenes = { '20 cm': await readScene('tooth-20cm'), '60 cm': await readScene('tooth-60cm') };
  session = await loadNodeDetectorSession();
});

/** Points the camera at a rendered tooth, with the shipped model as the detector. */
async function scanTooth(distance: keyof typeof scenes, stored: StoredSlices = {}) {
  const services = createFakeServices();
  const run = jest.fn(session.run);
  services.loadDetector.mockResolvedValue({ run, release: async () => {} });
  services.camera.showScene(scenes[distance]);
  await renderApp({ services, stored });
  await advanceTime(SETTLE_MS);
  return { alerts: services.alerts, inferenceCount: run.mock.calls.length };
}

test('acceptance 2: a tooth at 20 cm gives a free user a box, a vibration and a chime', async () => {
  const { alerts } = await scanTooth('20 cm');

  expect(queryBoxes()).toHaveLength(1);
  expect(alerts.vibrate).toHaveBeenCalledTimes(1);
  expect(alerts.playChime).toHaveBeenCalledTimes(1);
});

test('acceptance 2: a tooth at 60 cm gives a free user no alert', async () => {
  const { alerts, inferenceCount } = await scanTooth('60 cm');

  expect(inferenceCount).toBeGreaterThanOrEqual(5);
  expect(queryBoxes()).toHaveLength(0);
  expect(alerts.vibrate).not.toHaveBeenCalled();
  expect(alerts.playChime).not.toHaveBeenCalled();
});

test('acceptance 2: the same tooth at 60 cm gives a subscriber a box', async () => {
  await scanTooth('60 cm', { entitlement: { subscriptionActive: true } });

  expect(queryBoxes()).toHaveLength(1);
});
