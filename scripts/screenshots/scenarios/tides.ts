import type { PreviewPhone } from '../../preview/PreviewPhone';
import type { Scenario } from '../Scenario';

async function loadFavourites(phone: PreviewPhone, actionId: string) {
  await Promise.all([phone.page.waitForEvent('load'), phone.runAction(actionId)]);
  await phone.openTab('Tides');
}

async function scrollToText(
  phone: PreviewPhone,
  text: RegExp,
  block: ScrollLogicalPosition = 'end',
) {
  const element = phone.page.getByText(text).filter({ visible: true }).last();
  await element.evaluate((node, options) => node.scrollIntoView(options), { block });
}

export const scenarios: Scenario[] = [
  {
    name: 'tides',
    locale: 'en-US',
    controls: { subscription: 'active' },
    async run(phone, captureState) {
      await phone.openTab('Tides');
      await captureState('empty');
      await loadFavourites(phone, 'loadSampleFavourites');
      await phone.waitForText('Last updated');
      await captureState('cards');
      await phone.pressButton(/^Folly pier,/);
      await captureState('detail');
      await phone.page
        .getByRole('img', { name: /^Tide curve/ })
        .click({ position: { x: 260, y: 90 } });
      await captureState('reading');
      await phone.pressButton('Back');
      await phone.pressButton(/^Caspersen,/);
      await phone.page.getByRole('tab', { name: /January 16/ }).click();
      await captureState('mixed-tide');
      await scrollToText(phone, /Not for navigation/);
      await captureState('table');
      await phone.pressButton('Back');
      await phone.pressButton('Options for Caspersen');
      await captureState('menu');
      await phone.pressButton('Delete');
      await captureState('delete');
    },
  },
  {
    name: 'tides-lapsed',
    async run(phone, captureState) {
      await loadFavourites(phone, 'loadUnusualFavourites');
      await phone.waitForText('Last updated');
      await captureState('longest-text');
      await scrollToText(phone, /closer to the coast/);
      await captureState('read-only');
      await phone.pressButton(/^The Naze, /);
      await captureState('abroad');
      await scrollToText(phone, /Not for navigation/);
      await captureState('approximate');
    },
  },
  {
    name: 'tides-polar-night',
    controls: { now: '2026-12-15T06:00:00-05:00', subscription: 'active' },
    async run(phone, captureState) {
      await loadFavourites(phone, 'loadUnusualFavourites');
      await scrollToText(phone, /No upcoming window/, 'center');
      await captureState('no-window');
      await phone.pressButton(/^Telegrafbukta,/);
      await captureState('detail');
    },
  },
  {
    name: 'tides-source',
    controls: { tideSource: 'failing' },
    async run(phone, captureState) {
      await loadFavourites(phone, 'loadSampleFavourite');
      await phone.waitForText('Tides unavailable offline');
      await captureState('unavailable');
      await phone.pressButton(/^Folly pier,/);
      await captureState('detail-unavailable');
      await phone.setControl('tideSource', 'working');
      await phone.pressButton('Retry');
      await phone.waitForText('Not for navigation');
      await phone.pressButton('Back');
      await phone.setControl('tideSource', 'failing');
      await phone.runAction('skipDay');
      await phone.waitForText('Last updated Jan');
      await captureState('cached');
    },
  },
  {
    name: 'tides-source',
    controls: { tideSource: 'slow' },
    async run(phone, captureState) {
      await loadFavourites(phone, 'loadSampleFavourite');
      await captureState('loading');
      await phone.pressButton(/^Folly pier,/);
      await captureState('detail-loading');
    },
  },
];
