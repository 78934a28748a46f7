import type { PreviewPhone } from '../../scripts/preview/PreviewPhone';
import { openPhone } from './openPhone';

/** Several times what the detector needs to confirm a tooth at 20 cm. */
const SCAN_DURATION_MS = 5000;

async function getAlerts(phone: PreviewPhone) {
  return (await phone.getEvents()).filter(event => event === 'Vibration' || event === 'Chime');
}

test('acceptance 2: a free user gets an alert at 20 cm and none at 60 cm', async () => {
  const phone = await openPhone({ controls: { cameraPermission: 'granted', distance: '20 cm' } });
  const boxes = phone.page.getByTestId('detection-box');
  await boxes.first().waitFor();
  expect((await getAlerts(phone)).slice(0, 2)).toEqual(['Vibration', 'Chime']);

  await phone.setControl('distance', '60 cm');
  await boxes.first().waitFor({ state: 'detached' });
  const earlierAlerts = await getAlerts(phone);
  await phone.page.waitForTimeout(SCAN_DURATION_MS);

  expect(await boxes.count()).toBe(0);
  expect(await getAlerts(phone)).toEqual(earlierAlerts);
});

test("the developer's own photo goes through the model", async () => {
  const phone = await openPhone({ controls: { cameraPermission: 'granted', distance: '1.1 m' } });
  await phone.waitForText('Hold within 30 cm');

  const chooser = phone.page.waitForEvent('filechooser');
  await phone.runAction('chooseFile');
  await (await chooser).setFiles('test/fixtures/scenes/tooth-20cm.jpg');
  await phone.waitForText('1 possible tooth');

  expect(await getAlerts(phone)).toEqual(['Vibration', 'Chime']);
});

test('a file that is no picture returns the camera to the beach', async () => {
  const phone = await openPhone({ controls: { cameraPermission: 'granted' } });
  const boxes = phone.page.getByTestId('detection-box');
  await boxes.first().waitFor();

  const chooser = phone.page.waitForEvent('filechooser');
  await phone.runAction('chooseFile');
  await (await chooser).setFiles('package.json');
  await phone.page.waitForFunction(() => /Could not open/.test(window.preview.getEvents().join()));
  await boxes.first().waitFor();

  expect(await phone.getText('The camera stopped').count()).toBe(0);
});

test('a tap on the picture passes between the controls and focuses the camera', async () => {
  const phone = await openPhone({ controls: { cameraPermission: 'granted' } });
  await phone.page.getByRole('switch', { name: 'Torch' }).waitFor();

  await phone.page.mouse.click(195, 400);

  expect(await phone.getEvents()).toContainEqual(expect.stringMatching(/^Focused at \d+, 400$/));
});
