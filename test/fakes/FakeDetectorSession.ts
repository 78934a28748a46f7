import type { Box } from '../../src/models/Detection';
import type { DetectorSession, InputFrame } from '../../src/services/detection';

export interface FakeTooth {
  box: Box;
  confidence: number;
}

/** Reports `teeth` in every frame, whatever its pixels. */
export class FakeDetectorSession implements DetectorSession {
  teeth: FakeTooth[] = [];
  inferenceMs = 20;
  maxConcurrentRunCount = 0;
  private concurrentRunCount = 0;

  run = jest.fn(async ({ width, height }: InputFrame): Promise<Float32Array> => {
    const rows = this.teeth.flatMap(({ box: { x, y, w, h }, confidence }) => [
      x * width,
      y * height,
      (x + w) * width,
      (y + h) * height,
      confidence,
    ]);
    this.concurrentRunCount += 1;
    this.maxConcurrentRunCount = Math.max(this.maxConcurrentRunCount, this.concurrentRunCount);
    await new Promise(resolve => setTimeout(resolve, this.inferenceMs));
    this.concurrentRunCount -= 1;
    return Float32Array.from(rows);
  });

  release = jest.fn(async () => {});
}
