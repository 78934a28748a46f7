import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon?: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
}

function RowContent({ icon, title, detail, isDestructive = false }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, isDisabled, accessory, ...content }: ListRowProps): ReactNode {
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.detail}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowContent {...content} />
      {accessory === undefined ? (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is easy to press with a wet thumb. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.background },
});
