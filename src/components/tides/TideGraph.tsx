import { memo, type ReactNode, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { TimeSpan } from '../../models/TimeSpan';
import { clipSpans } from '../../services/tides/timeSpans';
import { colors } from '../../styles';
import { createAreaPath, createLinePath, type Plot, type Point } from './plot';

const TONES = {
  onLight: { line: colors.primary, water: colors.primary, waterOpacity: 0.26, lineWidth: 2.5 },
  onDark: {
    line: colors.secondaryOnDark,
    water: colors.secondary,
    waterOpacity: 0.48,
    lineWidth: 3,
  },
};

interface TideGraphProps {
  plot: Plot;
  windows: readonly TimeSpan[];
  tone: keyof typeof TONES;
}

/** SVG content: the water, the curve, and a band for each hunting window. */
export const TideGraph = memo(function TideGraph({ plot, windows, tone }: TideGraphProps) {
  const [waterId, windowId] = [useId(), useId()];
  const { line, water, waterOpacity, lineWidth } = TONES[tone];
  const points = plot.listPoints(plot.span);
  const windowLines = clipSpans(windows, plot.span).map(plot.listPoints);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient
          id={waterId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={plot.topInset}
          x2={0}
          y2={plot.height}
        >
          <Stop offset={0} stopColor={water} stopOpacity={waterOpacity} />
          <Stop offset={1} stopColor={water} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={windowId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.48} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(points, plot.height)} fill={`url(#${waterId})`} />
      <Path d={createLinePath(points)} stroke={line} strokeWidth={lineWidth} />
      {windowLines.map((linePoints, index) => (
        <G key={index}>
          <Path d={createAreaPath(linePoints, plot.height)} fill={`url(#${windowId})`} />
          <Path d={createLinePath(linePoints)} stroke={colors.accent} strokeWidth={lineWidth + 2} />
        </G>
      ))}
    </G>
  );
});

/** SVG content: the dot that marks the present on the curve. */
export function NowMarker({ point, color }: { point: Point; color: string }): ReactNode {
  return (
    <G fill={color}>
      <Circle cx={point.x} cy={point.y} r={11} fillOpacity={0.25} />
      <Circle cx={point.x} cy={point.y} r={6} />
    </G>
  );
}
