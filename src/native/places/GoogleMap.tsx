import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type Camera,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import type { Coordinates } from '../../models/Coordinates';
import {
  fitCamera,
  type MapCamera,
  type MapSize,
  TILE_SIZE_PX,
} from '../../services/map/mapCamera';
import type { MapViewProps } from '../../services/map/MapView';
import { createPinIndex, type PinCluster } from '../../services/map/pinClusters';
import { colors } from '../../styles';
import { SECOND_MS } from '../../utils/time';
import { ClusterMarker } from './ClusterMarker';

/** The SDK has no error event: without a network or with a rejected key it never finishes loading. */
export const LOAD_TIMEOUT_MS = 20 * SECOND_MS;
const ZOOM_DURATION_MS = 300;

const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({
  lat: latitude,
  lng: longitude,
});

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, heading: 0, pitch: 0 };
}

function toMapCamera(region: Region, size: MapSize): MapCamera {
  // The delta is negative when the region spans the antimeridian.
  const spanDegrees =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: toCoordinates(region),
    zoom: Math.log2((360 / spanDegrees) * (size.width / TILE_SIZE_PX)),
  };
}

export function GoogleMap({
  size,
  pins,
  selectedPinId,
  onPinPress,
  onMapPress,
  onPinMove,
  onUnavailable,
}: MapViewProps & { size: MapSize }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useIsMotionReduced();
  const [initialCamera] = useState(() => fitCamera(pins, size));
  const [camera, setCamera] = useState(initialCamera);
  const [isLoaded, setIsLoaded] = useState(false);
  const pinIndex = useMemo(() => createPinIndex(pins), [pins]);
  const markers = useMemo(() => pinIndex.getVisibleMarkers(camera, size), [camera, pinIndex, size]);

  const onUnavailableRef = useRef(onUnavailable);
  useEffect(() => {
    onUnavailableRef.current = onUnavailable;
  });

  // Android withholds the loaded event while the camera moves, so each move restarts the timeout.
  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timer = setTimeout(() => onUnavailableRef.current(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [camera, isLoaded]);

  function expandCluster(cluster: PinCluster): void {
    const target = toNativeCamera({ center: cluster, zoom: cluster.expansionZoom });
    if (isMotionReduced) {
      mapRef.current?.setCamera(target);
    } else {
      mapRef.current?.animateCamera(target, { duration: ZOOM_DURATION_MS });
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      userInterfaceStyle="light"
      // The zoom is derived from the region, which is exact only for an upright, flat camera.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={onPinPress !== undefined}
      onMapLoaded={() => setIsLoaded(true)}
      onRegionChangeComplete={region => setCamera(toMapCamera(region, size))}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== 'marker-press') {
          onMapPress?.(toCoordinates(nativeEvent.coordinate));
        }
      }}
      onPoiClick={({ nativeEvent }) => onMapPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      {markers.clusters.map(cluster => (
        <ClusterMarker key={cluster.id} cluster={cluster} onPress={() => expandCluster(cluster)} />
      ))}
      {markers.pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={pin.label}
          pinColor={pin.id === selectedPinId ? colors.accent : colors.primary}
          tracksViewChanges={false}
          draggable={onPinMove !== undefined}
          stopPropagation
          onPress={() => onPinPress?.(pin.id)}
          onDragEnd={({ nativeEvent }) => onPinMove?.(toCoordinates(nativeEvent.coordinate))}
        />
      ))}
    </MapView>
  );
}
