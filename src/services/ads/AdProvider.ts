export type AdResult = 'completed' | 'dismissed';

export interface AdProvider {
  /** Loads an ad for the next `show`. It never rejects. */
  isAvailable(): Promise<boolean>;
  /** Resolves `completed` only after playback to the end. Rejects when the ad cannot be played. */
  show(): Promise<AdResult>;
}
