import 'leaflet/dist/leaflet.css';
import './previewMap.css';
import L from 'leaflet';
import { type ReactNode, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadPlaceIndex } from '../../src/services/geocoding/createBundledGeocoder';
import { fitCamera, type MapSize, MAX_ZOOM } from '../../src/services/map/mapCamera';
import type { MapViewProps } from '../../src/services/map/MapView';
import { createPinIndex } from '../../src/services/map/pinClusters';
import { defineControl } from '../controls/previewControls';
import { addCoastline } from './addCoastline';
import { drawMarkers } from './drawMarkers';
import { drawPlaceLabels } from './drawPlaceLabels';

const mapControl = defineControl({
  id: 'map',
  group: 'Phone',
  label: 'Map',
  options: ['working', 'unavailable'],
});

function getMapSize(map: L.Map): MapSize {
  return { width: map.getSize().x, height: map.getSize().y };
}

function LeafletMap(props: MapViewProps): ReactNode {
  const { pins, selectedPinId } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const [map, setMap] = useState<L.Map | null>(null);
  const pinIndex = useMemo(() => createPinIndex(pins), [pins]);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const newMap = L.map(container, {
      preferCanvas: true,
      maxZoom: MAX_ZOOM,
      worldCopyJump: true,
      zoomAnimation: false,
    });
    newMap.zoomControl.setPosition('topright');
    newMap.attributionControl.setPrefix('Preview map · Natural Earth');
    newMap.on('click', ({ latlng }) => {
      const { lat, lng } = latlng.wrap();
      propsRef.current.onMapPress?.({ lat, lng });
    });
    addCoastline(L.layerGroup().addTo(newMap));
    const labelLayer = L.layerGroup().addTo(newMap);
    const placeIndex = loadPlaceIndex();
    newMap.on('moveend', async () => {
      const index = await placeIndex;
      if (container.isConnected) {
        drawPlaceLabels(newMap, labelLayer, index);
      }
    });

    // The container has no size while its screen is hidden, so the first fit waits for one.
    let isFitted = false;
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) {
        return;
      }
      if (isFitted) {
        newMap.invalidateSize();
        return;
      }
      isFitted = true;
      const size = { width: container.clientWidth, height: container.clientHeight };
      const { center, zoom } = fitCamera(propsRef.current.pins, size);
      setMap(newMap.setView(center, zoom));
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map === null) {
      return undefined;
    }
    let layer: L.LayerGroup | undefined;
    const redrawMarkers = (): void => {
      layer?.remove();
      const camera = { center: map.getCenter(), zoom: map.getZoom() };
      layer = drawMarkers(map, pinIndex.getVisibleMarkers(camera, getMapSize(map)), selectedPinId, {
        onPinPress: pinId => propsRef.current.onPinPress?.(pinId),
        onPinMove: propsRef.current.onPinMove && (point => propsRef.current.onPinMove?.(point)),
      });
    };
    redrawMarkers();
    map.on('moveend', redrawMarkers);
    return () => {
      map.off('moveend', redrawMarkers);
      layer?.remove();
    };
  }, [map, pinIndex, selectedPinId]);

  return <div ref={containerRef} data-testid="map" className="preview-map" />;
}

/** Stands in for the Google map: Leaflet on bundled coastlines, with the app's own clustering. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { onUnavailable } = props;
  const isWorking = useSyncExternalStore(mapControl.subscribe, mapControl.getValue) === 'working';

  useEffect(() => {
    if (!isWorking) {
      onUnavailable();
    }
  }, [isWorking, onUnavailable]);

  return <View style={styles.container}>{isWorking && <LeafletMap {...props} />}</View>;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
