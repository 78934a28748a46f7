import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeAdProvider } from '../../dev/ads/FakeAdProvider';
import { SAMPLE_AD_DURATION_MS } from '../../dev/ads/SampleAdVideo';
import { openPaywall, WATCH_AD } from '../helpers/premium';
import {
  advanceTime,
  finishTransitions,
  pressButton,
  renderApp,
  setForeground,
} from '../helpers/renderApp';

async function startAd(behaviour: FakeAdProvider['behaviour']) {
  const services = await renderApp();
  services.adProvider.behaviour = behaviour;
  await openPaywall();
  await pressButton(WATCH_AD);
  return services;
}

test('the player counts down', async () => {
  await startAd('playing');

  await advanceTime(2000);

  expect(screen.getByText('Ad · 0:03')).toBeOnTheScreen();
});

test('a completed ad uses one unlock', async () => {
  await startAd('completed');
  await finishTransitions();

  await openPaywall();

  expect(screen.getByText('1 left today')).toBeOnTheScreen();
});

test('two presses request one ad', async () => {
  const { adProvider } = await renderApp();
  const isAvailable = jest.spyOn(adProvider, 'isAvailable');
  await openPaywall();
  const button = screen.getByRole('button', { name: WATCH_AD });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(isAvailable).toHaveBeenCalledTimes(1);
});

test('Close just before the end event grants exactly one unlock', async () => {
  await startAd('playing');
  await advanceTime(SAMPLE_AD_DURATION_MS - 100);

  await pressButton('Close ad');
  await finishTransitions();

  await openPaywall();
  expect(screen.getByText('1 left today')).toBeOnTheScreen();
});

test('an ad closed early uses no unlock', async () => {
  await startAd('playing');
  await advanceTime(1000);

  await pressButton('Close ad');
  await finishTransitions();

  expect(screen.getByText(/Watch the whole ad/)).toBeOnTheScreen();
  expect(screen.getByText('2 left today')).toBeOnTheScreen();
});

test("Android's back button closes the ad and not the screen", async () => {
  const { lifecycle } = await startAd('playing');

  act(() => lifecycle.pressBackButton());
  await finishTransitions();

  expect(screen.getByRole('button', { name: WATCH_AD })).toBeEnabled();
});

test('an ad pauses in the background', async () => {
  const services = await startAd('playing');
  await advanceTime(2000);

  await setForeground(services, false);
  await advanceTime(30_000);
  await setForeground(services, true);

  expect(screen.getByText('Ad · 0:03')).toBeOnTheScreen();
});

test.each([
  ['no-ad', 0],
  ['stalled', 10_000],
] as const)('behaviour %s says that there is no ad and uses no unlock', async (behaviour, ms) => {
  await startAd(behaviour);

  await advanceTime(ms);

  expect(screen.getByText('No ad right now, try later')).toBeOnTheScreen();
  expect(screen.getByText('2 left today')).toBeOnTheScreen();
});

test('an ad that loads after the screen has closed is not shown', async () => {
  const { adProvider } = await renderApp();
  jest
    .spyOn(adProvider, 'isAvailable')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 3000, true)));
  const show = jest.spyOn(adProvider, 'show');
  await openPaywall();
  await pressButton(WATCH_AD);

  await pressButton('Close');
  await advanceTime(3000);

  expect(show).not.toHaveBeenCalled();
});
