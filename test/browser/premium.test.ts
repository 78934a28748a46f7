import { openPhone } from './openPhone';

test('an ad unlock finds a tooth at 60 cm until Basic returns', async () => {
  const phone = await openPhone({ controls: { cameraPermission: 'granted', distance: '60 cm' } });
  const box = phone.page.getByTestId('detection-box').first();
  await phone.waitForText('Basic 30 cm');

  await phone.pressButton('Go wide');
  expect(await phone.getEvents()).not.toContain('Vibration');
  await phone.pressButton(/^Watch ad for 10 min/);
  await phone.waitForText('Premium 1.2 m');
  await box.waitFor();
  expect(await phone.getEvents()).toContain('Vibration');

  await phone.runAction('skipTenMinutes');
  await phone.waitForText('Premium has ended');
  await phone.waitForText('Basic 30 cm');
  expect(await box.count()).toBe(0);
});
