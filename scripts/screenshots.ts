/**
 * Captures every screen and state into screenshots/, with contact sheets in screenshots/sheets/.
 * Usage: npm run screenshots -- [--layout regular|small|large-text]... [--only SCENARIO] [AREA...]
 * An area is a file name in scripts/screenshots/scenarios/.
 */
import { mkdirSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchBrowser } from './preview/launchBrowser';
import { PreviewPhone } from './preview/PreviewPhone';
import { startPreviewServer } from './preview/startPreviewServer';
import { auditControls } from './screenshots/auditControls';
import type { Scenario } from './screenshots/Scenario';
import { type Screenshot, writeContactSheets } from './screenshots/writeContactSheets';

const SCENARIO_DIRECTORY = join(__dirname, 'screenshots', 'scenarios');
const SHEET_DIRECTORY = 'screenshots/sheets';
const START_TIME = '2027-01-10T09:41:00-05:00';
const SETTLE_MS = 400;

const LAYOUTS: Record<string, { viewport: { width: number; height: number }; textSize: string }> = {
  regular: { viewport: { width: 390, height: 844 }, textSize: '100%' },
  small: { viewport: { width: 320, height: 568 }, textSize: '100%' },
  'large-text': { viewport: { width: 390, height: 844 }, textSize: '200%' },
};

async function captureScenario(
  browser: Browser,
  serverUrl: string,
  scenario: Scenario,
  layoutName: string,
): Promise<Screenshot[]> {
  const { viewport, textSize } = LAYOUTS[layoutName];
  const controls = { now: START_TIME, textSize, ...scenario.controls };
  const phone = await PreviewPhone.open(browser, serverUrl, { ...scenario, controls, viewport });
  const screenshots: Screenshot[] = [];

  async function captureState(stateName: string): Promise<void> {
    const name = `${scenario.name}-${stateName}`;
    const path = join('screenshots', layoutName, `${name}.png`);
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({ path });
    screenshots.push({ name, path });
    for (const violation of await auditControls(phone.page)) {
      console.warn(`${name} in layout ${layoutName}: ${violation}`);
    }
  }

  try {
    await scenario.run(phone, captureState);
  } catch (error) {
    phone.errors.push(error as Error);
    await captureState('FAILED');
  }
  for (const error of phone.errors) {
    console.error(`Scenario ${scenario.name} failed in layout ${layoutName}:`, error);
    process.exitCode = 1;
  }
  await phone.close();
  return screenshots;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      layout: { type: 'string', multiple: true, default: Object.keys(LAYOUTS) },
      only: { type: 'string' },
    },
    allowPositionals: true,
  });
  const areas =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENARIO_DIRECTORY).map(file => parse(file).name);
  mkdirSync(SHEET_DIRECTORY, { recursive: true });

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const area of areas) {
      const { scenarios } = (await import(join(SCENARIO_DIRECTORY, `${area}.ts`))) as {
        scenarios: Scenario[];
      };
      for (const layoutName of values.layout) {
        const screenshots: Screenshot[] = [];
        for (const scenario of scenarios.filter(({ name }) => name === (values.only ?? name))) {
          screenshots.push(...(await captureScenario(browser, server.url, scenario, layoutName)));
        }
        await writeContactSheets(
          screenshots,
          LAYOUTS[layoutName].viewport,
          SHEET_DIRECTORY,
          `${area}-${layoutName}`,
        );
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScreenshots();
