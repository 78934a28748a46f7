import type { Coordinates } from '../../models/Coordinates';

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface LocationSource {
  /** Resolves a fresh fix. Rejects on timeout or without the permission; it never prompts. */
  getCurrentPosition(): Promise<Position>;
}
