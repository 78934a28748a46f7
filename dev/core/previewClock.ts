import type { Clock } from '../../src/services/platform/Clock';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { defineAction, getQueryParameter } from '../controls/previewControls';
import { simulateAppSwitch } from './previewLifecycle';

const startTime = getQueryParameter('now');
let offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();

function defineSkipAction(id: string, label: string, durationMs: number): void {
  defineAction({
    id,
    group: 'Phone',
    label,
    async run() {
      offsetMs += durationMs;
      await simulateAppSwitch();
    },
  });
}

defineSkipAction('skipTenMinutes', 'Return in 10 min', 10 * MINUTE_MS);
defineSkipAction('skipDay', 'Return tomorrow', DAY_MS);

/** Starts at the `now` query parameter, an ISO 8601 time, or else at the real time. */
export const previewClock: Clock = { getNowMs: () => Date.now() + offsetMs };
