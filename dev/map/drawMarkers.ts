import L from 'leaflet';
import type { MapViewProps } from '../../src/services/map/MapView';
import { describeCluster, type VisibleMarkers } from '../../src/services/map/pinClusters';
import { colors, MIN_TOUCH_SIZE } from '../../src/styles';

const PIN_PATH = 'M24 46C19 37 10 30 10 19a14 14 0 1 1 28 0c0 11-9 18-14 27Z';
const ICON_SIZE: L.PointTuple = [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE];

function createPinIcon(color: string): L.DivIcon {
  return L.divIcon({
    className: 'preview-map-pin',
    iconSize: ICON_SIZE,
    iconAnchor: [24, 46],
    html: `<svg viewBox="0 0 48 48" aria-hidden="true">
      <path d="${PIN_PATH}" fill="${color}" stroke="white" stroke-width="2"/>
      <circle cx="24" cy="19" r="5" fill="white"/>
    </svg>`,
  });
}

/** Adds one button per marker to a new layer of `map`. */
export function drawMarkers(
  map: L.Map,
  { pins, clusters }: VisibleMarkers,
  selectedPinId: MapViewProps['selectedPinId'],
  { onPinPress, onPinMove }: Pick<MapViewProps, 'onPinPress' | 'onPinMove'>,
): L.LayerGroup {
  const layer = L.layerGroup().addTo(map);
  function addMarker(marker: L.Marker, label: string): void {
    marker.addTo(layer).getElement()?.setAttribute('aria-label', label);
  }

  for (const cluster of clusters) {
    const html = cluster.countText;
    const icon = L.divIcon({ className: 'preview-map-cluster', iconSize: ICON_SIZE, html });
    const marker = L.marker(cluster, { icon, autoPanOnFocus: false });
    marker.on('click', () => map.setView(cluster, cluster.expansionZoom));
    addMarker(marker, describeCluster(cluster));
  }
  for (const pin of pins) {
    const icon = createPinIcon(pin.id === selectedPinId ? colors.accent : colors.primary);
    const draggable = onPinMove !== undefined;
    const marker = L.marker(pin, { icon, draggable, autoPanOnFocus: false });
    marker.on('click', () => {
      onPinPress?.(pin.id);
      if (!draggable) {
        map.panTo(pin, { animate: false });
      }
    });
    marker.on('dragend', () => {
      const { lat, lng } = marker.getLatLng().wrap();
      onPinMove?.({ lat, lng });
    });
    addMarker(marker, pin.label);
  }
  return layer;
}
