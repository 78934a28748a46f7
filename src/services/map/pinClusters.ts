import Supercluster from 'supercluster';
import type { Coordinates } from '../../models/Coordinates';
import {
  type MapCamera,
  type MapSize,
  projectCoordinates,
  TILE_SIZE_PX,
  unprojectPoint,
} from './mapCamera';
import type { MapPin } from './MapView';

const CLUSTER_RADIUS_PX = 52;
/** From this zoom on, every pin has its own marker. */
export const UNCLUSTERED_ZOOM = 20;
/** Pins in one square of this size at UNCLUSTERED_ZOOM, about 6 m, would cover each other. */
const OVERLAP_CELL_PX = 40;
/** Leaves at least 48 px between neighbours on the spiral. */
const SPIRAL_STEP_PX = 32;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
/** Markers this far outside the map are included, so that a short pan finds them in position. */
const OVERSCAN_PX = 120;

export interface PinCluster extends Coordinates {
  id: string;
  pinCount: number;
  /** "12" or "1.2k". */
  countText: string;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

export interface VisibleMarkers {
  pins: MapPin[];
  clusters: PinCluster[];
}

interface PinIndex {
  getVisibleMarkers(camera: MapCamera, size: MapSize): VisibleMarkers;
}

/** Moves pins that would cover each other onto a spiral around the first, so each can be pressed. */
function spreadOverlappingPins(pins: MapPin[]): MapPin[] {
  const cells = new Map<string, { x: number; y: number; pinCount: number }>();
  return pins.map(pin => {
    const { x, y } = projectCoordinates(pin, UNCLUSTERED_ZOOM);
    const cellId = `${Math.round(x / OVERLAP_CELL_PX)},${Math.round(y / OVERLAP_CELL_PX)}`;
    const cell = cells.get(cellId);
    if (cell === undefined) {
      cells.set(cellId, { x, y, pinCount: 1 });
      return pin;
    }
    cell.pinCount += 1;
    const radiusPx = SPIRAL_STEP_PX * Math.sqrt(cell.pinCount + 0.5);
    const angle = GOLDEN_ANGLE_RADIANS * cell.pinCount;
    const point = {
      x: cell.x + radiusPx * Math.cos(angle),
      y: cell.y + radiusPx * Math.sin(angle),
    };
    return { ...pin, ...unprojectPoint(point, UNCLUSTERED_ZOOM) };
  });
}

/** West, south, east and north, in degrees. */
function computeBounds(camera: MapCamera, size: MapSize): [number, number, number, number] {
  const { x, y } = projectCoordinates(camera.center, camera.zoom);
  const halfWidth = size.width / 2 + OVERSCAN_PX;
  const halfHeight = size.height / 2 + OVERSCAN_PX;
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight }, camera.zoom);
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight }, camera.zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Clusters `pins` for every zoom, so that a map draws only a screenful of markers. */
export function createPinIndex(pins: MapPin[]): PinIndex {
  const index = new Supercluster<{ pin: MapPin }, object>({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: UNCLUSTERED_ZOOM - 1,
  }).load(
    spreadOverlappingPins(pins).map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return {
    getVisibleMarkers(camera, size) {
      const markers: VisibleMarkers = { pins: [], clusters: [] };
      // A zoom derived from the map's bounds can fall just short of the requested integer.
      const features = index.getClusters(computeBounds(camera, size), Math.round(camera.zoom));
      for (const { properties, geometry } of features) {
        if ('pin' in properties) {
          markers.pins.push(properties.pin);
        } else {
          markers.clusters.push({
            id: `${properties.cluster_id}:${properties.point_count}`,
            lng: geometry.coordinates[0],
            lat: geometry.coordinates[1],
            pinCount: properties.point_count,
            countText: String(properties.point_count_abbreviated),
            expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
          });
        }
      }
      return markers;
    },
  };
}

/** What a screen reader says for `cluster`. */
export function describeCluster(cluster: PinCluster): string {
  return `Zoom in on ${cluster.pinCount} pins`;
}
