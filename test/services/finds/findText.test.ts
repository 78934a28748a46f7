import { formatFindTime, formatLikelihood } from '../../../src/services/finds/findText';
import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';

const NOW_MS = Date.parse('2027-01-10T22:00:00-05:00');

test.each([
  ['2027-01-10T00:05:00-05:00', 'Today, 00:05'],
  ['2027-01-09T23:55:00-05:00', 'Jan 9, 23:55'],
  ['2026-01-10T12:00:00-05:00', 'Jan 10, 2026, 12:00'],
])("%s reads as %s in the phone's time zone", (time, expectedText) => {
  const formatter = createFormatter({ ...TEST_LOCALE, uses24HourClock: true });

  expect(formatFindTime(Date.parse(time), NOW_MS, formatter)).toBe(expectedText);
});

test('a likelihood never reads as 100%', () => {
  expect(formatLikelihood(0.998)).toBe('99% likely');
});
