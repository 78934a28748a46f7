import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components/common';
import { getYearlySavingPercent } from '../../services/billing/getYearlySavingPercent';
import { colors, radii, spacing } from '../../styles';
import { OutcomeNotice } from './OutcomeNotice';
import { PERIOD_TEXTS, PLAN_ROW_HEIGHT, PlanOption } from './PlanOption';
import { usePlans } from './usePlans';
import type { UnlockPremiumViewModel } from './useUnlockPremiumViewModel';

/** The plans with their store prices, the Subscribe button and the renewal terms. */
export function PlanPicker({ viewModel }: { viewModel: UnlockPremiumViewModel }): ReactNode {
  const { store, messages, isBusy } = viewModel;
  const { plansState, loadPlans } = usePlans();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);

  if (plansState.status !== 'ready') {
    const isLoading = plansState.status === 'loading';
    return (
      <>
        <View style={styles.placeholder}>
          {isLoading ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="cloud-off-outline" color="textSecondary" />
          )}
          <AppText aria-live="polite" variant="detail" color="textSecondary" isCentered>
            {isLoading
              ? 'Getting prices from the store…'
              : "Couldn't get prices from the store. Check your connection."}
          </AppText>
        </View>
        <Button
          label={isLoading ? 'Subscribe' : 'Retry'}
          icon={isLoading ? undefined : 'refresh'}
          isDisabled={isLoading}
          onPress={loadPlans}
        />
      </>
    );
  }

  const { plans } = plansState;
  const selectedPlan = plans.find(plan => plan.productId === selectedProductId) ?? plans[0];
  const isPurchasing = store.activeRequest === 'purchase';
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            savingPercent={plan.period === 'yearly' ? getYearlySavingPercent(plans) : null}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing}
            onSelect={() => setSelectedProductId(plan.productId)}
          />
        ))}
      </View>
      <OutcomeNotice message={messages.purchase} />
      <Button
        label="Subscribe"
        isLoading={isPurchasing}
        isDisabled={isBusy}
        onPress={() => store.purchase(selectedPlan.productId)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {`Renews at ${selectedPlan.displayPrice} every ${PERIOD_TEXTS[selectedPlan.period].unit} until you cancel in the store, at least 24 hours ahead.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm, marginBottom: spacing.xs },
  placeholder: {
    marginBottom: spacing.xs,
    minHeight: 2 * PLAN_ROW_HEIGHT + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
