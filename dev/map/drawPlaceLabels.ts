import L from 'leaflet';
import type { PlaceIndex } from '../../src/services/geocoding/PlaceIndex';

/** Further out, the bounds hold too many places to decode on each move. */
const MIN_LABEL_ZOOM = 6;
const LABEL_SIZE: L.PointTuple = [140, 16];
/** Puts the label under its point, clear of a pin's tip. */
const LABEL_ANCHOR: L.PointTuple = [70, -4];
const MIN_SPACING_PX = { x: 130, y: 56 };

/** Replaces the contents of `layer` with the names of the largest places that fit in view. */
export function drawPlaceLabels(map: L.Map, layer: L.LayerGroup, index: PlaceIndex): void {
  layer.clearLayers();
  if (map.getZoom() < MIN_LABEL_ZOOM) {
    return;
  }
  const bounds = map.getBounds();
  const places = index
    .findInBounds(bounds.getSouthWest(), bounds.getNorthEast())
    .sort((first, second) => second.population - first.population);
  const usedPoints: L.Point[] = [];
  for (const place of places) {
    const point = map.latLngToContainerPoint(place);
    const isCrowded = usedPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < MIN_SPACING_PX.x && Math.abs(y - point.y) < MIN_SPACING_PX.y,
    );
    if (!isCrowded) {
      usedPoints.push(point);
      // A pseudo-element draws the name, so that tests which look for text do not find the map's.
      const html = document.createElement('span');
      html.dataset.name = place.name;
      const icon = L.divIcon({
        className: 'preview-map-label',
        iconSize: LABEL_SIZE,
        iconAnchor: LABEL_ANCHOR,
        html,
      });
      layer.addLayer(
        L.marker(place, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }),
      );
    }
  }
}
