import fc from 'fast-check';
import Papa from 'papaparse';
import type { Find } from '../../../src/models/Find';
import type { Units } from '../../../src/models/Settings';
import { buildFindsCsv } from '../../../src/services/export/buildFindsCsv';
import { buildFind } from '../../helpers/storedFinds';

function exportRow(fields: Partial<Find>, units: Units = 'metric') {
  const csv = buildFindsCsv([buildFind(fields)], units);
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, newline: '\r\n' });
  expect(data).toHaveLength(1);
  return data[0];
}

test('the file starts with the byte-order mark that Excel needs for UTF-8', () => {
  expect(buildFindsCsv([buildFind()], 'metric')).toMatch(/^\uFEFFid,/);
});

test('a negative longitude stays an unquoted number', () => {
  expect(buildFindsCsv([buildFind({ lng: -82.44 })], 'metric')).toContain(',-82.44,');
});

test('imperial sizes are inches under size_in', () => {
  expect(exportRow({ sizeMm: 31.75 }, 'imperial').size_in).toBe('1.25');
});

test.each(['=1+1', '+1 tooth', '-5 m deep', '@home', '=SUM(A1)\nsecond line'])(
  'the note and the place %j stay text',
  text => {
    expect(exportRow({ note: text, placeName: text })).toMatchObject({
      note: `'${text}`,
      place: `'${text}`,
    });
  },
);

test('a note with commas, quotes, line breaks, accents and emoji parses back unchanged', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'a ,;"\'\r\né🦈=') });
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(exportRow({ note: `Note${text}` }).note).toBe(`Note${text}`);
    }),
  );
});
