import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Badge, Notice, SeaGradient } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useTideFormatter } from '../../hooks/useTideFormatter';
import type { Forecast } from '../../services/tides/buildForecast';
import { describeDatum, describeLastUpdate } from '../../services/tides/describeForecast';
import { findBestWindow } from '../../services/tides/huntWindows';
import { colors, spacing } from '../../styles';
import { HOUR_MS } from '../../utils/time';
import { DayStrip } from './DayStrip';
import { DayWindows } from './DayWindows';
import { ExtremesTable } from './ExtremesTable';
import { TideReadout } from './TideReadout';
import { useChartSelection } from './useChartSelection';
import { WeekChart } from './WeekChart';

interface ForecastViewProps {
  address: string;
  forecast: Forecast;
  nowMs: number;
}

export function ForecastView({ address, forecast, nowMs }: ForecastViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const format = useTideFormatter(forecast.timeZone);
  const selection = useChartSelection(forecast.days);
  const day = forecast.days[selection.dayIndex];
  const bestWindow = findBestWindow(forecast.windows, nowMs);
  // Clocks change at night, so the zone is named for midday.
  const middayMs = day.startMs + 12 * HOUR_MS;
  const beachTime = `Beach time (${format.formatZoneName(middayMs)})`;

  return (
    <ScrollView bounces={false} scrollEnabled={!selection.isScrubbing} style={styles.scroll}>
      <View style={styles.sea}>
        <SeaGradient top="primaryDark" />
        <View style={styles.place}>
          <AppText variant="caption" color="textSecondaryOnDark" isCentered>
            {address}
          </AppText>
          {format.differsFromPhone(middayMs) && (
            <Badge text={beachTime} icon="clock-outline" tone="overlay" />
          )}
        </View>
        <TideReadout forecast={forecast} format={format} nowMs={nowMs} selection={selection} />
        <WeekChart forecast={forecast} format={format} nowMs={nowMs} selection={selection} />
      </View>
      <DayStrip
        days={forecast.days}
        bestWindow={bestWindow}
        format={format}
        selection={selection}
      />
      <View style={[styles.sections, { paddingBottom: insets.bottom + spacing.lg }]}>
        <DayWindows day={day} bestWindow={bestWindow} format={format} nowMs={nowMs} />
        <ExtremesTable day={day} format={format} nowMs={nowMs} />
        {forecast.isApproximate && (
          <Notice message="Tides outside the US are approximate. Times can differ from the official tables by half an hour or more." />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {[
            describeDatum(forecast.datum),
            `${beachTime} · Not for navigation`,
            describeLastUpdate(formatter, forecast.fetchedAt, nowMs),
          ].join('\n')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { backgroundColor: colors.background },
  sea: { backgroundColor: colors.primaryDark },
  place: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  sections: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
