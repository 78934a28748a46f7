import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';

const TIME_MS = Date.parse('2027-01-10T18:24:00Z');
const formatter = createFormatter(TEST_LOCALE);

describe('formatTime', () => {
  test("uses the phone's time zone by default", () => {
    expect(formatter.formatTime(TIME_MS)).toMatch(/^1:24\sPM$/);
  });

  test('uses the given time zone', () => {
    expect(formatter.formatTime(TIME_MS, 'America/Los_Angeles')).toMatch(/^10:24\sAM$/);
  });

  test("follows the 24-hour setting over the language's default", () => {
    const { formatTime } = createFormatter({ ...TEST_LOCALE, uses24HourClock: true });

    expect(formatTime(TIME_MS)).toBe('13:24');
  });
});

describe('formatNumber', () => {
  test("uses the locale's decimal separator", () => {
    const { formatNumber } = createFormatter({ ...TEST_LOCALE, languageTag: 'nl-NL' });

    expect(formatNumber(12.5)).toBe('12,5');
  });

  test('writes a typographic minus sign', () => {
    expect(formatter.formatNumber(-0.2)).toBe('−0.2');
  });

  test('drops the sign of a value that rounds to zero', () => {
    expect(formatter.formatNumber(-0.01, { maximumFractionDigits: 1 })).toBe('0');
  });
});

test.each([
  [1, '1 find'],
  [0, '0 finds'],
  [1200, '1,200 finds'],
])('formatCount writes %d as "%s"', (count, expected) => {
  expect(formatter.formatCount(count, 'find')).toBe(expected);
});
