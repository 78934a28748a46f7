import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface NavigationBarProps {
  title?: string;
  /** `back` for a pushed screen, `close` for a modal one. */
  dismissal?: keyof typeof DISMISS_BUTTONS;
  isOnDark?: boolean;
  action?: ReactNode;
}

export function NavigationBar({
  title,
  dismissal = 'back',
  isOnDark = false,
  action,
}: NavigationBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        {...DISMISS_BUTTONS[dismissal]}
        variant={isOnDark ? 'onDark' : 'plain'}
        // The screen stays pressable while it animates out, and a second press must not pop again.
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            color={isOnDark ? 'textOnDark' : 'text'}
            numberOfLines={2}
            isCentered
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
