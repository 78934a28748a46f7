import type { Lifecycle } from '../../src/services/platform/Lifecycle';
import { defineControl } from '../controls/previewControls';
import { simulateDelay } from '../simulateDelay';

const APP_SWITCH_MS = 100;

const appState = defineControl({
  id: 'appState',
  group: 'Phone',
  label: 'App',
  options: ['foreground', 'background'],
});

document.addEventListener('visibilitychange', () =>
  appState.setValue(document.hidden ? 'background' : 'foreground'),
);

const isForeground = (): boolean => appState.getValue() === 'foreground';

/** Leaves the app and returns to it. */
export async function simulateAppSwitch(): Promise<void> {
  appState.setValue('background');
  await simulateDelay(APP_SWITCH_MS);
  appState.setValue('foreground');
}

export const previewLifecycle: Lifecycle = {
  isForeground,
  subscribeToForeground: listener => appState.subscribe(() => listener(isForeground())),

  interceptBackButton(listener) {
    const handleKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') {
        listener();
      }
    };
    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  },

  // A browser page has no native splash screen.
  hideSplashScreen() {},
};
