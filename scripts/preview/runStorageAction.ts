import type { PreviewPhone } from './PreviewPhone';

/** Runs one of the preview's Collection actions and waits for the reload that ends it. */
export async function runStorageAction(phone: PreviewPhone, actionId: string): Promise<void> {
  await Promise.all([phone.page.waitForEvent('load'), phone.runAction(actionId)]);
}
