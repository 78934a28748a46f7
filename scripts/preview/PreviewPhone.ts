import type { Browser, Locator, Page } from 'playwright-core';
import type {} from '../../dev/controls/previewDriver';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 60_000;

export interface PhoneOptions {
  /** First values of the preview's controls, by id, and `now` for its clock. */
  controls?: Record<string, string>;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  /** Defaults to en-CA, which has metric units and a 12-hour clock. */
  locale?: string;
  /** Stays on the first screen instead of pressing "Start hunting". */
  shouldKeepWelcome?: boolean;
}

/** A fresh install of the app in the browser preview, for browser tests and screenshots. */
export class PreviewPhone {
  /** Uncaught errors of the page. */
  readonly errors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(error));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  }

  static async open(
    browser: Browser,
    serverUrl: string,
    options: PhoneOptions = {},
  ): Promise<PreviewPhone> {
    const page = await browser.newPage({
      viewport: options.viewport ?? DEFAULT_VIEWPORT,
      deviceScaleFactor: options.deviceScaleFactor,
      locale: options.locale ?? 'en-CA',
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
    });
    const phone = new PreviewPhone(page);
    await page.goto(`${serverUrl}/phone.html?${new URLSearchParams(options.controls)}`);
    if (!options.shouldKeepWelcome) {
      await phone.pressButton('Start hunting');
    }
    return phone;
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async openTab(name: 'Scan' | 'Collection' | 'Tides' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  async setControl(id: string, value: string): Promise<void> {
    await this.page.evaluate(control => window.preview.setControl(control.id, control.value), {
      id,
      value,
    });
  }

  async runAction(id: string): Promise<void> {
    await this.page.evaluate(actionId => window.preview.runAction(actionId), id);
  }

  getEvents(): Promise<string[]> {
    return this.page.evaluate(() => window.preview.getEvents());
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
