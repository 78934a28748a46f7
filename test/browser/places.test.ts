import type { PreviewPhone } from '../../scripts/preview/PreviewPhone';
import { openPhone } from './openPhone';

async function chooseHarborDrive(phone: PreviewPhone) {
  await phone.openTab('Tides');
  await phone.pressButton('Add Favourite');
  await phone.fillField('Beach, town or address', '4100 harbor dr venice fl 34285');
  await phone.pressButton('4100 Harbor Dr, Venice, FL 34285');
}

test('a searched address stays on its card after the pin is dragged', async () => {
  const phone = await openPhone();
  await chooseHarborDrive(phone);
  const pin = phone.page.getByRole('button', { name: 'Your spot' });

  await pin.dragTo(phone.page.getByTestId('map'), { targetPosition: { x: 150, y: 200 } });
  await phone.pressButton('Save favourite');

  await phone.waitForText('Last updated');
  expect(await phone.getText('4100 Harbor Dr, Venice, FL 34285').count()).toBe(1);
});

test("pressing a reminder's notification opens Tide Detail", async () => {
  const phone = await openPhone({ controls: { notificationsPermission: 'granted' } });
  const bell = phone.page.getByRole('switch', { name: 'Reminders' });
  await chooseHarborDrive(phone);
  await phone.pressButton('Save favourite');
  await phone.pressButton(/^Venice, 4100 Harbor Dr/);
  await bell.click();
  await phone.pressButton('Back');
  await phone.openTab('Settings');

  await phone.runAction('showNextReminder');
  await phone.pressButton(/^Toothline · now Venice Hunting window/);

  expect(await bell.isChecked()).toBe(true);
});
