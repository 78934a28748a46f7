import type { PreviewPhone } from '../../preview/PreviewPhone';
import type { Scenario } from '../Scenario';

const TOAST_DURATION_MS = 3000;

const cameraPermission = 'granted';

const waitForTooth = (phone: PreviewPhone) => phone.waitForText(/\d possible t/);

const toggleSwitch = (phone: PreviewPhone, name: string) =>
  phone.page.getByRole('switch', { name }).click();

export const scenarios: Scenario[] = [
  {
    name: 'basic',
    async run(phone, captureState) {
      await phone.waitForText('Scan the sand for teeth');
      await captureState('explanation');
      await phone.pressButton('Continue');
      await waitForTooth(phone);
      await captureState('tooth');
      await phone.setControl('distance', '60 cm');
      await phone.waitForText('Small teeth need a closer look');
      await toggleSwitch(phone, 'Torch');
      await toggleSwitch(phone, 'Mute');
      await phone.page.mouse.click(160, 260);
      await captureState('torch-mute-focus');
      await phone.pressButton('How to find teeth');
      await captureState('help');
      await phone.pressButton('Close');
      await phone.setControl('distance', '20 cm');
      await phone.pressButton('Record Video');
      await captureState('microphone');
      await phone.pressButton('Continue');
      await phone.waitForText('0:02 / 1:00');
      await captureState('recording');
    },
  },
  {
    name: 'premium',
    controls: { cameraPermission, subscription: 'active', distance: '60 cm' },
    async run(phone, captureState) {
      await waitForTooth(phone);
      await captureState('60cm');
      await phone.setControl('distance', '1.1 m');
      await phone.page.waitForTimeout(3000);
      await captureState('110cm');
    },
  },
  {
    name: 'ad-unlock',
    controls: { cameraPermission, distance: '60 cm', ad: 'completed' },
    async run(phone, captureState) {
      await phone.pressButton('Go wide');
      await phone.pressButton(/^Watch ad/);
      await waitForTooth(phone);
      await phone.page.waitForTimeout(TOAST_DURATION_MS);
      await captureState('countdown');
      await phone.runAction('skipTenMinutes');
      await phone.waitForText('Premium has ended');
      await captureState('ended');
    },
  },
  {
    name: 'model',
    controls: { cameraPermission, model: 'failing' },
    locale: 'en-US',
    async run(phone, captureState) {
      await phone.waitForText('Tooth detector unavailable');
      await phone.page.getByRole('switch', { name: 'Torch' }).waitFor();
      await captureState('failed');
      await phone.setControl('model', 'slow');
      await phone.pressButton('Retry');
      await captureState('loading');
    },
  },
  {
    name: 'camera',
    controls: { cameraPermission: 'denied' },
    async run(phone, captureState) {
      await phone.waitForText('Camera access is off');
      await captureState('denied');
      await phone.setControl('camera', 'captures fail');
      await phone.pressButton('Open Settings');
      await waitForTooth(phone);
      await phone.pressButton('Capture Photo');
      await captureState('capture-failed');
      await phone.getText("Couldn't take the photo").waitFor({ state: 'hidden' });
      await phone.setControl('camera', 'interrupted');
      await captureState('interrupted');
      await phone.setControl('camera', 'failing');
      await captureState('failed');
      await phone.setControl('camera', 'missing');
      await phone.pressButton('Retry');
      await captureState('missing');
    },
  },
];
