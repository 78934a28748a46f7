import { openPhone } from './openPhone';

async function openTideDetail() {
  const phone = await openPhone({ controls: { now: '2027-01-10T09:41:00-05:00' } });
  await Promise.all([phone.page.waitForEvent('load'), phone.runAction('loadSampleFavourite')]);
  await phone.openTab('Tides');
  await phone.pressButton(/^Next hunting window/);
  return phone;
}

test('scrolling the curve by a page selects the next day', async () => {
  const { page } = await openTideDetail();

  await page.getByRole('img', { name: /^Tide curve for Sunday/ }).hover();
  await page.mouse.wheel(page.viewportSize()!.width, 0);

  expect(await page.getByRole('tab', { name: /^Monday/, selected: true }).innerText()).toMatch(
    '11',
  );
});

test('selecting a day scrolls its curve into view', async () => {
  const { page } = await openTideDetail();

  await page.getByRole('tab', { name: /^Thursday/ }).click();

  const box = await page.getByRole('img', { name: /^Tide curve for Thursday/ }).boundingBox();
  expect(box?.x).toBe(0);
});
