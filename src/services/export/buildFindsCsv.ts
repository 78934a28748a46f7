import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { Find } from '../../models/Find';
import type { Units } from '../../models/Settings';
import { convertSize, SIZE_UNITS } from '../finds/toothSize';

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate. Papa Parse's own pattern misses multi-line text. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** One row per find, in the given order. Only strings are escaped, so coordinates stay numbers. */
export function buildFindsCsv(finds: Find[], units: Units): string {
  const sizeColumn = `size_${SIZE_UNITS[units]}`;
  const fields = [
    'id',
    'date',
    'latitude',
    'longitude',
    'place',
    sizeColumn,
    'note',
    'media_count',
  ];
  const data = finds.map(find => [
    find.id,
    formatISO(find.createdAt),
    find.lat,
    find.lng,
    find.placeName,
    find.sizeMm === null ? null : convertSize(find.sizeMm, units),
    find.note,
    find.media.length,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
