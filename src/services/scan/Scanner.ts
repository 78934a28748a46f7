import { SECOND_MS } from '../../utils/time';
import {
  createTrackerState,
  type DetectionOptions,
  type DetectorSession,
  detectTeeth,
  type FrameSize,
  type Track,
  updateTracks,
} from '../detection';
import type { Unsubscribe } from '../platform/Lifecycle';
import type { Camera, Point } from './Camera';
import { isBoxInView } from './viewport';

/** A higher rate only heats the phone. */
const MAX_INFERENCES_PER_SEC = 15;
const MIN_FRAME_INTERVAL_MS = Math.ceil(SECOND_MS / MAX_INFERENCES_PER_SEC);

/** A frame can fail while the camera restarts. This many failures in a row stop the scan. */
const MAX_FAILURE_COUNT = 3;

/** The ground's movement is not extrapolated over a longer inference. */
const MAX_LEAD_MS = 250;

const NO_TRACKS: Track[] = [];

interface ScanOptions extends DetectionOptions {
  camera: Pick<Camera, 'readFrame'>;
  session: DetectorSession;
  viewSize: FrameSize;
  /** Receives the newly confirmed tooth. */
  onAlert(track: Track): void;
  onError(error: unknown): void;
}

function waitUntil(timeMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, Math.max(0, timeMs - performance.now())));
}

/** Moves `track` to where its tooth lies by now, since the feed kept moving during the inference. */
function extrapolateTrack(track: Track, velocity: Point, inferenceMs: number): Track {
  const leadMs = Math.min(MAX_LEAD_MS, inferenceMs);
  const { box } = track;
  return {
    ...track,
    box: { ...box, x: box.x + velocity.x * leadMs, y: box.y + velocity.y * leadMs },
  };
}

/**
 * The frame loop, and the store of its tracks. It asks for a frame only when the previous inference
 * has finished, so inferences never overlap and frames never queue.
 */
export class Scanner {
  private trackerState = createTrackerState();
  private tracks = NO_TRACKS;
  private lastInference: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  getTracks = (): Track[] => this.tracks;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Scans until `signal` aborts. Tracks carry over to the next call, unless they are cleared. */
  async scan(options: ScanOptions, signal: AbortSignal): Promise<void> {
    await this.waitUntilIdle();
    let failureCount = 0;
    while (!signal.aborted) {
      const startMs = performance.now();
      try {
        await this.processNextFrame(options, signal);
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (failureCount === MAX_FAILURE_COUNT && !signal.aborted) {
          options.onError(error);
          return;
        }
      }
      await waitUntil(startMs + MIN_FRAME_INTERVAL_MS);
    }
  }

  /** Resolves when no inference is running. One can outlast the scan that started it. */
  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.lastInference]);
  }

  /** Forgets every tooth. The alert cooldown keeps running. */
  clearTracks(): void {
    this.trackerState = { ...createTrackerState(), lastAlertMs: this.trackerState.lastAlertMs };
    this.publishTracks(NO_TRACKS);
  }

  private async processNextFrame(options: ScanOptions, signal: AbortSignal): Promise<void> {
    const frame = await options.camera.readFrame();
    if (signal.aborted) {
      return;
    }
    const frameTimeMs = performance.now();
    const inference = detectTeeth(options.session, frame, options);
    this.lastInference = inference;
    const detections = await inference;
    if (signal.aborted) {
      return;
    }

    const inferenceMs = performance.now() - frameTimeMs;
    const visibleDetections = detections.filter(({ box }) => isBoxInView(box, options.viewSize));
    const update = updateTracks(this.trackerState, visibleDetections, frameTimeMs);
    const newTrack = update.tracks.find(({ id }) => !this.tracks.some(track => track.id === id));
    this.trackerState = update.state;
    this.publishTracks(
      update.tracks.map(track => extrapolateTrack(track, update.state.velocity, inferenceMs)),
    );
    if (update.shouldAlert && newTrack) {
      options.onAlert(newTrack);
    }
  }

  private publishTracks(tracks: Track[]): void {
    // One shared empty array lets React skip the render while no tooth is in view.
    this.tracks = tracks.length > 0 ? tracks : NO_TRACKS;
    this.listeners.forEach(listener => listener());
  }
}
