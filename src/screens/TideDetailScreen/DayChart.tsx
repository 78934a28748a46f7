import { memo, useMemo } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { createPlot } from '../../components/tides/plot';
import { NowMarker, TideGraph } from '../../components/tides/TideGraph';
import type { Forecast, ForecastDay } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { colors, spacing } from '../../styles';
import { ExtremeLabels } from './ExtremeLabels';
import { LABEL_GAP, LABEL_HEIGHT } from './layOutLabels';
import { NightShading } from './NightShading';

const LABEL_INSET = LABEL_GAP + LABEL_HEIGHT;

interface DayChartProps {
  forecast: Forecast;
  day: ForecastDay;
  format: TideFormatter;
  width: number;
  height: number;
  /** Each is null unless it lies in `day`, so that the other days do not re-render. */
  nowMs: number | null;
  readingMs: number | null;
}

/** One page of the week's curve. Every page has the week's height scale. */
export const DayChart = memo(function DayChart({
  forecast,
  day,
  format,
  width,
  height,
  nowMs,
  readingMs,
}: DayChartProps) {
  const plot = useMemo(() => {
    const { curve, days } = forecast;
    const week = { startMs: days[0].startMs, endMs: days[days.length - 1].endMs };
    const insets = { topInset: LABEL_INSET, bottomInset: LABEL_INSET + spacing.md };
    return createPlot(curve, day, { width, height, ...insets }, week);
  }, [forecast, day, width, height]);
  const reading = readingMs === null ? null : plot.getPoint(readingMs);

  return (
    <Svg width={width} height={height}>
      <NightShading plot={plot} daylight={day.daylight} />
      <TideGraph plot={plot} windows={forecast.windows} tone="onDark" />
      <G opacity={reading ? 0.45 : 1}>
        <ExtremeLabels plot={plot} extremes={day.extremes} format={format} />
        {nowMs !== null && <NowMarker point={plot.getPoint(nowMs)} color={colors.textOnDark} />}
      </G>
      {reading && (
        <G stroke={colors.textOnDark}>
          <Line x1={reading.x} y1={0} x2={reading.x} y2={height} strokeWidth={1.5} />
          <Circle cx={reading.x} cy={reading.y} r={7} fill={colors.primaryDark} strokeWidth={3} />
        </G>
      )}
    </Svg>
  );
});
