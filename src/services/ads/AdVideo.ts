/** Props of the view that plays an ad's video. It fills its parent and has no controls. */
export interface AdVideoProps {
  url: string;
  isPaused: boolean;
  isMuted: boolean;
  onLoad(durationSec: number): void;
  onProgress(positionSec: number): void;
  onEnd(): void;
  onError(): void;
}
