import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, type IconName } from '../../components/common';
import type { Forecast } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { findNextExtreme } from '../../services/tides/describeForecast';
import { formatRelativeTime } from '../../services/tides/formatTides';
import { getHeightM } from '../../services/tides/tideCurves';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import type { ChartSelection } from './useChartSelection';

/** By the type of the next extreme. */
const DIRECTIONS = {
  high: { name: 'Rising', icon: 'arrow-top-right' },
  low: { name: 'Falling', icon: 'arrow-bottom-right' },
  none: { name: 'Steady', icon: 'arrow-right' },
} satisfies Record<string, { name: string; icon: IconName }>;

interface TideReadoutProps {
  forecast: Forecast;
  format: TideFormatter;
  nowMs: number;
  selection: ChartSelection;
}

/** The height and direction of the tide now, or at the time that the user touched. */
export function TideReadout({ forecast, format, nowMs, selection }: TideReadoutProps): ReactNode {
  const { readingMs, dayIndex } = selection;
  const timeMs = readingMs ?? nowMs;
  const { value, symbol } = format.formatHeightParts(getHeightM(forecast.curve, timeMs));
  const nextExtreme = findNextExtreme(forecast.extremes, timeMs);
  const direction = DIRECTIONS[nextExtreme?.type ?? 'none'];

  function describeStatus(): string {
    if (readingMs !== null) {
      const weekday = format.formatDate(readingMs, { weekday: 'short' });
      return `${direction.name} · ${weekday} ${format.formatTime(readingMs)}`;
    }
    if (nextExtreme === null) {
      return `${direction.name} now`;
    }
    const relativeTime = formatRelativeTime(Date.parse(nextExtreme.time), nowMs);
    return `${direction.name} now · ${nextExtreme.type} ${relativeTime}`;
  }

  return (
    <View style={styles.readout}>
      <View style={styles.heightRow}>
        <AppText variant="display" color="textOnDark" isCentered style={styles.height}>
          {value}
          <AppText variant="subtitle" color="textSecondaryOnDark">
            {`\u00A0${symbol}`}
          </AppText>
        </AppText>
        <View style={styles.action}>
          {(readingMs !== null || dayIndex > 0) && (
            <IconButton
              icon="history"
              label="Back to now"
              variant="band"
              onPress={() => selection.selectDay(0)}
            />
          )}
        </View>
      </View>
      <View style={styles.statusRow}>
        <Icon name={direction.icon} size={18} color="secondaryOnDark" />
        <AppText variant="control" color="textOnDark" isCentered style={styles.status}>
          {describeStatus()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { padding: spacing.sm, paddingBottom: spacing.lg },
  heightRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: MIN_TOUCH_SIZE },
  height: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  status: { flexShrink: 1 },
});
