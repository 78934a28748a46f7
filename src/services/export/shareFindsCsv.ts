import { formatISO } from 'date-fns/formatISO';
import type { Find } from '../../models/Find';
import type { Units } from '../../models/Settings';
import type { Services } from '../Services';
import { buildFindsCsv } from './buildFindsCsv';
import { SHARED_FILE_PREFIXES } from './sharedFiles';

export async function shareFindsCsv(
  { clock, files, shareSheet }: Pick<Services, 'clock' | 'files' | 'shareSheet'>,
  finds: Find[],
  units: Units,
): Promise<void> {
  const date = formatISO(clock.getNowMs(), { representation: 'date' });
  const uri = await files.writeCacheFile(
    `${SHARED_FILE_PREFIXES.csv}${date}.csv`,
    buildFindsCsv(finds, units),
  );
  await shareSheet.shareContent({ file: { uri, mimeType: 'text/csv' } });
}
