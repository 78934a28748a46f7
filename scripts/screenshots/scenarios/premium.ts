import type { PreviewPhone } from '../../preview/PreviewPhone';
import type { Scenario } from '../Scenario';

const WATCH_AD = /^Watch ad/;

async function openPaywall(phone: PreviewPhone) {
  await phone.openTab('Settings');
  await phone.pressButton('Unlock Premium');
}

async function scrollToText(phone: PreviewPhone, text: string | RegExp) {
  await phone.getText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export const scenarios: Scenario[] = [
  {
    name: 'paywall',
    controls: { store: 'refusing' },
    async run(phone, captureState) {
      await openPaywall(phone);
      await phone.waitForText('Yearly');
      await captureState('plans');
      await phone.pressButton('Subscribe');
      await scrollToText(phone, 'The store declined');
      await captureState('refused');
      await phone.setControl('store', 'working');
      await phone.pressButton('Restore Purchases');
      await phone.waitForText('Nothing to restore');
      await captureState('nothing-to-restore');
      await phone.setControl('store', 'pending');
      await phone.pressButton('Subscribe');
      await scrollToText(phone, 'waiting for approval');
      await captureState('pending');
      await phone.runAction('approvePayment');
      await phone.waitForText('happy hunting');
      await captureState('subscribed');
    },
  },
  {
    name: 'favourite-limit',
    async run(phone, captureState) {
      await Promise.all([phone.page.waitForEvent('load'), phone.runAction('loadSampleFavourites')]);
      await phone.openTab('Tides');
      await phone.pressButton('Add Favourite');
      await phone.waitForText('Yearly');
      await captureState('free');
      await phone.pressButton('Subscribe');
      await scrollToText(phone, 'using all 3');
      await captureState('subscriber');
    },
  },
  {
    name: 'slow-store',
    controls: { store: 'slow' },
    async run(phone, captureState) {
      await openPaywall(phone);
      await phone.waitForText('Getting prices');
      await captureState('loading');
      await phone.waitForText("Couldn't get prices");
      await captureState('no-prices');
      await phone.setControl('store', 'working');
      await phone.pressButton('Retry');
      await phone.waitForText('Yearly');
      await phone.setControl('store', 'slow');
      await phone.pressButton('Subscribe');
      await captureState('purchasing');
      await phone.waitForText('No answer from the store');
      await captureState('timeout');
    },
  },
  {
    name: 'ad',
    controls: { ad: 'stalled' },
    async run(phone, captureState) {
      await openPaywall(phone);
      await phone.pressButton(WATCH_AD);
      await captureState('loading');
      await phone.waitForText('No ad right now');
      await captureState('unavailable');
      await phone.setControl('ad', 'playing');
      await phone.pressButton(WATCH_AD);
      await phone.waitForText('0:04');
      await captureState('playing');
      await scrollToText(phone, 'Premium until');
      await captureState('unlocked');
      await phone.setControl('ad', 'completed');
      await phone.pressButton('Unlock Premium');
      await phone.pressButton(WATCH_AD);
      await phone.getText('Wide range is on for').waitFor({ state: 'hidden' });
      await phone.pressButton('Unlock Premium');
      await scrollToText(phone, '0 left today');
      await captureState('limit-reached');
    },
  },
  {
    name: 'settings',
    controls: { subscription: 'restorable' },
    async run(phone, captureState) {
      await phone.openTab('Settings');
      await captureState('top');
      await scrollToText(phone, 'Accuracy, privacy');
      await captureState('bottom');
      await phone.pressButton('Restore Purchases');
      await scrollToText(phone, 'Premium is active');
      await captureState('restored');
    },
  },
  {
    name: 'delete-all',
    async run(phone, captureState) {
      await Promise.all([phone.page.waitForEvent('load'), phone.runAction('addSampleFinds')]);
      await phone.openTab('Settings');
      await phone.pressButton('Delete all finds');
      await captureState('confirmation');
      await phone.pressButton(/^Delete \d+ finds/);
      await phone.waitForText(/^Deleted/);
      await captureState('done');
    },
  },
  {
    name: 'about',
    async run(phone, captureState) {
      await phone.openTab('Settings');
      await phone.pressButton('About');
      await captureState('top');
      await phone.pressButton('Screen counts');
      await scrollToText(phone, 'How often each screen');
      await captureState('counts');
      await phone.pressButton('Tide data');
      await phone.pressButton('Detector training photos');
      await scrollToText(phone, 'Place data');
      await captureState('credits');
      await phone.pressButton('Privacy Policy');
      await captureState('privacy');
      await phone.pressButton('Close');
      await phone.pressButton('Terms of Use');
      await captureState('terms');
    },
  },
];
