import fc from 'fast-check';
import { fitCamera, projectCoordinates } from '../../../src/services/map/mapCamera';
import type { MapPin } from '../../../src/services/map/MapView';
import { createPinIndex, UNCLUSTERED_ZOOM } from '../../../src/services/map/pinClusters';

const SIZE = { width: 390, height: 560 };
const BEACH = { lat: 32.6542, lng: -79.9391 };

function createPins(count: number, stepDegrees: number): MapPin[] {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    label: `Find ${index}`,
    lat: BEACH.lat + stepDegrees * (index % 70),
    lng: BEACH.lng + stepDegrees * Math.floor(index / 70),
  }));
}

function getFittedMarkers(pins: MapPin[]) {
  return createPinIndex(pins).getVisibleMarkers(fitCamera(pins, SIZE), SIZE);
}

test('5,000 pins need fewer than 100 markers', () => {
  const { pins, clusters } = getFittedMarkers(createPins(5000, 0.001));

  expect(pins.length + clusters.length).toBeLessThan(100);
});

test('the first view accounts for every pin', () => {
  const positions = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(positions, { maxLength: 40 }), list => {
      const { pins, clusters } = getFittedMarkers(
        list.map((position, index) => ({ ...position, id: String(index), label: 'Find' })),
      );

      expect(clusters.reduce((sum, { pinCount }) => sum + pinCount, pins.length)).toBe(list.length);
    }),
  );
});

test('a lone pin keeps its coordinates', () => {
  const pins = createPins(1, 0);

  expect(getFittedMarkers(pins).pins).toEqual(pins);
});

describe('pins at identical coordinates', () => {
  const index = createPinIndex(createPins(12, 0));

  test('form a cluster that splits when it is expanded', () => {
    const [cluster] = index.getVisibleMarkers({ center: BEACH, zoom: 13 }, SIZE).clusters;

    const expanded = index.getVisibleMarkers(
      { center: cluster, zoom: cluster.expansionZoom },
      SIZE,
    );

    expect(expanded.pins.length + expanded.clusters.length).toBeGreaterThan(1);
  });

  test('each get a marker that covers no other at the closest zoom', () => {
    const points = index
      .getVisibleMarkers({ center: BEACH, zoom: UNCLUSTERED_ZOOM }, SIZE)
      .pins.map(pin => projectCoordinates(pin, UNCLUSTERED_ZOOM));

    const gapsPx = points.flatMap((point, position) =>
      points.slice(position + 1).map(other => Math.hypot(point.x - other.x, point.y - other.y)),
    );
    expect(points).toHaveLength(12);
    expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(48);
  });
});
