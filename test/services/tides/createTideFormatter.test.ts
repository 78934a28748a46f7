import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { createTideFormatter } from '../../../src/services/tides/createTideFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';

const NOW_MS = Date.parse('2027-01-10T09:41-05:00');

const createFormat = (timeZone: string, languageTag = 'en-US') =>
  createTideFormatter(createFormatter({ ...TEST_LOCALE, languageTag }), 'metric', timeZone);

test.each([
  ['America/New_York', 'en-US', 'EST'],
  ['Asia/Kolkata', 'en-US', 'GMT+5:30'],
  ['America/New_York', 'fr-FR', 'UTC−5'],
  ['Europe/Berlin', 'de-DE', 'MEZ'],
])('%s in %s is named %s', (timeZone, languageTag, expectedName) => {
  expect(createFormat(timeZone, languageTag).formatZoneName(NOW_MS)).toBe(expectedName);
});

test("another zone with the phone's offset does not differ from the phone", () => {
  expect(createFormat('America/Toronto').differsFromPhone(NOW_MS)).toBe(false);
});

test('a height just below the datum has no minus sign', () => {
  expect(createFormat('UTC').formatHeightParts(-0.02).value).toBe('0.0');
});
