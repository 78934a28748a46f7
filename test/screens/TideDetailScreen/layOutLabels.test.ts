import fc from 'fast-check';
import { createPlot, type Plot } from '../../../src/components/tides/plot';
import {
  LABEL_GAP,
  LABEL_HEIGHT,
  type LabelBox,
  layOutLabels,
} from '../../../src/screens/TideDetailScreen/layOutLabels';
import { fetchTides } from '../../../src/services/tides/fetchTides';
import { getHeightM } from '../../../src/services/tides/tideCurves';
import { containsTime } from '../../../src/services/tides/timeSpans';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time';
import { createFakeTideSource } from '../../fakes/createFakeTideSource';
import { createExtreme, FOLLY_PIER } from '../../helpers/tides';

const DAY = { startMs: 0, endMs: DAY_MS };
const INSET = LABEL_GAP + LABEL_HEIGHT;
const FRAME = { height: 180, topInset: INSET, bottomInset: INSET };
const ROUNDING_TOLERANCE = 1e-6;

/** Far more crowded and irregular than a real tide. */
const charts = fc.record({
  heightsM: fc.array(
    fc.integer({ min: -100, max: 900 }).map(heightCm => heightCm / 100),
    { minLength: 25, maxLength: 25 },
  ),
  turns: fc.array(fc.tuple(fc.constantFrom('high' as const, 'low' as const), fc.nat(DAY_MS - 1)), {
    minLength: 1,
    maxLength: 9,
  }),
  width: fc.integer({ min: 320, max: 430 }),
  labelWidth: fc.integer({ min: 40, max: 100 }),
});

function checkAnyChart(check: (boxes: LabelBox[], plot: Plot) => void) {
  fc.assert(
    fc.property(charts, ({ heightsM, turns, width, labelWidth }) => {
      const curve = { startMs: 0, stepMs: HOUR_MS, heightsM };
      const plot = createPlot(curve, DAY, { ...FRAME, width });
      const extremes = turns.map(([type, timeMs]) =>
        createExtreme(type, timeMs, getHeightM(curve, timeMs)),
      );
      const boxes = layOutLabels(plot, extremes, () => labelWidth);
      check(boxes, plot);
    }),
  );
}

test('no two labels overlap', () => {
  checkAnyChart(boxes => {
    const pairs = boxes.flatMap((box, index) => boxes.slice(0, index).map(other => [box, other]));
    for (const [box, other] of pairs) {
      const horizontalGap = Math.abs(box.left - other.left) - box.width;
      const verticalGap = Math.abs(box.top - other.top) - LABEL_HEIGHT;
      expect(Math.max(horizontalGap, verticalGap)).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    }
  });
});

test('the curve crosses no label', () => {
  checkAnyChart((boxes, plot) => {
    for (const { left, top, width } of boxes) {
      const crossings = Array.from({ length: width + 1 }, (_, offset) =>
        plot.getPoint(plot.getTimeMs(left + offset)),
      ).filter(({ y }) => y >= top && y <= top + LABEL_HEIGHT);
      expect(crossings).toEqual([]);
    }
  });
});

test('every label stays inside the chart', () => {
  checkAnyChart((boxes, plot) => {
    for (const { left, top, width } of boxes) {
      const margins = [left, top, plot.width - left - width, plot.height - top - LABEL_HEIGHT];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    }
  });
});

test('an ordinary day keeps all four labels on the narrowest phone', async () => {
  const tides = (await fetchTides(createFakeTideSource(), FOLLY_PIER, 0))!;
  const plot = createPlot(tides.curve, DAY, { ...FRAME, width: 320 });
  const extremes = tides.extremes.filter(({ time }) => containsTime(DAY, Date.parse(time)));

  expect(layOutLabels(plot, extremes, () => 85)).toHaveLength(4);
});
