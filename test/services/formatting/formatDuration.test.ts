import { formatDuration, formatTimer } from '../../../src/services/formatting/formatDuration';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time';

test.each([
  [10 * MINUTE_MS, '10:00'],
  [65_000, '1:05'],
  [1, '0:01'],
  [-500, '0:00'],
])('formatTimer writes %d ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  [0, '1 min'],
  [43 * MINUTE_MS, '43 min'],
  [HOUR_MS - 1, '1 h'],
  [HOUR_MS + 43 * MINUTE_MS, '1 h 43 min'],
  [DAY_MS, '1 d'],
  [2 * DAY_MS + 3 * HOUR_MS, '2 d 3 h'],
])('formatDuration writes %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
