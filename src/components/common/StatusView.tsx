import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScanRings } from './ScanRings';
import { ToothMark } from './ToothMark';

interface StatusViewProps {
  /** Without an icon, the rings hold the outline of a tooth. */
  icon?: IconName;
  title: string;
  message: string;
  isOnDark?: boolean;
  isLoading?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An illustrated empty, loading or error state that fills the available space. */
export function StatusView({
  icon,
  title,
  message,
  isOnDark = false,
  isLoading = false,
  children,
}: StatusViewProps): ReactNode {
  const ringsSize = Math.min(200, useWindowDimensions().height * 0.22);
  const color = isOnDark ? 'secondaryOnDark' : 'primary';
  // Without a tab bar, the last button must still scroll clear of the system's bottom bar.
  const paddingBottom = Math.max(spacing.xl, useSafeAreaInsets().bottom + spacing.sm);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ScanRings size={ringsSize} color={color} isPulsing={isLoading}>
        {icon ? (
          <Icon name={icon} size={ringsSize * 0.27} color={color} />
        ) : (
          <ToothMark size={ringsSize * 0.33} color={color} isOutline={!isOnDark} />
        )}
      </ScanRings>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="subtitle"
          color={isOnDark ? 'textOnDark' : 'text'}
          isCentered
        >
          {title}
        </AppText>
        <AppText color={isOnDark ? 'textSecondaryOnDark' : 'textSecondary'} isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
