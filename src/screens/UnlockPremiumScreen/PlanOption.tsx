import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Icon, Touchable } from '../../components/common';
import type { Plan, PlanPeriod } from '../../services/billing/Billing';
import { colors, radii, spacing } from '../../styles';

export const PLAN_ROW_HEIGHT = 56;

export const PERIOD_TEXTS: Record<PlanPeriod, Record<'name' | 'unit' | 'shortUnit', string>> = {
  yearly: { name: 'Yearly', unit: 'year', shortUnit: 'yr' },
  monthly: { name: 'Monthly', unit: 'month', shortUnit: 'mo' },
};

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { name, unit, shortUnit } = PERIOD_TEXTS[plan.period];
  const saving = savingPercent === null ? null : `Save ${savingPercent}%`;
  return (
    <Touchable
      role="radio"
      label={[name, `${plan.displayPrice} a ${unit}`, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="bodyStrong">{`${plan.displayPrice} / ${shortUnit}`}</AppText>
      </View>
      {saving !== null && (
        <View style={styles.saving}>
          <Badge text={saving} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  saving: { position: 'absolute', top: -spacing.lg, right: spacing.md },
});
