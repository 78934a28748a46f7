import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import type { AdResult } from '../../services/ads/AdProvider';
import { countAdUnlocksLeft } from '../../services/entitlement/entitlementRules';
import { watchAd } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SECOND_MS } from '../../utils/time';

/** How soon after midnight the day's unlocks come back while the screen stays open. */
const DATE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

type AdOutcome = AdResult | 'unavailable';

export interface RewardedAd {
  /** True while the ad loads or plays. */
  isRunning: boolean;
  isPlaying: boolean;
  unlocksLeft: number;
  startAd(): void;
}

export function useRewardedAd(onOutcome: (outcome: AdOutcome) => void): RewardedAd {
  const { adProvider, getLocale } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(state => state.entitlement);
  const nowMs = useNowMs(DATE_CHECK_INTERVAL_MS);
  const { isRunning, runTask } = useExclusiveTask(() => onOutcome('unavailable'));
  const [isPlaying, setIsPlaying] = useState(false);

  async function loadAndPlayAd(): Promise<void> {
    if (!(await adProvider.isAvailable())) {
      onOutcome('unavailable');
    } else if (navigation.isFocused()) {
      setIsPlaying(true);
      onOutcome(await dispatch(watchAd()).finally(() => setIsPlaying(false)));
    }
  }

  const unlocksLeft = countAdUnlocksLeft(entitlement, { nowMs, timeZone: getLocale().timeZone });
  return { isRunning, isPlaying, unlocksLeft, startAd: () => runTask(loadAndPlayAd) };
}
