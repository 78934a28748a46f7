import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, Touchable } from '../../components/common';
import { createPlot } from '../../components/tides/plot';
import { NowMarker, TideGraph } from '../../components/tides/TideGraph';
import { useFormatter } from '../../hooks/useFormatter';
import { useTideFormatter } from '../../hooks/useTideFormatter';
import type { Forecast } from '../../services/tides/buildForecast';
import { describeExtremes, describeLastUpdate } from '../../services/tides/describeForecast';
import { colors, spacing } from '../../styles';
import { describeNextWindow } from './describeNextWindow';
import { ExtremeColumns } from './ExtremeColumns';

const CURVE_FRAME = { height: 88, topInset: 14, bottomInset: 18 };
/** The list's padding on both sides of a card. */
const CARD_MARGIN = 2 * spacing.lg;

interface CardForecastProps {
  forecast: Forecast;
  nowMs: number;
  onPress: () => void;
}

/** The body of a card: the next window, today's curve and today's extremes. */
export function CardForecast({ forecast, nowMs, onPress }: CardForecastProps): ReactNode {
  const formatter = useFormatter();
  const format = useTideFormatter(forecast.timeZone);
  const width = useWindowDimensions().width - CARD_MARGIN;
  const [today] = forecast.days;
  const plot = useMemo(
    () => createPlot(forecast.curve, today, { ...CURVE_FRAME, width }),
    [forecast.curve, today, width],
  );

  const { hasWindow, caption, headline } = describeNextWindow(format, forecast, nowMs);
  const footnote = [
    describeLastUpdate(formatter, forecast.fetchedAt, nowMs),
    format.differsFromPhone(nowMs) && `Tides in beach time (${format.formatZoneName(nowMs)})`,
    forecast.isApproximate && 'Approximate',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={`${caption}, ${headline}. Today: ${describeExtremes(format, today)}. ${footnote}`}
      accessibilityHint="Opens the week's tides"
      onPress={onPress}
      style={styles.body}
    >
      <View style={styles.inset}>
        <AppText variant="captionStrong" color={hasWindow ? 'accentText' : 'textSecondary'}>
          {caption}
        </AppText>
        <AppText variant="subtitle">{headline}</AppText>
      </View>
      <Svg width={plot.width} height={plot.height}>
        <TideGraph plot={plot} windows={forecast.windows} tone="onLight" />
        <NowMarker point={plot.getPoint(nowMs)} color={colors.primary} />
      </Svg>
      <ExtremeColumns extremes={today.extremes} format={format} nowMs={nowMs} />
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {footnote}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  footnote: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
