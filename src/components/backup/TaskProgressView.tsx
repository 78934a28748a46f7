import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, spacing } from '../../styles';
import { AppText, Button, type IconName, StatusView } from '../common';

interface TaskProgressViewProps {
  icon: IconName;
  title: string;
  /** Left out for a task that cannot measure its progress. */
  percent?: number;
  onCancel: () => void;
}

export function TaskProgressView({
  icon,
  title,
  percent,
  onCancel,
}: TaskProgressViewProps): ReactNode {
  const { formatNumber } = useFormatter();
  // Cancel appears where the button that started the task was.
  const isGuarded = useDoubleTapGuard();

  return (
    <StatusView
      icon={icon}
      title={title}
      message="Keep Toothline open. A large collection can take a few minutes."
      isLoading
    >
      {percent !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
          <AppText variant="heading" color="primary" isCentered isTabular>
            {formatNumber(percent / 100, { style: 'percent' })}
          </AppText>
        </View>
      )}
      <Button label="Cancel" variant="outline" isDisabled={isGuarded} onPress={onCancel} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.lg },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
});
