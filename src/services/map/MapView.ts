import type { Coordinates } from '../../models/Coordinates';

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
}

export interface MapViewProps {
  /** The map opens fitted to these pins, and clusters those that overlap. */
  pins: MapPin[];
  selectedPinId?: string | null;
  /** The map also centres the pressed pin. */
  onPinPress?: (pinId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** Makes the pins draggable. */
  onPinMove?: (coordinates: Coordinates) => void;
  /** The map has no key or did not load. The caller replaces it with a message. */
  onUnavailable: () => void;
}
