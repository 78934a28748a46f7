import fc from 'fast-check';

import type { Detection } from '../../../src/models/Detection';
import {
  createTrackerState,
  type TrackerUpdate,
  updateTracks,
} from '../../../src/services/detection';

const FRAME_INTERVAL_MS = 100;

function createDetection(x: number, y: number, side = 0.1): Detection {
  return { box: { x, y, w: side, h: side }, confidence: 0.9, estDistanceM: 0.25 };
}

function repeatFrame(frameCount: number, ...detections: Detection[]): Detection[][] {
  return Array.from({ length: frameCount }, () => detections);
}

function trackFrames(frames: Detection[][], intervalMs = FRAME_INTERVAL_MS): TrackerUpdate[] {
  let state = createTrackerState();
  return frames.map((detections, index) => {
    const update = updateTracks(state, detections, index * intervalMs);
    state = update.state;
    return update;
  });
}

function listAlertFrames(updates: TrackerUpdate[]): number[] {
  return updates.flatMap(({ shouldAlert }, index) => (shouldAlert ? [index] : []));
}

function listTrackIds(updates: TrackerUpdate[]): number[] {
  return [...new Set(updates.flatMap(({ tracks }) => tracks.map(({ id }) => id)))];
}

const TOOTH = createDetection(0.2, 0.2);
const OTHER_TOOTH = createDetection(0.7, 0.7);

describe('alerts', () => {
  it('alerts once, on the third frame, for a tooth that stays in view', () => {
    expect(listAlertFrames(trackFrames(repeatFrame(60, TOOTH)))).toEqual([2]);
  });

  it.each([
    [0.65, 0.25, 2],
    [0.9, 0.8, 2],
    [0.65, 0.8, 7],
  ])('at confidence %f and %f m, alerts on frame %i', (confidence, estDistanceM, expectedFrame) => {
    const frames = repeatFrame(20, { ...TOOTH, confidence, estDistanceM });

    expect(listAlertFrames(trackFrames(frames))).toEqual([expectedFrame]);
  });

  it('alerts on a device that manages only 2 frames a second', () => {
    expect(listAlertFrames(trackFrames(repeatFrame(10, TOOTH), 500))).toEqual([2]);
  });

  it('does not alert again for a tooth that is lost for a second', () => {
    const frames = [...repeatFrame(20, TOOTH), ...repeatFrame(10), ...repeatFrame(10, TOOTH)];

    expect(listAlertFrames(trackFrames(frames))).toEqual([2]);
  });

  it('alerts again for a tooth that returns after three seconds', () => {
    const frames = [...repeatFrame(5, TOOTH), ...repeatFrame(30), ...repeatFrame(5, TOOTH)];

    expect(listAlertFrames(trackFrames(frames))).toEqual([2, 37]);
  });

  it.each([
    [14, [2]],
    [15, [2, 17]],
  ])('with a second tooth %i frames later, alerts on frames %j', (delay, expectedFrames) => {
    const frames = [...repeatFrame(delay, TOOTH), ...repeatFrame(20, TOOTH, OTHER_TOOTH)];

    expect(listAlertFrames(trackFrames(frames))).toEqual(expectedFrames);
  });

  it('never alerts on false positives that last one frame', () => {
    const position = fc.double({ min: 0, max: 0.9, noNaN: true });
    const flash = fc.tuple(position, position, fc.integer({ min: 3, max: 10 }));
    fc.assert(
      fc.property(fc.array(flash), flashes => {
        const frames = flashes.flatMap(([x, y, gap]) => [
          [createDetection(x, y)],
          ...repeatFrame(gap),
        ]);

        expect(listAlertFrames(trackFrames(frames))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('does not alert on a false positive that appears in every other frame', () => {
    const frames = Array.from({ length: 40 }, (_, index) => (index % 2 === 0 ? [TOOTH] : []));

    expect(listAlertFrames(trackFrames(frames))).toEqual([]);
  });

  it('needs one more detection for each missed frame before the alert', () => {
    const frames = [[TOOTH], [], ...repeatFrame(5, TOOTH)];

    expect(listAlertFrames(trackFrames(frames))).toEqual([4]);
  });

  it('alerts on the third steady frame, however long the tooth flickered before', () => {
    const flicker = Array.from({ length: 20 }, () => [[TOOTH], [], []]).flat();

    expect(listAlertFrames(trackFrames([...flicker, ...repeatFrame(5, TOOTH)]))).toEqual([62]);
  });

  it('does not join false positives that jump about in consecutive frames', () => {
    const frames = [0.4, 0.55, 0.35, 0.6, 0.38].map(x => [createDetection(x, 0.5, 0.04)]);

    expect(listAlertFrames(trackFrames(frames))).toEqual([]);
  });
});

describe('tracks', () => {
  it('shows no box before the tooth is confirmed', () => {
    expect(trackFrames(repeatFrame(3, TOOTH)).map(({ tracks }) => tracks.length)).toEqual([
      0, 0, 1,
    ]);
  });

  it('keeps a box for three missed frames', () => {
    const updates = trackFrames([...repeatFrame(3, TOOTH), ...repeatFrame(4)]).slice(3);

    expect(updates.map(({ tracks }) => tracks.length)).toEqual([1, 1, 1, 0]);
  });

  it('moves a missed box with the camera', () => {
    const frames = [0.1, 0.15, 0.2, 0.25, 0.3, 0.35].map(x => [createDetection(x, 0.5)]);

    expect(trackFrames([...frames, []])[6].tracks[0].box.x).toBeCloseTo(0.4, 2);
  });

  it('damps the jitter of a still tooth', () => {
    const frames = Array.from({ length: 20 }, (_, index) => [
      createDetection(0.5 + 0.004 * (index % 2), 0.5),
    ]);

    const positions = trackFrames(frames)
      .slice(10)
      .map(({ tracks }) => tracks[0].box.x);

    expect(Math.max(...positions) - Math.min(...positions)).toBeLessThan(0.002);
  });

  it('keeps one track per distant tooth at any steady pan', () => {
    const step = fc.double({ min: -0.07, max: 0.07, noNaN: true });
    fc.assert(
      fc.property(step, step, (stepX, stepY) => {
        const frames = Array.from({ length: 7 }, (_, index) =>
          [0.43, 0.48, 0.55].map(start =>
            createDetection(start + stepX * index, start + stepY * index, 0.03),
          ),
        );

        expect(listTrackIds(trackFrames(frames))).toEqual([1, 2, 3]);
      }),
      { seed: 1 },
    );
  });

  it('leaves the previous state unchanged', () => {
    const { state } = trackFrames(repeatFrame(3, TOOTH))[2];
    const snapshot = JSON.stringify(state);

    updateTracks(state, [OTHER_TOOTH], 300);

    expect(JSON.stringify(state)).toBe(snapshot);
  });
});
