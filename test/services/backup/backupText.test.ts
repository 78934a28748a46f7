import { describeFailure, formatBytes } from '../../../src/services/backup/backupText';
import { createFormatter } from '../../../src/services/formatting/createFormatter';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';

const formatter = createFormatter(TEST_LOCALE);

test.each([
  [1, '1 MB'],
  [12_000_001, '13 MB'],
  [999_000_001, '1 GB'],
  [4_610_000_000, '4.7 GB'],
])('%d bytes round up to %s', (byteCount, expected) => {
  expect(formatBytes(byteCount, formatter)).toBe(expected);
});

test("a library's disk-full error is described as a lack of space", () => {
  const error = new Error('write failed: ENOSPC (No space left on device)');

  expect(describeFailure(error, formatter)?.title).toBe('Not enough space');
});
