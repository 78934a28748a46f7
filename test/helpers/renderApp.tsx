import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { type StoredSlices, writeStoredSlices } from './storedSlices';

/** Sunday, 9:41 AM in the test locale's time zone. */
export const START_TIME_MS = Date.parse('2027-01-10T09:41:00-05:00');

/** Longer than every screen transition. */
const TRANSITION_MS = 1000;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
});

/** Advances the fake clock and lets the promises and renders that it starts finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function finishTransitions() {
  await advanceTime(TRANSITION_MS);
}

/** Renders the app on whatever `services.storage` holds. */
export async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime(0);
}

/** Renders the whole app, past the welcome, with fake timers that start at START_TIME_MS. */
export async function renderApp({
  services = createFakeServices(),
  stored = {},
}: { services?: FakeServices; stored?: StoredSlices } = {}) {
  writeStoredSlices(services.storage, { onboarding: { hasSeenWelcome: true }, ...stored });
  await launchApp(services);
  return services;
}

/** Closes the app and opens it again on the same storage. */
export async function restartApp(services: FakeServices) {
  await finishTransitions();
  screen.unmount();
  await launchApp(services);
}

/** Presses a control without moving the clock, except while it waits for the control. */
export async function pressControl(
  role: 'button' | 'tab' | 'switch' | 'radio',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: 'Scan' | 'Collection' | 'Tides' | 'Settings') =>
  pressControl('tab', name);

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setForeground(services: FakeServices, isForeground: boolean) {
  await act(async () => services.lifecycle.setForeground(isForeground));
  await advanceTime(0);
}
