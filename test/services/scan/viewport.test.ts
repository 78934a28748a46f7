import fc from 'fast-check';
import { computeFrameRectangle, projectBox } from '../../../src/services/scan/viewport';

const TOLERANCE = 1e-9;

const viewSizes = fc.record({
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});

test('the frame covers any view', () => {
  fc.assert(
    fc.property(viewSizes, viewSize => {
      const { left, top, width, height } = computeFrameRectangle(viewSize);

      expect(Math.max(left, top)).toBeCloseTo(0);
      expect(left + width).toBeGreaterThan(viewSize.width - TOLERANCE);
      expect(top + height).toBeGreaterThan(viewSize.height - TOLERANCE);
    }),
  );
});

test('a square in the frame is a square in any view', () => {
  fc.assert(
    fc.property(viewSizes, viewSize => {
      const { width, height } = projectBox({ x: 0.1, y: 0.2, w: 72 / 720, h: 72 / 1280 }, viewSize);

      expect(width).toBeCloseTo(height);
    }),
  );
});
