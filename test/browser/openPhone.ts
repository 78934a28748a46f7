import type { Browser } from 'playwright-core';
import { launchBrowser } from '../../scripts/preview/launchBrowser';
import { type PhoneOptions, PreviewPhone } from '../../scripts/preview/PreviewPhone';

let browser: Browser;
let openPhones: PreviewPhone[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  const errors = openPhones.flatMap(phone => phone.errors);
  await Promise.all(openPhones.map(phone => phone.close()));
  openPhones = [];
  expect(errors).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a fresh install. It closes after the test, which fails if the page threw an error. */
export async function openPhone(options?: PhoneOptions) {
  const phone = await PreviewPhone.open(browser, process.env.PREVIEW_URL!, options);
  openPhones.push(phone);
  return phone;
}
