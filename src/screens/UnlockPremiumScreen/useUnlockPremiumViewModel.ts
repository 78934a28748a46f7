import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { type StoreRequests, useStoreRequests } from '../../hooks/useStoreRequests';
import {
  STORE_MESSAGES,
  type StoreMessage,
  type StoreOutcome,
} from '../../services/billing/storeMessages';
import { AD_UNLOCK_MINUTES } from '../../services/entitlement/entitlementRules';
import { type AdOutcome, type RewardedAd, useRewardedAd } from './useRewardedAd';

const AD_MESSAGES: Record<AdOutcome, string> = {
  completed: `Wide range is on for ${AD_UNLOCK_MINUTES} minutes.`,
  dismissed: 'Watch the whole ad to unlock Premium. No unlock was used.',
  unavailable: 'No ad right now, try later',
};

export interface UnlockPremiumViewModel {
  store: StoreRequests;
  ad: RewardedAd;
  /** The outcome of the last store request. It stays until the next one starts. */
  storeMessage: StoreMessage | null;
  /** Subscribing again now could buy both plans. */
  isPaymentPending: boolean;
  isBusy: boolean;
  closeScreen(): void;
}

export function useUnlockPremiumViewModel(): UnlockPremiumViewModel {
  const navigation = useNavigation();
  const [storeOutcome, setStoreOutcome] = useState<StoreOutcome | null>(null);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const store = useStoreRequests(setStoreOutcome);
  const ad = useRewardedAd(outcome => {
    showToast(AD_MESSAGES[outcome], outcome === 'completed' ? 'success' : 'info');
    if (outcome === 'completed') {
      closeScreen();
    }
  });

  const isStoreBusy = store.activeRequest !== null;
  return {
    store,
    ad,
    storeMessage: storeOutcome === null || isStoreBusy ? null : STORE_MESSAGES[storeOutcome],
    isPaymentPending: storeOutcome === 'pending',
    isBusy: isStoreBusy || ad.status !== 'idle',
    closeScreen,
  };
}
