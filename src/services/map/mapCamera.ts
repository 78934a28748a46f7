import type { Coordinates } from '../../models/Coordinates';

/** The width of the world at zoom 0, as in Google Maps. */
export const TILE_SIZE_PX = 256;
export const MAX_ZOOM = 21;

const MAX_MERCATOR_LAT = 85;
/** Shows a few kilometres of coast around a single pin. */
const MAX_FIT_ZOOM = 13;
const FIT_PADDING_PX = 56;
const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: -50 }, zoom: 2 };

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Web Mercator pixels from the world's north-west corner. */
interface MapPoint {
  x: number;
  y: number;
}

export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const latRadians = (Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * Math.PI) / 180;
  return {
    x: (lng / 360 + 0.5) * worldSizePx,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSizePx,
  };
}

/** `lng` exceeds ±180 when `x` lies outside the world. */
export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / worldSizePx) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x / worldSizePx - 0.5) * 360,
  };
}

/** The closest camera that shows all of `positions` on a map of `size`. */
export function fitCamera(positions: Coordinates[], size: MapSize): MapCamera {
  if (positions.length === 0) {
    return WORLD_CAMERA;
  }
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const position of positions) {
    const { x, y } = projectCoordinates(position, 0);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  const scale = Math.min(
    Math.max(1, size.width - 2 * FIT_PADDING_PX) / (bounds.right - bounds.left),
    Math.max(1, size.height - 2 * FIT_PADDING_PX) / (bounds.bottom - bounds.top),
  );
  const center = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  return {
    center: unprojectPoint(center, 0),
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.floor(Math.log2(scale)))),
  };
}
