import type { LocationSource } from '../../src/services/location/LocationSource';
import { defineControl } from '../controls/previewControls';
import { simulateDelay } from '../simulateDelay';

const FIX_DELAY_MS = 400;

const POSITIONS = {
  'Folly Beach': { lat: 32.6542, lng: -79.9391, accuracyM: 5 },
  Venice: { lat: 27.0573, lng: -82.4429, accuracyM: 8 },
  Denver: { lat: 39.7392, lng: -104.9903, accuracyM: 20 },
};

const position = defineControl({
  id: 'position',
  group: 'Phone',
  label: 'GPS',
  options: ['Folly Beach', 'Venice', 'Denver', 'no signal'],
});

export const previewLocation: LocationSource = {
  async getCurrentPosition() {
    await simulateDelay(FIX_DELAY_MS);
    const name = position.getValue();
    if (name === 'no signal') {
      throw new Error('Simulated position timeout');
    }
    return POSITIONS[name];
  },
};
