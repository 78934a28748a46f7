import type { TideServices } from '../../services/tides/TideServices';

export function createNativeTideServices(): TideServices {
  return {};
}
