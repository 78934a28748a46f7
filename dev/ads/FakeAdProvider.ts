import { createAdHost } from '../../src/components/ads/createAdHost';
import { AdPlayback } from '../../src/services/ads/AdPlayback';
import { AdPresenter } from '../../src/services/ads/AdPresenter';
import type { AdProvider, AdResult } from '../../src/services/ads/AdProvider';
import { SAMPLE_VIDEO_URL, SampleAdVideo, STALLED_VIDEO_URL } from './SampleAdVideo';

/** `playing` and `stalled` open the real player. `completed` and `dismissed` resolve at once. */
export const AD_BEHAVIOURS = ['playing', 'completed', 'dismissed', 'no-ad', 'stalled'] as const;

export class FakeAdProvider implements AdProvider {
  behaviour: (typeof AD_BEHAVIOURS)[number] = 'playing';

  private readonly presenter = new AdPresenter();
  readonly Host = createAdHost(this.presenter, SampleAdVideo);

  async isAvailable(): Promise<boolean> {
    return this.behaviour !== 'no-ad';
  }

  async show(): Promise<AdResult> {
    switch (this.behaviour) {
      case 'playing':
        return this.presenter.presentAd(new AdPlayback({ videoUrl: SAMPLE_VIDEO_URL }));
      case 'stalled':
        return this.presenter.presentAd(new AdPlayback({ videoUrl: STALLED_VIDEO_URL }));
      case 'no-ad':
        throw new Error('show was called with behaviour "no-ad"');
      default:
        return this.behaviour;
    }
  }
}
