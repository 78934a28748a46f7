/** The format of assets/tides/. Rows are tuples, which keeps the bundle small. */

export type HarmonicsRow = [
  datum: string,
  /** Mean sea level above the chart datum. */
  meanLevelM: number,
  /** "NAME AMPLITUDE_MM PHASE_DEGREES" for each constituent, joined by commas. */
  constituents: string,
];

/** How a subordinate station's extremes differ from those of its reference station. */
export type OffsetsRow = [
  highMinutes: number,
  lowMinutes: number,
  highHeight: number,
  lowHeight: number,
  /** `ratio` multiplies heights, and `fixed` adds metres. */
  heightType: 'ratio' | 'fixed',
];

export type StationRow = [
  id: string,
  name: string,
  lat: number,
  lng: number,
  isInUs: boolean,
  harmonicsIndex: number,
  offsets: OffsetsRow | null,
];

/** A grid of square cells, with row 0 and column 0 at the south-west corner. */
export interface OpenCoastMask {
  southLat: number;
  westLng: number;
  cellDegrees: number;
  /** For each row, the ascending columns at which a run of set cells starts or ends. */
  rows: number[][];
}

export interface TideData {
  stations: StationRow[];
  harmonics: HarmonicsRow[];
  /** Stations whose phases contradict their neighbours'. No beach uses them. */
  mistimedIds: string[];
  openCoast: OpenCoastMask;
}
