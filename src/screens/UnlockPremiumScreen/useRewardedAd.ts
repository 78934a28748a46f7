import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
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
  status: 'idle' | 'loading' | 'playing';
  unlocksLeft: number;
  startAd(): void;
}

export function useRewardedAd(onOutcome: (outcome: AdOutcome) => void): RewardedAd {
  const { adProvider, getLocale } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(state => state.entitlement);
  const nowMs = useNowMs(DATE_CHECK_INTERVAL_MS);
  const [status, setStatus] = useState<RewardedAd['status']>('idle');
  const isBusy = useRef(false);

  async function startAd(): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setStatus('loading');
    try {
      if (!(await adProvider.isAvailable())) {
        onOutcome('unavailable');
      } else if (navigation.isFocused()) {
        setStatus('playing');
        onOutcome(await dispatch(watchAd()));
      }
    } catch {
      onOutcome('unavailable');
    } finally {
      isBusy.current = false;
      setStatus('idle');
    }
  }

  const unlocksLeft = countAdUnlocksLeft(entitlement, { nowMs, timeZone: getLocale().timeZone });
  return { status, unlocksLeft, startAd };
}
