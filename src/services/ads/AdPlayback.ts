import { SECOND_MS } from '../../utils/time';
import type { AdResult } from './AdProvider';

const STALL_TIMEOUT_MS = 10 * SECOND_MS;
/** The video's end event can arrive just after a press on Close, and must still count. */
const CLOSE_DELAY_MS = 250;

interface AdPlaybackOptions {
  videoUrl: string;
  /** Called once, when the first frames have played. */
  onStart?(): void;
}

/** One viewing of an ad. It turns the video's events, in any order, into exactly one result. */
export class AdPlayback {
  readonly videoUrl: string;
  /** Rejects when the video fails or stalls. */
  readonly result: Promise<AdResult>;

  private state: 'playing' | 'closing' | 'ended' = 'playing';
  private positionSec = 0;
  private isPaused = false;
  private timer?: ReturnType<typeof setTimeout>;
  private settleResult: (outcome: AdResult | Error) => void = () => {};

  constructor(private readonly options: AdPlaybackOptions) {
    this.videoUrl = options.videoUrl;
    this.result = new Promise((resolve, reject) => {
      this.settleResult = outcome =>
        outcome instanceof Error ? reject(outcome) : resolve(outcome);
    });
    this.restartStallTimer();
  }

  reportProgress(positionSec: number): void {
    if (this.state !== 'playing' || positionSec <= this.positionSec) {
      return;
    }
    if (this.positionSec === 0) {
      this.options.onStart?.();
    }
    this.positionSec = positionSec;
    this.restartStallTimer();
  }

  reportEnd(): void {
    this.finish(this.positionSec > 0 ? 'completed' : new Error('Ad video ended without playing'));
  }

  reportError(): void {
    this.finish(new Error('Ad video failed to play'));
  }

  /** A paused video makes no progress, which must not count as a stall. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (this.state === 'playing') {
      this.restartStallTimer();
    }
  }

  close(): void {
    if (this.state === 'playing') {
      this.state = 'closing';
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.finish('dismissed'), CLOSE_DELAY_MS);
    }
  }

  private restartStallTimer(): void {
    clearTimeout(this.timer);
    if (!this.isPaused) {
      this.timer = setTimeout(
        () => this.finish(new Error(`Ad video made no progress for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }
  }

  private finish(outcome: AdResult | Error): void {
    this.state = 'ended';
    clearTimeout(this.timer);
    this.settleResult(outcome);
  }
}
