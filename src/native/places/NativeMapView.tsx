import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { MapSize } from '../../services/map/mapCamera';
import type { MapViewProps } from '../../services/map/MapView';
import { buildConfig } from '../core/buildConfig';
import { GoogleMap } from './GoogleMap';

/** Mounts the Google map once its size is known, and never without a key, which crashes the SDK. */
export function NativeMapView(props: MapViewProps): ReactNode {
  const { onUnavailable } = props;
  const hasApiKey = buildConfig.mapsApiKey !== null;
  const [size, setSize] = useState<MapSize | null>(null);

  useEffect(() => {
    if (!hasApiKey) {
      onUnavailable();
    }
  }, [hasApiKey, onUnavailable]);

  function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="map" onLayout={storeSize} style={styles.container}>
      {hasApiKey && size && <GoogleMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
