import { buildShareMessage } from '../../../src/services/export/shareFind';
import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';
import { buildFind } from '../../helpers/storedFinds';

const formatter = createFormatter(TEST_LOCALE);

test.each([
  [32, 'Sample Beach', 'metric', 'Found a 32 mm tooth at Sample Beach'],
  [31.75, 'Sample Beach', 'imperial', 'Found a 1.25 in tooth at Sample Beach'],
  [18, null, 'metric', 'Found an 18 mm tooth'],
  [180, null, 'metric', 'Found a 180 mm tooth'],
  [null, null, 'metric', 'Found a shark tooth'],
] as const)('%s mm at %s in %s reads "%s"', (sizeMm, placeName, units, expectedMessage) => {
  const options = { shouldIncludeLocation: false, units, formatter };

  expect(buildShareMessage(buildFind({ sizeMm, placeName }), options)).toBe(expectedMessage);
});
