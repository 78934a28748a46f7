import type { HarmonicsRow, OffsetsRow, StationRow } from '../../../src/services/tides/TideData';
import type { SourceStation } from './readSources';

const US_COUNTRY_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'UM', 'VI'];

const roundToDigits = (value: number, digits: number): number => Number(value.toFixed(digits));
const isNoaa = (station: SourceStation): boolean => station.id.startsWith('noaa/');

/** Inside the US, the other sources add mostly river and marsh gauges. */
export function isEligible(station: SourceStation): boolean {
  return (
    station.license.commercial_use &&
    station.harmonic_constituents.length > 0 &&
    'MSL' in station.datums &&
    (station.chart_datum ?? '') in station.datums &&
    (isNoaa(station) || station.country_code !== 'US')
  );
}

function packConstituents(station: SourceStation): string {
  return station.harmonic_constituents
    .map(({ name, amplitude, phase }) => {
      // Version 0.11 of the predictor defines M3 half a cycle away from NOAA's definition.
      const phaseDegrees = name === 'M3' && isNoaa(station) ? (phase + 180) % 360 : phase;
      return [name, Math.round(amplitude * 1000), roundToDigits(phaseDegrees, 1)];
    })
    .filter(([, amplitudeMm]) => amplitudeMm !== 0)
    .map(fields => fields.join(' '))
    .join(',');
}

function packHarmonics(station: SourceStation): HarmonicsRow {
  const datum = station.chart_datum ?? '';
  const meanLevelM = roundToDigits(station.datums.MSL - station.datums[datum], 3);
  return [datum, meanLevelM, packConstituents(station)];
}

function packOffsets({ offsets }: SourceStation): OffsetsRow | null {
  if (offsets === undefined) {
    return null;
  }
  const { time, height } = offsets;
  const heights = [roundToDigits(height.high, 3), roundToDigits(height.low, 3)] as const;
  return [time.high, time.low, ...heights, height.type];
}

/** Subordinate stations repeat their reference station's harmonics, which are stored once. */
export function packStations(sourceStations: SourceStation[]): {
  stations: StationRow[];
  harmonics: HarmonicsRow[];
} {
  const harmonics: HarmonicsRow[] = [];
  const harmonicsIndexes = new Map<string, number>();
  const stations = sourceStations.map((station): StationRow => {
    const harmonicsRow = packHarmonics(station);
    const key = JSON.stringify(harmonicsRow);
    const harmonicsIndex = harmonicsIndexes.get(key) ?? harmonics.push(harmonicsRow) - 1;
    harmonicsIndexes.set(key, harmonicsIndex);
    return [
      station.id,
      station.name,
      roundToDigits(station.latitude, 4),
      roundToDigits(station.longitude, 4),
      US_COUNTRY_CODES.includes(station.country_code ?? ''),
      harmonicsIndex,
      packOffsets(station),
    ];
  });
  return { stations, harmonics };
}
