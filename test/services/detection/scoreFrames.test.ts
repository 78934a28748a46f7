import { scoreFrames } from '../../../scripts/detection/scoreFrames';
import type { Box } from '../../../src/models/Detection';

const BOX = { x: 0.1, y: 0.1, w: 0.2, h: 0.2 };

function scoreBoxes(detectedBoxes: Box[], sensitivity = 0.6) {
  const detections = detectedBoxes.map(box => ({ box, confidence: 0.7, estDistanceM: 0.2 }));
  return scoreFrames(
    [{ size: { width: 100, height: 100 }, boxes: [BOX], detections }],
    sensitivity,
  );
}

describe('scoreFrames', () => {
  it('counts a second box on one tooth as a false positive', () => {
    expect(scoreBoxes([BOX, BOX])).toMatchObject({
      recall: 1,
      precision: 0.5,
      falsePositivesPerFrame: 1,
    });
  });

  it('does not match a box that barely overlaps the tooth', () => {
    expect(scoreBoxes([{ ...BOX, x: 0.25 }])).toMatchObject({ recall: 0, precision: 0 });
  });

  it('ignores detections below the sensitivity', () => {
    expect(scoreBoxes([BOX], 0.8)).toMatchObject({ recall: 0, falsePositivesPerFrame: 0 });
  });

  it("measures the error of the box's longer side", () => {
    expect(scoreBoxes([{ ...BOX, w: 0.22 }]).sizeError).toBeCloseTo(0.1);
  });
});
