import { type ComponentType, useSyncExternalStore } from 'react';
import type { AdPresenter } from '../../services/ads/AdPresenter';
import type { AdVideoProps } from '../../services/ads/AdVideo';
import { AdPlayerView } from './AdPlayerView';

/** Returns the view that plays the ads of `presenter` with `Video`, and is empty between ads. */
export function createAdHost(
  presenter: AdPresenter,
  Video: ComponentType<AdVideoProps>,
): ComponentType {
  return function AdHost() {
    const playback = useSyncExternalStore(presenter.subscribe, presenter.getPlayback);
    return playback && <AdPlayerView playback={playback} Video={Video} />;
  };
}
