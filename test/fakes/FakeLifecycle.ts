import type { Lifecycle } from '../../src/services/platform/Lifecycle';

export class FakeLifecycle implements Lifecycle {
  private isInForeground = true;
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();
  private readonly backListeners = new Set<() => void>();

  hideSplashScreen = jest.fn();

  isForeground = () => this.isInForeground;

  subscribeToForeground = (listener: (isForeground: boolean) => void) => {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  };

  interceptBackButton = (listener: () => void) => {
    this.backListeners.add(listener);
    return () => void this.backListeners.delete(listener);
  };

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    this.foregroundListeners.forEach(listener => listener(isForeground));
  }

  pressBackButton() {
    [...this.backListeners].at(-1)?.();
  }
}
