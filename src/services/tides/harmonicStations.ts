import type { HarmonicConstituent } from '@neaps/tide-predictor';
import type { StationRow, TideData } from './TideData';
import type { TideStation } from './TideSource';

/** Turns a reference station's high or low into the station's own. */
export interface ExtremeOffset {
  delayMinutes: number;
  heightRatio: number;
  addedHeightM: number;
}

export interface HarmonicStation extends TideStation {
  /** Mean sea level above the chart datum. */
  meanLevelM: number;
  /** A subordinate station has those of its reference station. */
  constituents: HarmonicConstituent[];
  /** Null for a reference station. */
  offsets: Record<'high' | 'low', ExtremeOffset> | null;
}

function unpackConstituent(text: string): HarmonicConstituent {
  const [name, amplitudeMm, phaseDegrees] = text.split(' ');
  return { name, amplitude: Number(amplitudeMm) / 1000, phase: Number(phaseDegrees) };
}

function unpackOffsets(row: StationRow[6]): HarmonicStation['offsets'] {
  if (row === null) {
    return null;
  }
  const [highMinutes, lowMinutes, highHeight, lowHeight, heightType] = row;
  const createOffset = (delayMinutes: number, height: number): ExtremeOffset => ({
    delayMinutes,
    heightRatio: heightType === 'ratio' ? height : 1,
    addedHeightM: heightType === 'fixed' ? height : 0,
  });
  return { high: createOffset(highMinutes, highHeight), low: createOffset(lowMinutes, lowHeight) };
}

export function unpackStation(data: TideData, row: StationRow): HarmonicStation {
  const [id, name, , , isInUs, harmonicsIndex, offsets] = row;
  const [datum, meanLevelM, constituents] = data.harmonics[harmonicsIndex];
  return {
    id,
    name,
    datum,
    isApproximate: !isInUs,
    meanLevelM,
    constituents: constituents.split(',').map(unpackConstituent),
    offsets: unpackOffsets(offsets),
  };
}

export function findStationById(data: TideData, stationId: string): HarmonicStation | null {
  const row = data.stations.find(([id]) => id === stationId);
  return row ? unpackStation(data, row) : null;
}
