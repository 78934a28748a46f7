import type { TideServices } from '../../src/services/tides/TideServices';

export function createPreviewTideServices(): TideServices {
  return {};
}
