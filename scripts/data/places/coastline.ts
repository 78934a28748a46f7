import { readFileSync } from 'node:fs';
import { mesh } from 'topojson-client';
import type { Coordinates } from '../../../src/models/Coordinates';
import { computeDistanceKm } from '../../../src/utils/geo';

const CELL_SIZE_DEGREES = 0.5;
const SAMPLE_STEP_DEGREES = 0.02;

const getCell = (degrees: number): number => Math.floor(degrees / CELL_SIZE_DEGREES);

/** Points along Natural Earth's 1:10 million coastline, about 2 km apart at most. */
function sampleCoastline(): Coordinates[] {
  const topology = JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'));
  return mesh(topology).coordinates.flatMap(line =>
    line.slice(1).flatMap(([lng, lat], index) => {
      const [lngDelta, latDelta] = [line[index][0] - lng, line[index][1] - lat];
      const crossesAntimeridian = Math.abs(lngDelta) > 180;
      const length = crossesAntimeridian ? 0 : Math.hypot(lngDelta, latDelta);
      const sampleCount = Math.ceil(length / SAMPLE_STEP_DEGREES);
      return Array.from({ length: sampleCount }, (_, step) => ({
        lat: lat + (latDelta * step) / sampleCount,
        lng: lng + (lngDelta * step) / sampleCount,
      }));
    }),
  );
}

/** Returns a function that measures the distance to the coast. Beyond about 25 km it may give Infinity. */
export function createCoastDistanceMeasure(): (position: Coordinates) => number {
  const cells = new Map<string, Coordinates[]>();
  for (const point of sampleCoastline()) {
    const cellId = `${getCell(point.lat)},${getCell(point.lng)}`;
    const points = cells.get(cellId) ?? [];
    points.push(point);
    cells.set(cellId, points);
  }

  return position => {
    let distanceKm = Infinity;
    for (const rowOffset of [-1, 0, 1]) {
      for (const columnOffset of [-1, 0, 1]) {
        const cellId = `${getCell(position.lat) + rowOffset},${getCell(position.lng) + columnOffset}`;
        for (const point of cells.get(cellId) ?? []) {
          distanceKm = Math.min(distanceKm, computeDistanceKm(position, point));
        }
      }
    }
    return distanceKm;
  };
}
