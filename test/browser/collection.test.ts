import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { runStorageAction } from '../../scripts/preview/runStorageAction';
import { hasGpsTags, writeGpsPhoto } from '../helpers/gpsPhoto';
import { openPhone } from './openPhone';

test('a captured find and its photo survive a reload', async () => {
  const phone = await openPhone({
    controls: { cameraPermission: 'granted', locationPermission: 'granted' },
  });
  await phone.pressButton('Capture Photo');
  await phone.fillField('Size (optional)', '32');
  await phone.pressButton('Save find');
  await phone.waitForText('Find saved');

  await phone.page.reload();
  await phone.openTab('Collection');
  await phone.pressButton(/^32 mm/);

  const photo = phone.page.getByAltText('Photo 1 of this find');
  const photoWidth = await photo.evaluate((image: HTMLImageElement) =>
    image.decode().then(() => image.naturalWidth),
  );
  expect(photoWidth).toBeGreaterThan(0);
});

test('a library photo with GPS tags is shared upright and without them', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'toothline-photo-'));
  const photoPath = join(directory, 'tooth.jpg');
  await writeGpsPhoto(photoPath);
  expect(await hasGpsTags(readFileSync(photoPath))).toBe(true);
  const phone = await openPhone({ controls: { mediaPicker: 'my files' } });
  await phone.openTab('Collection');
  await phone.pressButton('Add from photos');
  await phone.pressButton('Add photo');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from library');
  await (await chooser).setFiles(photoPath);
  await phone.pressButton('Save find');
  await phone.pressButton(/^Not measured/);

  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share');

  const sharedBytes = readFileSync(await (await download).path());
  rmSync(directory, { recursive: true });
  expect(await hasGpsTags(sharedBytes)).toBe(false);
  expect(await sharp(sharedBytes).metadata()).toMatchObject({ width: 300, height: 400 });
});

test('a list of 5,000 finds keeps its rows and position under Find Detail', async () => {
  const phone = await openPhone();
  await runStorageAction(phone, 'addManyFinds');
  await phone.openTab('Collection');
  const rows = phone.page.getByTestId('find-row');
  const label = await rows.nth(7).getAttribute('aria-label');
  const row = phone.page.getByRole('button', { name: label!, exact: true });
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();
  await rows.first().waitFor({ state: 'hidden' });
  await phone.pressButton('Back');
  await phone.page.getByRole('button', { name: 'Share' }).waitFor({ state: 'detached' });

  expect(await rows.count()).toBeLessThan(50);
  expect((await row.boundingBox())?.y).toBe(expectedBox?.y);
});
