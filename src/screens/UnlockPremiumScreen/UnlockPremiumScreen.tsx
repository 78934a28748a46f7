import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar, Screen } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { selectIsSubscribed } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { colors, spacing } from '../../styles';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PremiumHero } from './PremiumHero';
import { SubscriberActions } from './SubscriberActions';
import { useUnlockPremiumViewModel } from './useUnlockPremiumViewModel';
import { WatchAdButton } from './WatchAdButton';

const HEADLINES = {
  range: { title: 'Scan standing up', subtitle: 'Premium sees four times as far.' },
  favourites: { title: 'Add more beaches', subtitle: 'Subscribe to follow more tides.' },
  subscribed: { title: 'Premium is active', subtitle: 'Thank you, and happy hunting.' },
};

export function UnlockPremiumScreen({ route }: RootScreenProps<'UnlockPremium'>): ReactNode {
  const reason = route.params?.reason ?? 'range';
  const { AdHost } = useServices();
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const viewModel = useUnlockPremiumViewModel();
  const bottomInset = useSafeAreaInsets().bottom;

  return (
    <Screen statusBar="light" background="overlay">
      <View aria-hidden={viewModel.ad.isPlaying} style={styles.page}>
        <NavigationBar
          title={isSubscribed ? 'Premium' : 'Unlock Premium'}
          dismissal="close"
          isOnDark
        />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <PremiumHero
            {...HEADLINES[isSubscribed ? 'subscribed' : reason]}
            isCelebrating={isSubscribed}
          />
          <View style={[styles.offers, { paddingBottom: Math.max(bottomInset, spacing.sm) }]}>
            {isSubscribed ? (
              <SubscriberActions
                viewModel={viewModel}
                isAddingFavourite={reason === 'favourites'}
              />
            ) : (
              <>
                <PlanPicker viewModel={viewModel} />
                <OutcomeNotice message={viewModel.messages.ad} />
                <WatchAdButton ad={viewModel.ad} isBusy={viewModel.isBusy} />
                <OutcomeNotice message={viewModel.messages.restore} />
                <PaywallLinks viewModel={viewModel} />
              </>
            )}
          </View>
        </ScrollView>
      </View>
      <AdHost />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  offers: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    backgroundColor: colors.background,
  },
});
