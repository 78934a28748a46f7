import type { TideCurve } from '../../models/TideCurve';
import type { TideExtreme } from '../../models/TideExtreme';

export interface TideStation {
  id: string;
  /** Internal. No screen shows it. */
  name: string;
  /** The abbreviation of the chart datum, such as "MLLW". */
  datum: string;
  /** True outside the US, where predictions differ more from the official tables. */
  isApproximate: boolean;
}

/** The predictions cover `days` × 24 hours from `startMs`, which defaults to the current time. */
export interface TideSource {
  /** Resolves null when no station lies within 50 km. */
  findStation(lat: number, lng: number): Promise<TideStation | null>;
  /** In time order, alternating between high and low. Rejects when there is no station. */
  getExtremes(lat: number, lng: number, days: number, startMs?: number): Promise<TideExtreme[]>;
  /** Rejects when there is no station. */
  getCurve(lat: number, lng: number, days: number, startMs?: number): Promise<TideCurve>;
}
