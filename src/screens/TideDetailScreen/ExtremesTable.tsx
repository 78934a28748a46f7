import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListGroup } from '../../components/common';
import { EXTREME_ICONS } from '../../components/tides/extremeIcons';
import type { TideExtreme } from '../../models/TideExtreme';
import type { ForecastDay } from '../../services/tides/buildForecast';
import { EXTREME_NAMES, type TideFormatter } from '../../services/tides/createTideFormatter';
import { describeDaylight } from '../../services/tides/describeForecast';
import { formatRelativeTime } from '../../services/tides/formatTides';
import { spacing } from '../../styles';

interface ExtremeRowProps {
  extreme: TideExtreme;
  format: TideFormatter;
  nowMs: number;
}

function ExtremeRow({ extreme, format, nowMs }: ExtremeRowProps): ReactNode {
  const timeMs = Date.parse(extreme.time);
  const isPast = timeMs <= nowMs;
  const color = isPast ? 'textSecondary' : 'text';
  const relativeTime = formatRelativeTime(timeMs, nowMs);
  return (
    <View
      accessible
      aria-label={`${format.describeExtreme(extreme)}, ${relativeTime}`}
      style={styles.row}
    >
      <Icon name={EXTREME_ICONS[extreme.type]} size={20} color={isPast ? color : 'primary'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {format.formatTime(timeMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${EXTREME_NAMES[extreme.type]} · ${relativeTime}`}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={color} isTabular>
        {format.formatHeight(extreme.heightM)}
      </AppText>
    </View>
  );
}

interface ExtremesTableProps extends Omit<ExtremeRowProps, 'extreme'> {
  day: ForecastDay;
}

/** The day's highs and lows, then its daylight. */
export function ExtremesTable({ day, format, nowMs }: ExtremesTableProps): ReactNode {
  return (
    <ListGroup>
      {day.extremes.map(extreme => (
        <ExtremeRow key={extreme.time} extreme={extreme} format={format} nowMs={nowMs} />
      ))}
      <View style={styles.row}>
        <Icon name="weather-sunset" size={20} color="textSecondary" />
        <AppText variant="detail" color="textSecondary" style={styles.texts}>
          {describeDaylight(format, day)}
        </AppText>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
