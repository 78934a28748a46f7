import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, Button, Icon, type IconName } from '../common';
import { SheetHeading } from './SheetHeading';

export interface Confirmation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  return (
    <>
      <View style={[styles.iconCircle, isDestructive && styles.destructiveIconCircle]}>
        <Icon name={icon} size={32} color={isDestructive ? 'error' : 'primary'} />
      </View>
      <View style={styles.group}>
        <SheetHeading isCentered>{title}</SheetHeading>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.group}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  destructiveIconCircle: { backgroundColor: colors.errorTint },
  group: { gap: spacing.sm },
});
