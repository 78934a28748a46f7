import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../components/common';
import { colors, spacing } from '../../styles';

/** Fills a page of the carousel that has nothing to show. */
export function MediaMessage({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={48} color="secondaryOnDark" />
      <AppText variant="control" color="textOnDark" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.primaryDark,
  },
});
