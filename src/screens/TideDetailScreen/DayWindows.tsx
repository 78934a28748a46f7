import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../components/common';
import type { HuntWindow } from '../../models/HuntWindow';
import type { ForecastDay } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { describeCountdown, explainMissingWindow } from '../../services/tides/describeForecast';
import { colors, radii, spacing } from '../../styles';

interface WindowCardProps {
  icon: IconName;
  caption?: string;
  title: string;
  detail: string;
  isHighlighted: boolean;
}

function WindowCard({ icon, caption, title, detail, isHighlighted }: WindowCardProps): ReactNode {
  const color = isHighlighted ? 'accentText' : 'textSecondary';
  return (
    <View accessible style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {caption !== undefined && (
          <AppText variant="captionStrong" color={color}>
            {caption}
          </AppText>
        )}
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={isHighlighted ? 'text' : 'textSecondary'}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface DayWindowsProps {
  day: ForecastDay;
  bestWindow: HuntWindow | null;
  format: TideFormatter;
  nowMs: number;
}

/** The day's hunting windows, or the reason why it has none. */
export function DayWindows({ day, bestWindow, format, nowMs }: DayWindowsProps): ReactNode {
  if (day.windows.length === 0) {
    return (
      <WindowCard
        icon="weather-night"
        title="No hunting window"
        detail={explainMissingWindow(day)}
        isHighlighted={false}
      />
    );
  }
  return day.windows.map(window => {
    const low = `low of ${format.formatHeight(window.lowHeightM)}`;
    return (
      <WindowCard
        key={window.lowTimeMs}
        icon={window === bestWindow ? 'star' : 'white-balance-sunny'}
        caption={window === bestWindow ? 'Best window of the week' : 'Hunting window'}
        title={format.formatTimeSpan(window)}
        detail={`${describeCountdown(window, nowMs)} · ${low}${window.daylight ? '' : ' in the dark'}`}
        isHighlighted={window.endMs > nowMs}
      />
    );
  });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  highlightedCard: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
});
