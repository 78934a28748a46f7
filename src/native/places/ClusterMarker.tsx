import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { describeCluster, type PinCluster } from '../../services/map/pinClusters';
import { colors, MIN_TOUCH_SIZE, radii, typography } from '../../styles';

/** Long enough for the map to draw the marker's view into its bitmap once. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ClusterMarkerProps {
  cluster: PinCluster;
  onPress: () => void;
}

export function ClusterMarker({ cluster, onPress }: ClusterMarkerProps): ReactNode {
  // A marker that tracks its view is redrawn continuously, which saturates the CPU.
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: cluster.lat, longitude: cluster.lng }}
      anchor={CENTER_ANCHOR}
      title={describeCluster(cluster)}
      tracksViewChanges={isTrackingView}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} style={styles.circle}>
        <Text allowFontScaling={false} style={styles.count}>
          {cluster.countText}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  count: { ...typography.control, color: colors.textOnDark },
});
