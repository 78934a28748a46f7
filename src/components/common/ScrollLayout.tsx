import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';

interface ScrollLayoutProps {
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The scrolling body of a screen that has no tab bar. It keeps fields clear of the keyboard. */
export function ScrollLayout({ children, footer }: ScrollLayoutProps): ReactNode {
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  return (
    // Edge-to-edge Android windows do not resize for the keyboard, so both platforms add padding.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomInset]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomInset]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
