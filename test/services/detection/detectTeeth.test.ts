import fc from 'fast-check';

import type { ScanMode } from '../../../src/models/Detection';
import { detectTeeth, type InputFrame } from '../../../src/services/detection';

const FRAME: InputFrame = {
  pixels: new Uint8Array(),
  width: 720,
  height: 1280,
  focalLengthPx: 960,
};

/** Each row holds left, top, right, bottom and confidence, as the model's output does. */
function detectFromRows(rows: number[][], mode: ScanMode = 'premium', sensitivity = 0.6) {
  const session = { run: async () => new Float32Array(rows.flat()), release: async () => {} };
  return detectTeeth(session, FRAME, { mode, sensitivity });
}

describe('detectTeeth', () => {
  it('normalises a box by the frame size', async () => {
    const [{ box }] = await detectFromRows([[180, 320, 360, 640, 0.9]]);

    expect(box).toEqual({ x: 0.25, y: 0.25, w: 0.25, h: 0.25 });
  });

  it("estimates the distance from the box's longer side in pixels", async () => {
    const [{ estDistanceM }] = await detectFromRows([[0, 0, 144, 100, 0.9]]);

    expect(estDistanceM).toBeCloseTo(0.2);
  });

  it.each([
    ['basic', 97, 1],
    ['basic', 95, 0],
    ['premium', 25, 1],
    ['premium', 23, 0],
  ] as const)('in %s, a box of %i px gives %i detections', async (mode, sidePx, expectedCount) => {
    expect(await detectFromRows([[0, 0, sidePx, sidePx, 0.9]], mode)).toHaveLength(expectedCount);
  });

  it('drops a box below the sensitivity', async () => {
    expect(await detectFromRows([[0, 0, 100, 100, 0.75]], 'premium', 0.8)).toEqual([]);
  });

  it('keeps the more confident of two boxes on one tooth', async () => {
    const detections = await detectFromRows([
      [0, 0, 100, 100, 0.75],
      [20, 20, 120, 120, 0.875],
    ]);

    expect(detections.map(({ confidence }) => confidence)).toEqual([0.875]);
  });

  it('drops a box on the crown of a larger tooth', async () => {
    const detections = await detectFromRows([
      [0, 0, 300, 300, 0.875],
      [80, 0, 220, 160, 0.75],
    ]);

    expect(detections.map(({ confidence }) => confidence)).toEqual([0.875]);
  });

  it("keeps a small tooth in the corner of a large tooth's box", async () => {
    const rows = [
      [0, 0, 300, 300, 0.9],
      [0, 0, 60, 60, 0.9],
    ];

    expect(await detectFromRows(rows)).toHaveLength(2);
  });

  it('keeps two teeth that touch', async () => {
    const rows = [
      [0, 0, 100, 100, 0.9],
      [70, 0, 170, 100, 0.9],
    ];

    expect(await detectFromRows(rows)).toHaveLength(2);
  });

  it('returns only boxes that have an area inside the frame', async () => {
    const coordinate = fc.oneof(fc.integer({ min: -500, max: 2000 }), fc.constant(NaN));
    const row = fc.tuple(coordinate, coordinate, coordinate, coordinate, fc.constant(0.9));
    await fc.assert(
      fc.asyncProperty(fc.array(row), async rows => {
        for (const { box } of await detectFromRows(rows)) {
          expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
          expect(Math.min(box.w, box.h)).toBeGreaterThan(0);
          expect(Math.max(box.x + box.w, box.y + box.h)).toBeLessThanOrEqual(1);
        }
      }),
      { seed: 1 },
    );
  });
});
