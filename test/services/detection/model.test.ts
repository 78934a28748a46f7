import { statSync } from 'node:fs';

import sharp from 'sharp';

import { loadNodeDetectorSession, MODEL_PATH, readInputFrame } from '../../../scripts/detection';
import type { ScanMode } from '../../../src/models/Detection';
import {
  DEFAULT_SENSITIVITY,
  type DetectorSession,
  detectTeeth,
  getInputSize,
} from '../../../src/services/detection';
import { computeIou } from '../../../src/services/detection/boxes';
import labels from '../../fixtures/scenes/labels.json';

let session: DetectorSession;

beforeAll(async () => {
  session = await loadNodeDetectorSession();
});

afterAll(() => session.release());

async function detectInFixture(fileName: string, mode: ScanMode) {
  const frame = await readInputFrame(`test/fixtures/scenes/${fileName}`, mode);
  return detectTeeth(session, frame, { mode, sensitivity: DEFAULT_SENSITIVITY });
}

describe('the shipped model', () => {
  describe.each([
    ['tooth-20cm.jpg', 'basic', 0.2],
    ['tooth-20cm.jpg', 'premium', 0.2],
    ['tooth-60cm.jpg', 'premium', 0.6],
    ['tooth-110cm.jpg', 'premium', 1.1],
  ] as const)('on %s in %s', (fileName, mode, distanceM) => {
    it('draws one box, on the tooth', async () => {
      const [expectedBox] = labels.find(({ file }) => file === fileName)!.boxes;

      const detections = await detectInFixture(fileName, mode);

      expect(detections).toHaveLength(1);
      expect(computeIou(detections[0].box, expectedBox)).toBeGreaterThan(0.7);
    });

    it('estimates the distance to within 10%', async () => {
      const [{ estDistanceM }] = await detectInFixture(fileName, mode);

      expect(Math.abs(estDistanceM / distanceM - 1)).toBeLessThan(0.1);
    });
  });

  it.each(['basic', 'premium'] as const)(
    'finds a tooth as wide as most of the frame in %s',
    async mode => {
      const size = getInputSize(mode, { width: 720, height: 1280 });
      const closeUp = sharp('test/fixtures/scenes/tooth-20cm.jpg').extract({
        left: 370,
        top: 224,
        width: 180,
        height: 320,
      });
      const pixels = new Uint8Array(await closeUp.resize(size).raw().toBuffer());

      const detections = await detectTeeth(
        session,
        { ...size, pixels, focalLengthPx: 960 },
        { mode, sensitivity: DEFAULT_SENSITIVITY },
      );

      expect(detections.map(({ box }) => box.w)).toEqual([expect.closeTo(0.79, 1)]);
    },
  );

  it('ignores a tooth at 60 cm in Basic', async () => {
    expect(await detectInFixture('tooth-60cm.jpg', 'basic')).toEqual([]);
  });

  it.each(['basic', 'premium'] as const)('finds nothing among shells in %s', async mode => {
    expect(await detectInFixture('empty.jpg', mode)).toEqual([]);
  });

  it.each([
    [64, 64, 0],
    [1280, 720, 255],
    [481, 639, 128],
  ])('finds nothing in a %i x %i frame of level %i', async (width, height, level) => {
    const pixels = new Uint8Array(width * height * 3).fill(level);
    const frame = { pixels, width, height, focalLengthPx: 960 };

    expect(await detectTeeth(session, frame, { mode: 'premium', sensitivity: 0.5 })).toEqual([]);
  });

  it('is at most 3 MB', () => {
    expect(statSync(MODEL_PATH).size).toBeLessThanOrEqual(3_000_000);
  });
});
