import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/services/map/MapView';

/**
 * Renders one button per pin, named by its label. Tests call the other callbacks with
 * `fireEvent(screen.getByTestId('map'), 'unavailable')`, or with 'mapPress' or 'pinMove'.
 */
export function FakeMapView({ pins, selectedPinId, onPinPress }: MapViewProps) {
  return (
    <View testID="map">
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}
