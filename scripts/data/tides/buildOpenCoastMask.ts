import type { OpenCoastMask } from '../../../src/services/tides/TideData';
import type { Ring } from './readSources';

/** The contiguous US with a margin. Elsewhere stations are too sparse for the rule to choose. */
const BOUNDS = { southLat: 23.5, northLat: 49.5, westLng: -126, eastLng: -66 };
const CELL_DEGREES = 0.02;
const ROW_COUNT = Math.round((BOUNDS.northLat - BOUNDS.southLat) / CELL_DEGREES);
const COLUMN_COUNT = Math.round((BOUNDS.eastLng - BOUNDS.westLng) / CELL_DEGREES);
const CELL_HEIGHT_KM = CELL_DEGREES * 111.2;

const OPEN_SEA_MIN_LAND_DISTANCE_KM = 20;
const OPEN_COAST_MAX_SEA_DISTANCE_KM = 25;

/** One row of zeros and ones per latitude step. */
type Grid = Uint8Array[];

const createGrid = (): Grid =>
  Array.from({ length: ROW_COUNT }, () => new Uint8Array(COLUMN_COUNT));
const invertGrid = (grid: Grid): Grid => grid.map(row => row.map(cell => 1 - cell));
const getRowLat = (rowIndex: number): number => BOUNDS.southLat + (rowIndex + 0.5) * CELL_DEGREES;

/** The index of the first cell whose centre is at or beyond `degrees`. */
const getCellIndex = (degrees: number, originDegrees: number): number =>
  Math.max(0, Math.ceil((degrees - originDegrees) / CELL_DEGREES - 0.5));

/** Sets the cells between each pair of `boundaries`, and `margin` more on each side. */
function fillRuns(row: Uint8Array, boundaries: number[], margin = 0): void {
  for (let index = 0; index < boundaries.length; index += 2) {
    row.fill(1, Math.max(0, boundaries[index] - margin), boundaries[index + 1] + margin);
  }
}

function listRunBoundaries(row: Uint8Array): number[] {
  const columns = Array.from({ length: row.length + 1 }, (_, column) => column);
  return columns.filter(column => (row[column] ?? 0) !== (row[column - 1] ?? 0));
}

/** Sets the cells whose centres are inside `rings`, by the even-odd rule. */
function rasteriseRings(rings: Ring[]): Grid {
  const crossingsByRow = Array.from({ length: ROW_COUNT }, (): number[] => []);
  for (const ring of rings) {
    ring.slice(1).forEach(([toLng, toLat], index) => {
      const [fromLng, fromLat] = ring[index];
      const firstRow = getCellIndex(Math.min(fromLat, toLat), BOUNDS.southLat);
      const endRow = Math.min(ROW_COUNT, getCellIndex(Math.max(fromLat, toLat), BOUNDS.southLat));
      for (let rowIndex = firstRow; rowIndex < endRow; rowIndex++) {
        const fraction = (getRowLat(rowIndex) - fromLat) / (toLat - fromLat);
        const crossingLng = fromLng + fraction * (toLng - fromLng);
        crossingsByRow[rowIndex].push(getCellIndex(crossingLng, BOUNDS.westLng));
      }
    });
  }
  const grid = createGrid();
  crossingsByRow.forEach((columns, rowIndex) => {
    const boundaries = columns.sort((first, second) => first - second);
    fillRuns(grid[rowIndex], boundaries);
  });
  return grid;
}

/** Sets every cell within `radiusKm` of a set cell. */
function dilateGrid(grid: Grid, radiusKm: number): Grid {
  const dilated = createGrid();
  const rowRadius = Math.floor(radiusKm / CELL_HEIGHT_KM);
  grid.forEach((row, rowIndex) => {
    const boundaries = listRunBoundaries(row);
    const cellWidthKm = CELL_HEIGHT_KM * Math.cos((getRowLat(rowIndex) * Math.PI) / 180);
    for (let rowOffset = -rowRadius; rowOffset <= rowRadius; rowOffset++) {
      const halfChordKm = Math.sqrt(radiusKm ** 2 - (rowOffset * CELL_HEIGHT_KM) ** 2);
      const targetRow = dilated[rowIndex + rowOffset];
      if (targetRow) {
        fillRuns(targetRow, boundaries, Math.floor(halfChordKm / cellWidthKm));
      }
    }
  });
  return dilated;
}

/** The cells near open sea. Bays, sounds and rivers are too narrow to contain any. */
export function buildOpenCoastMask(seaRings: Ring[]): OpenCoastMask {
  const land = invertGrid(rasteriseRings(seaRings));
  const openSea = invertGrid(dilateGrid(land, OPEN_SEA_MIN_LAND_DISTANCE_KM));
  return {
    southLat: BOUNDS.southLat,
    westLng: BOUNDS.westLng,
    cellDegrees: CELL_DEGREES,
    rows: dilateGrid(openSea, OPEN_COAST_MAX_SEA_DISTANCE_KM).map(listRunBoundaries),
  };
}
