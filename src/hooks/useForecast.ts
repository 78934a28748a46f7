import { useMemo } from 'react';
import type { FavouriteLocation } from '../models/FavouriteLocation';
import { buildForecast, type Forecast } from '../services/tides/buildForecast';
import { findDayStartMs, findTimeZone } from '../services/tides/timeZones';
import { useAppSelector } from '../store/hooks';
import {
  selectCachedTides,
  selectTideFailure,
  type TideFailure,
} from '../store/tideCache/tideCacheSlice';
import { useServices } from './useServices';

export type MissingForecastReason = TideFailure | 'loading';

type ForecastState = { status: 'ready'; forecast: Forecast } | { status: MissingForecastReason };

/** The favourite's forecast from the cache. It is rebuilt when the beach's day changes. */
export function useForecast(favourite: FavouriteLocation, nowMs: number): ForecastState {
  const services = useServices();
  const tides = useAppSelector(state => selectCachedTides(state, favourite.stationId));
  const failure = useAppSelector(state => selectTideFailure(state, favourite.stationId));

  const timeZone = useMemo(
    () => findTimeZone(favourite, services.getLocale().timeZone),
    [favourite, services],
  );
  const todayStartMs = findDayStartMs(timeZone, nowMs);
  const forecast = useMemo(
    () => tides && buildForecast(favourite, tides, timeZone, todayStartMs),
    [favourite, tides, timeZone, todayStartMs],
  );

  return forecast ? { status: 'ready', forecast } : { status: failure ?? 'loading' };
}
