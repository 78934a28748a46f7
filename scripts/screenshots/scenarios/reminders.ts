import type { PreviewPhone } from '../../preview/PreviewPhone';
import type { Scenario } from '../Scenario';

async function openTideDetail(phone: PreviewPhone, label: RegExp): Promise<void> {
  const relaunch = phone.page.waitForEvent('load');
  await phone.runAction('loadSampleFavourites');
  await relaunch;
  await phone.openTab('Tides');
  await phone.pressButton(label);
}

const pressBell = (phone: PreviewPhone) =>
  phone.page.getByRole('switch', { name: 'Reminders' }).click();

export const scenarios: Scenario[] = [
  {
    name: 'reminders',
    async run(phone, captureState) {
      await openTideDetail(phone, /^Folly pier/);
      await pressBell(phone);
      await captureState('explanation');
      await phone.pressButton('Continue');
      await phone.waitForText('Reminders on');
      await captureState('switched-on');
      await phone.getText('Reminders on').waitFor({ state: 'hidden' });
      await captureState('on');
      await phone.runAction('showNextReminder');
      await captureState('notification');
    },
  },
  {
    name: 'reminders',
    controls: { notificationsPermission: 'denied' },
    async run(phone, captureState) {
      await openTideDetail(phone, /^Folly pier/);
      await pressBell(phone);
      await captureState('denied');
      await phone.pressButton('Not now');
      await phone.pressButton('Back');
      await phone.pressButton(/^Caspersen/);
      await pressBell(phone);
      await captureState('read-only');
    },
  },
];
