import { Scanner } from '../../../src/services/scan/Scanner';
import { CAMERA_FRAME_SIZE } from '../../../src/services/scan/Camera';
import { FakeCamera } from '../../fakes/FakeCamera';
import { FakeDetectorSession } from '../../fakes/FakeDetectorSession';
import { createBlankFrame, createTooth, SETTLE_MS } from '../../helpers/scanning';

const ONE_FRAME_MS = 67;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a scan on a camera of 60 frames a second. */
function startScanner({ inferenceMs = 5 } = {}) {
  jest.useFakeTimers();
  const scanner = new Scanner();
  const camera = new FakeCamera();
  const session = new FakeDetectorSession();
  const callbacks = { onAlert: jest.fn(), onError: jest.fn() };
  camera.showScene(createBlankFrame);
  session.inferenceMs = inferenceMs;

  function startScan() {
    const controller = new AbortController();
    const options = { mode: 'basic', sensitivity: 0.6, viewSize: CAMERA_FRAME_SIZE } as const;
    scanner.scan({ camera, session, ...options, ...callbacks }, controller.signal);
    return controller;
  }

  return { scanner, camera, session, ...callbacks, startScan, controller: startScan() };
}

describe('the inference rate', () => {
  test.each([1, 30, 75])(
    'is 10 to 15 a second when an inference takes %i ms',
    async inferenceMs => {
      const { session } = startScanner({ inferenceMs });

      await advanceTime(10_000);

      expect(session.run.mock.calls.length).toBeGreaterThanOrEqual(100);
      expect(session.run.mock.calls.length).toBeLessThanOrEqual(150);
    },
  );
});

describe('a slow inference', () => {
  test('runs alone', async () => {
    const { session } = startScanner({ inferenceMs: 300 });

    await advanceTime(3000);

    expect(session.maxConcurrentRunCount).toBe(1);
  });

  test('queues no frames', async () => {
    const { camera } = startScanner({ inferenceMs: 3000 });

    await advanceTime(2000);

    expect(camera.readFrame).toHaveBeenCalledTimes(1);
  });

  test('runs alone when the scan restarts under it', async () => {
    const { session, controller, startScan } = startScanner({ inferenceMs: 300 });
    await advanceTime(100);

    controller.abort();
    startScan();
    await advanceTime(1000);

    expect(session.maxConcurrentRunCount).toBe(1);
  });

  test('does not alert when it finishes after the scan has stopped', async () => {
    const { session, controller, onAlert } = startScanner({ inferenceMs: 300 });
    session.teeth = [createTooth()];
    // The third inference, which would confirm the tooth, is running.
    await advanceTime(800);

    controller.abort();
    await advanceTime(1000);

    expect(session.run).toHaveBeenCalledTimes(3);
    expect(onAlert).not.toHaveBeenCalled();
  });
});

describe('a tooth that is missed for one frame', () => {
  async function missToothOnce() {
    const scan = startScanner();
    scan.session.teeth = [createTooth()];
    await advanceTime(2000);
    scan.session.run.mockResolvedValueOnce(new Float32Array());
    return scan;
  }

  test('keeps its box', async () => {
    const { scanner } = await missToothOnce();
    const boxCounts = new Set<number>();
    scanner.subscribe(() => boxCounts.add(scanner.getTracks().length));

    await advanceTime(SETTLE_MS);

    expect([...boxCounts]).toEqual([1]);
  });

  test('does not alert again', async () => {
    const { onAlert } = await missToothOnce();

    await advanceTime(SETTLE_MS);

    expect(onAlert).toHaveBeenCalledTimes(1);
  });
});

describe('a second tooth', () => {
  test.each([
    { delayMs: 1000, expectedAlertCount: 1 },
    { delayMs: 1600, expectedAlertCount: 2 },
  ])('after $delayMs ms makes $expectedAlertCount alerts in all', async testCase => {
    const { session, onAlert } = startScanner();
    session.teeth = [createTooth({ y: 0.2 })];
    await advanceTime(testCase.delayMs);

    session.teeth.push(createTooth({ y: 0.8 }));
    await advanceTime(SETTLE_MS);

    expect(onAlert).toHaveBeenCalledTimes(testCase.expectedAlertCount);
  });
});

test('a box is drawn where a moving tooth lies when the inference ends', async () => {
  const { scanner, camera, session } = startScanner({ inferenceMs: 100 });
  const startMs = Date.now();
  // The tooth crosses 3% of the frame during each inference.
  const getTooth = () => createTooth({ y: 0.1 + 0.0003 * (Date.now() - startMs) });
  camera.showScene(mode => {
    session.teeth = [getTooth()];
    return createBlankFrame(mode);
  });
  await advanceTime(2000);
  const errors: number[] = [];
  scanner.subscribe(() => errors.push(scanner.getTracks()[0].box.y - getTooth().box.y));

  await advanceTime(200);

  expect(errors[0]).toBeCloseTo(0, 2);
});

test('clearing the tracks does not cut the cooldown short', async () => {
  const { scanner, session, onAlert } = startScanner();
  session.teeth = [createTooth()];
  await advanceTime(SETTLE_MS);

  scanner.clearTracks();
  await advanceTime(SETTLE_MS);

  expect(onAlert).toHaveBeenCalledTimes(1);
});

describe('failed frames', () => {
  const error = new Error('Cannot resize the frame');

  test('one does not stop the scan', async () => {
    const { camera, session, onError } = startScanner();
    camera.readFrame.mockRejectedValueOnce(error);

    await advanceTime(5 * ONE_FRAME_MS);

    expect(onError).not.toHaveBeenCalled();
    expect(session.run).toHaveBeenCalledTimes(4);
  });

  test('a run of them is reported once', async () => {
    const { camera, onError } = startScanner();
    camera.readFrame.mockRejectedValue(error);

    await advanceTime(2000);

    expect(onError.mock.calls).toEqual([[error]]);
  });
});
