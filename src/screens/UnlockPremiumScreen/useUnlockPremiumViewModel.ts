import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/common';
import {
  showOutcomeToast,
  type StoreRequestKind,
  type StoreRequests,
  useStoreRequests,
} from '../../hooks/useStoreRequests';
import { STORE_MESSAGES, type StoreMessage } from '../../services/billing/storeMessages';
import { AD_UNLOCK_MINUTES } from '../../services/entitlement/entitlementRules';
import { type RewardedAd, useRewardedAd } from './useRewardedAd';

const AD_MESSAGES = {
  dismissed: { text: 'Watch the whole ad to unlock Premium. No unlock was used.', isError: false },
  unavailable: { text: 'No ad right now, try later', isError: false },
};

type MessageSource = StoreRequestKind | 'ad';

export interface UnlockPremiumViewModel {
  store: StoreRequests;
  ad: RewardedAd;
  /** The outcome of the last request, under the name of the control that started it. */
  messages: Partial<Record<MessageSource, StoreMessage | null>>;
  isBusy: boolean;
  closeScreen(): void;
}

export function useUnlockPremiumViewModel(): UnlockPremiumViewModel {
  const navigation = useNavigation();
  const [messages, setMessages] = useState<UnlockPremiumViewModel['messages']>({});

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const store = useStoreRequests((outcome, kind) => {
    setMessages({ [kind]: STORE_MESSAGES[outcome] });
    if (!navigation.isFocused()) {
      showOutcomeToast(outcome);
    }
  });
  const ad = useRewardedAd(outcome => {
    if (outcome === 'completed') {
      showToast(`Wide range is on for ${AD_UNLOCK_MINUTES} minutes.`, 'success');
      closeScreen();
    } else {
      setMessages({ ad: AD_MESSAGES[outcome] });
    }
  });

  const isBusy = store.activeRequest !== null || ad.isRunning;
  return {
    store,
    ad,
    messages: isBusy ? {} : messages,
    isBusy,
    closeScreen,
  };
}
