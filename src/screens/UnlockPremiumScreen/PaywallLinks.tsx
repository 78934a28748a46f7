import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles';
import type { UnlockPremiumViewModel } from './useUnlockPremiumViewModel';

interface LinkProps {
  label: string;
  onPress(): void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

function Link({ label, onPress, isLoading = false, isDisabled }: LinkProps): ReactNode {
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {isLoading && <ActivityIndicator color={colors.primary} />}
      <AppText variant="control" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The three links that both stores require on a subscription screen. */
export function PaywallLinks({ viewModel }: { viewModel: UnlockPremiumViewModel }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Link
        label="Restore Purchases"
        isLoading={viewModel.store.activeRequest === 'restore'}
        isDisabled={viewModel.isBusy}
        onPress={viewModel.store.restore}
      />
      <Link label="Terms" onPress={() => navigation.navigate('Legal', { document: 'terms' })} />
      <Link label="Privacy" onPress={() => navigation.navigate('Legal', { document: 'privacy' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
