import { createHarmonicTideSource } from '../../src/services/tides/createHarmonicTideSource';
import type { TideServices } from '../../src/services/tides/TideServices';
import { defineControl } from '../controls/previewControls';
import { previewClock } from '../core/previewClock';
import { defineSampleFavouriteActions } from './sampleFavourites';
import { simulateDelay } from '../simulateDelay';

const SLOW_ANSWER_MS = 10_000;

const tideSourceControl = defineControl({
  id: 'tideSource',
  group: 'Tides',
  label: 'Tide source',
  options: ['working', 'slow', 'failing'],
});

async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  if (tideSourceControl.getValue() === 'failing') {
    throw new Error('Simulated tide source failure');
  }
  if (tideSourceControl.getValue() === 'slow') {
    await simulateDelay(SLOW_ANSWER_MS);
  }
  return request();
}

export function createPreviewTideServices(): TideServices {
  const source = createHarmonicTideSource(previewClock);
  defineSampleFavouriteActions(source);
  return {
    tideSource: {
      findStation: (...parameters) => runRequest(() => source.findStation(...parameters)),
      getExtremes: (...parameters) => runRequest(() => source.getExtremes(...parameters)),
      getCurve: (...parameters) => runRequest(() => source.getCurve(...parameters)),
    },
  };
}
