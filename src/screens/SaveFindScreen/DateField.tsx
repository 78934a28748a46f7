import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { formatFindTime } from '../../services/finds/findText';
import { colors, radii, spacing } from '../../styles';

interface DateFieldProps {
  timeMs: number;
  nowMs: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** A button with the look of a TextField. */
export function DateField({ timeMs, nowMs, isExpanded, onPress }: DateFieldProps): ReactNode {
  const text = formatFindTime(timeMs, nowMs, useFormatter());
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        Date and time
      </AppText>
      <Touchable
        label={`Date and time, ${text}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[styles.box, isExpanded && styles.expanded]}
      >
        <AppText style={styles.text}>{text}</AppText>
        <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  expanded: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  text: { flexShrink: 1 },
});
