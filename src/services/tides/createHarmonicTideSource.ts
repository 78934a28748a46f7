import type { TimeSpan } from '../../models/TimeSpan';
import { DAY_MS } from '../../utils/time';
import type { Clock } from '../platform/Clock';
import type { HarmonicStation } from './harmonicStations';
import { loadTideData } from './loadTideData';
import { predictCurve } from './predictCurve';
import { predictExtremes } from './predictExtremes';
import { MAX_STATION_DISTANCE_KM, selectStation } from './selectStation';
import type { TideSource } from './TideSource';

/** Predicts tides on the phone from the bundled harmonic constants. */
export function createHarmonicTideSource(clock: Clock): TideSource {
  async function findStation(lat: number, lng: number): Promise<HarmonicStation | null> {
    return selectStation(await loadTideData(), { lat, lng });
  }

  async function requireStation(lat: number, lng: number): Promise<HarmonicStation> {
    const station = await findStation(lat, lng);
    if (station === null) {
      // The message can reach a crash report, so it omits the coordinates.
      throw new Error(`No tide station within ${MAX_STATION_DISTANCE_KM} km of lat and lng`);
    }
    return station;
  }

  function createSpan(days: number, startMs = clock.getNowMs()): TimeSpan {
    return { startMs, endMs: startMs + days * DAY_MS };
  }

  return {
    findStation,
    getExtremes: async (lat, lng, days, startMs) =>
      predictExtremes(await requireStation(lat, lng), createSpan(days, startMs), clock.getNowMs()),
    getCurve: async (lat, lng, days, startMs) =>
      predictCurve(await requireStation(lat, lng), createSpan(days, startMs)),
  };
}
