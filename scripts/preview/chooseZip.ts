import type { PreviewPhone } from './PreviewPhone';

/** Presses "Choose file" on the Restore screen and answers the browser's file dialog with `zip`. */
export async function chooseZip(phone: PreviewPhone, zip: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton(/^Choose (another )?file$/),
  ]);
  const buffer = Buffer.from(zip);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
