import { memo } from 'react';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import type { Plot } from '../../components/tides/plot';
import type { TideExtreme } from '../../models/TideExtreme';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { colors, fonts } from '../../styles';
import { LABEL_HEIGHT, layOutLabels } from './layOutLabels';

const FONT_SIZE = 13;
/** An upper bound on the mean width of a label's characters. SVG cannot measure text. */
const CHARACTER_WIDTH = 8.5;
const DESCENDER_HEIGHT = 3;

interface ExtremeLabelsProps {
  plot: Plot;
  extremes: readonly TideExtreme[];
  format: TideFormatter;
}

/** SVG content. The labels keep their size with large text; the table below repeats them. */
export const ExtremeLabels = memo(function ExtremeLabels({
  plot,
  extremes,
  format,
}: ExtremeLabelsProps) {
  const listLines = ({ time, heightM }: TideExtreme): string[] => [
    format.formatTime(Date.parse(time)),
    format.formatHeight(heightM),
  ];
  const measureWidth = (extreme: TideExtreme): number =>
    CHARACTER_WIDTH * Math.max(...listLines(extreme).map(line => line.length));

  return (
    <G fill={colors.textOnDark}>
      {extremes.map(({ time }) => {
        const { x, y } = plot.getPoint(Date.parse(time));
        return <Circle key={time} cx={x} cy={y} r={3.5} />;
      })}
      {layOutLabels(plot, extremes, measureWidth).flatMap(({ extreme, left, top, width }) =>
        listLines(extreme).map((line, lineIndex) => (
          <SvgText
            key={`${extreme.time} ${lineIndex}`}
            x={left + width / 2}
            y={top + ((lineIndex + 1) * LABEL_HEIGHT) / 2 - DESCENDER_HEIGHT}
            textAnchor="middle"
            fontSize={FONT_SIZE}
            fontFamily={lineIndex === 0 ? fonts.bold : fonts.medium}
          >
            {line}
          </SvgText>
        )),
      )}
    </G>
  );
});
