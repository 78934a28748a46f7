import fc from 'fast-check';

import { getInputSize } from '../../../src/services/detection';

const PHONE_FRAME = { width: 720, height: 1280 };

describe('getInputSize', () => {
  it('keeps every pixel of a phone frame in Premium', () => {
    expect(getInputSize('premium', PHONE_FRAME)).toEqual(PHONE_FRAME);
  });

  it('halves a phone frame in Basic', () => {
    expect(getInputSize('basic', PHONE_FRAME)).toEqual({ width: 360, height: 640 });
  });

  it('keeps the aspect ratio to within a pixel', () => {
    const side = fc.integer({ min: 500, max: 4000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const size = getInputSize('premium', { width, height });
        const scale = 1280 / Math.max(width, height);
        expect(Math.abs(size.width - width * scale)).toBeLessThan(1);
        expect(Math.abs(size.height - height * scale)).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });

  it('widens a strip to the smallest side that the model accepts', () => {
    expect(getInputSize('basic', { width: 4000, height: 10 })).toEqual({ width: 640, height: 64 });
  });
});
