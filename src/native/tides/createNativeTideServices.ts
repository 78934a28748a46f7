import { createHarmonicTideSource } from '../../services/tides/createHarmonicTideSource';
import type { TideServices } from '../../services/tides/TideServices';

export function createNativeTideServices(): TideServices {
  return { tideSource: createHarmonicTideSource({ getNowMs: Date.now }) };
}
