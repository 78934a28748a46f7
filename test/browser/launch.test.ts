import { openPhone } from './openPhone';

test('the welcome does not return after a reload', async () => {
  const phone = await openPhone();
  await phone.openTab('Settings');

  await phone.page.reload();
  await phone.openTab('Settings');

  expect(await phone.getText('Start hunting').count()).toBe(0);
});
