import { type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Plot } from '../../components/tides/plot';
import type { TimeSpan } from '../../models/TimeSpan';
import { invertSpans } from '../../services/tides/timeSpans';
import { colors } from '../../styles';

interface NightShadingProps {
  plot: Plot;
  daylight: readonly TimeSpan[];
}

/** SVG content. It fades out at the top, so that the chart blends into the header. */
export function NightShading({ plot, daylight }: NightShadingProps): ReactNode {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.overlay} stopOpacity={0} />
          <Stop offset={0.4} stopColor={colors.overlay} stopOpacity={0.36} />
          <Stop offset={1} stopColor={colors.overlay} stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      {invertSpans(daylight, plot.span).map(({ startMs, endMs }) => {
        const left = plot.getPoint(startMs).x;
        const width = plot.getPoint(endMs).x - left;
        return (
          <Rect
            key={startMs}
            x={left}
            width={width}
            height={plot.height}
            fill={`url(#${gradientId})`}
          />
        );
      })}
    </G>
  );
}
