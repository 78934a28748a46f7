import type { Page } from 'playwright-core';
import { MIN_TOUCH_SIZE } from '../../src/styles';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'radio', 'checkbox', 'link'];
const CONTROL_SELECTOR = CONTROL_ROLES.map(role => `[role=${role}]`).join(', ');

/** Describes each visible control that has no label or is smaller than a touch target. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        width: Math.round(element.getBoundingClientRect().width),
        height: Math.round(element.getBoundingClientRect().height),
      })),
    );
  return controls
    .filter(({ label, width, height }) => !label || Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(({ label, width, height }) => `"${label}" is ${width} × ${height}`);
}
