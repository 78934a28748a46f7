import type { Plot } from '../../components/tides/plot';
import type { TideExtreme } from '../../models/TideExtreme';

/** Two lines: the time and the height. */
export const LABEL_HEIGHT = 32;
/** The distance between a label and the curve. It clears the marker of the present. */
export const LABEL_GAP = 10;
const EDGE_MARGIN = 4;

export interface LabelBox {
  extreme: TideExtreme;
  left: number;
  top: number;
  width: number;
}

/** Centres the box on the extreme, and moves it above or below all of the curve that it spans. */
function createLabelBox(plot: Plot, extreme: TideExtreme, width: number): LabelBox {
  const centredLeft = plot.getPoint(Date.parse(extreme.time)).x - width / 2;
  const left = Math.min(plot.width - EDGE_MARGIN - width, Math.max(EDGE_MARGIN, centredLeft));
  const spannedYs = plot
    .listPoints({ startMs: plot.getTimeMs(left), endMs: plot.getTimeMs(left + width) })
    .map(point => point.y);
  const top =
    extreme.type === 'high'
      ? Math.min(...spannedYs) - LABEL_GAP - LABEL_HEIGHT
      : Math.max(...spannedYs) + LABEL_GAP;
  return { extreme, left, top, width };
}

function isOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    Math.abs(first.top - second.top) < LABEL_HEIGHT
  );
}

/** Ranks lower lows and higher highs first. */
const getRank = ({ type, heightM }: TideExtreme): number => (type === 'low' ? heightM : -heightM);

/**
 * Boxes that touch neither the curve nor each other. Where a double low or high has no room for
 * both labels, the lesser one is left to the table.
 */
export function layOutLabels(
  plot: Plot,
  extremes: readonly TideExtreme[],
  measureWidth: (extreme: TideExtreme) => number,
): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const extreme of [...extremes].sort((first, second) => getRank(first) - getRank(second))) {
    const box = createLabelBox(plot, extreme, measureWidth(extreme));
    if (!boxes.some(other => isOverlapping(box, other))) {
      boxes.push(box);
    }
  }
  return boxes;
}
