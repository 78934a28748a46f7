import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { chooseZip } from '../../scripts/preview/chooseZip';
import type { PreviewPhone } from '../../scripts/preview/PreviewPhone';
import { runStorageAction } from '../../scripts/preview/runStorageAction';
import { openPhone } from './openPhone';

async function downloadBackup(phone: PreviewPhone) {
  await phone.openTab('Settings');
  await phone.pressButton('Back up collection');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Back up now'),
  ]);
  return new Uint8Array(readFileSync(await download.path()));
}

/** Base64 contents by name. */
function readMediaFiles(zip: Uint8Array) {
  const files = unzipSync(zip, { filter: ({ name }) => /\.(jpg|webm)$/.test(name) });
  return new Map(
    Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
  );
}

test('a downloaded backup restores on a fresh install, with the same media', async () => {
  const oldPhone = await openPhone();
  await oldPhone.openTab('Settings');
  await runStorageAction(oldPhone, 'addSampleFinds');
  const zip = await downloadBackup(oldPhone);

  const newPhone = await openPhone();
  await newPhone.openTab('Settings');
  await newPhone.pressButton('Restore from backup');
  await chooseZip(newPhone, zip);
  await newPhone.pressButton('Restore');
  await newPhone.pressButton('View collection');
  await newPhone.waitForText('Folly Beach, SC');
  await newPhone.page.reload();

  const restoredMedia = readMediaFiles(await downloadBackup(newPhone));
  expect(restoredMedia.size).toBe(30);
  expect(restoredMedia).toEqual(readMediaFiles(zip));
});
