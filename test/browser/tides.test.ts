import { openPhone } from './openPhone';

async function openTides() {
  const phone = await openPhone({ controls: { now: '2027-01-10T09:41:00-05:00' } });
  await Promise.all([phone.page.waitForEvent('load'), phone.runAction('loadSampleFavourite')]);
  await phone.openTab('Tides');
  return phone;
}

async function openTideDetail() {
  const phone = await openTides();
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

test("a double tap on a menu's Delete does not confirm the deletion", async () => {
  const phone = await openTides();
  await phone.pressButton(/^Options for/);

  await phone.page.getByRole('button', { name: 'Delete', exact: true }).dblclick();

  expect(await phone.getText('Delete this favourite?').isVisible()).toBe(true);
});
