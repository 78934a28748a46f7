import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'launch',
    controls: { storage: 'slow' },
    shouldKeepWelcome: true,
    async run(phone, captureState) {
      await phone.waitForText('Shark teeth scanner');
      await captureState('splash');
    },
  },
  {
    name: 'launch',
    controls: { storage: 'unreadable' },
    shouldKeepWelcome: true,
    async run(phone, captureState) {
      await phone.waitForText("Couldn't open your data");
      await captureState('storage-error');
      await phone.setControl('storage', 'working');
      await phone.pressButton('Retry');
      await phone.waitForText('Start hunting');
      await captureState('welcome');
      await phone.pressButton('Start hunting');
      await phone.openTab('Settings');
      await phone.setControl('storage', 'full');
      await phone.page.getByRole('switch', { name: 'Sound' }).click();
      await phone.waitForText("Couldn't save your changes");
      await captureState('write-error');
    },
  },
];
