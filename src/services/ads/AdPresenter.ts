import type { Unsubscribe } from '../platform/Lifecycle';
import type { AdPlayback } from './AdPlayback';
import type { AdResult } from './AdProvider';

/** Connects an AdProvider, which starts playbacks, to the host view that renders them. */
export class AdPresenter {
  private playback: AdPlayback | null = null;
  private readonly listeners = new Set<() => void>();

  getPlayback = (): AdPlayback | null => this.playback;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async presentAd(playback: AdPlayback): Promise<AdResult> {
    this.setPlayback(playback);
    try {
      return await playback.result;
    } finally {
      this.setPlayback(null);
    }
  }

  private setPlayback(playback: AdPlayback | null): void {
    this.playback = playback;
    this.listeners.forEach(listener => listener());
  }
}
