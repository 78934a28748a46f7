import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../components/common';
import { colors, radii, spacing } from '../styles';
import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName }> = {
  ScanTab: { label: 'Scan', icon: 'line-scan' },
  CollectionTab: { label: 'Collection', icon: 'view-grid-outline' },
  TidesTab: { label: 'Tides', icon: 'waves' },
  SettingsTab: { label: 'Settings', icon: 'cog-outline' },
};

/** Shown on the first screen of each tab. Pushed screens take the whole height. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const stackIndex = state.routes[state.index].state?.index ?? 0;
  if (stackIndex > 0) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View style={[styles.highlight, isSelected && styles.selectedHighlight]}>
              <Icon name={icon} color={isSelected ? 'textOnDark' : 'textSecondary'} />
            </View>
            <AppText variant="tab" color={isSelected ? 'primary' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  highlight: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  selectedHighlight: { backgroundColor: colors.primary },
});
