import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, Icon, Touchable } from '../../components/common';
import { createPlot } from '../../components/tides/plot';
import { NowMarker, TideGraph } from '../../components/tides/TideGraph';
import { useFormatter } from '../../hooks/useFormatter';
import { useTideFormatter } from '../../hooks/useTideFormatter';
import type { Forecast } from '../../services/tides/buildForecast';
import { describeExtremes, describeLastUpdate } from '../../services/tides/describeForecast';
import { colors, spacing } from '../../styles';
import { describeBestWindow, describeNextWindow } from './describeWindows';
import { ExtremeColumns } from './ExtremeColumns';

const CURVE_FRAME = { height: 94, topInset: 18, bottomInset: 18 };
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
  const bestWindow = describeBestWindow(format, forecast, nowMs);
  const footnotes = [
    format.differsFromPhone(nowMs) && `Tides are in beach time (${format.formatZoneName(nowMs)})`,
    forecast.isApproximate && 'Approximate outside the US',
    describeLastUpdate(formatter, forecast.fetchedAt, nowMs),
  ].filter(Boolean);
  const extremes = `Today: ${describeExtremes(format, today)}`;

  return (
    <Touchable
      label={[caption, headline, extremes, bestWindow, ...footnotes].filter(Boolean).join('. ')}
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
      <View style={styles.footer}>
        {bestWindow !== null && (
          <View style={styles.bestWindow}>
            <Icon name="star" size={16} color="accentText" />
            <AppText variant="captionStrong" style={styles.bestWindowText}>
              {bestWindow}
            </AppText>
          </View>
        )}
        <AppText variant="caption" color="textSecondary">
          {footnotes.join('\n')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  bestWindow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bestWindowText: { flex: 1 },
  footer: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
