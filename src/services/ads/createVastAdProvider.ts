import { AdPlayback } from './AdPlayback';
import type { AdPresenter } from './AdPresenter';
import type { AdProvider } from './AdProvider';
import type { VastAd } from './loadVastAd';
import { requestAdUrl } from './requestAdUrl';

/** A failed tracking request does not affect the user's reward. */
function sendTrackingRequests(urls: string[]): void {
  Promise.allSettled(urls.map(url => requestAdUrl(url)));
}

/** Plays the linear ad of the VAST tag at `tagUrl`. With a null `tagUrl` there is never an ad. */
export function createVastAdProvider(tagUrl: string | null, presenter: AdPresenter): AdProvider {
  let loadedAd: VastAd | null = null;

  return {
    async isAvailable() {
      if (tagUrl === null) {
        return false;
      }
      const { loadVastAd } = await import('./loadVastAd');
      loadedAd = await loadVastAd(tagUrl).catch(() => null);
      return loadedAd !== null;
    },

    async show() {
      if (loadedAd === null) {
        throw new Error('show was called before isAvailable had loaded an ad');
      }
      const { videoUrl, startUrls, completionUrls } = loadedAd;
      loadedAd = null;
      const result = await presenter.presentAd(
        new AdPlayback({ videoUrl, onStart: () => sendTrackingRequests(startUrls) }),
      );
      if (result === 'completed') {
        sendTrackingRequests(completionUrls);
      }
      return result;
    },
  };
}
