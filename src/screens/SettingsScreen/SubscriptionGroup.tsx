import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, ListGroup, ListRow } from '../../components/common';
import { showOutcomeToast, useStoreRequests } from '../../hooks/useStoreRequests';
import { selectIsSubscribed } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../styles';
import type { SubscriptionStatus } from './useSubscriptionStatus';

export function SubscriptionGroup({ status }: { status: SubscriptionStatus }): ReactNode {
  const navigation = useNavigation();
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const { activeRequest, restore, manageSubscription } = useStoreRequests(showOutcomeToast);
  const spinner = <ActivityIndicator aria-label="Waiting for the store" color={colors.primary} />;

  return (
    <ListGroup title="Subscription">
      <ListRow icon={status.icon} title={status.title} detail={status.detail} />
      {!isSubscribed && (
        <ListRow
          icon="crown-outline"
          title="Unlock Premium"
          onPress={() => navigation.navigate('UnlockPremium')}
        />
      )}
      <ListRow
        icon="restore"
        title="Restore Purchases"
        onPress={restore}
        accessory={activeRequest === 'restore' ? spinner : null}
      />
      <ListRow
        icon="credit-card-outline"
        title="Manage subscription"
        onPress={manageSubscription}
        accessory={
          activeRequest === 'manage' ? (
            spinner
          ) : (
            <Icon name="open-in-new" size={20} color="textSecondary" />
          )
        }
      />
    </ListGroup>
  );
}
