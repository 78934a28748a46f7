import type { ReactNode } from 'react';
import { Button, Notice } from '../../components/common';
import { FAVOURITE_LIMITS } from '../../services/entitlement/entitlementRules';
import { useAppSelector } from '../../store/hooks';
import { OutcomeNotice } from './OutcomeNotice';
import type { UnlockPremiumViewModel } from './useUnlockPremiumViewModel';

interface SubscriberActionsProps {
  viewModel: UnlockPremiumViewModel;
  isAddingFavourite: boolean;
}

/** Replaces the plans once the user has a subscription. */
export function SubscriberActions({
  viewModel: { store, messages, closeScreen },
  isAddingFavourite,
}: SubscriberActionsProps): ReactNode {
  const isAtFavouriteLimit = useAppSelector(
    state => state.favourites.items.length >= FAVOURITE_LIMITS.subscriber,
  );
  return (
    <>
      {isAddingFavourite && isAtFavouriteLimit && (
        <Notice
          message={`You're using all ${FAVOURITE_LIMITS.subscriber} favourites. Delete one to add another beach.`}
        />
      )}
      <OutcomeNotice message={messages.manage} />
      <Button label="Continue" onPress={closeScreen} />
      <Button
        label="Manage subscription"
        variant="text"
        isLoading={store.activeRequest === 'manage'}
        onPress={store.manageSubscription}
      />
    </>
  );
}
