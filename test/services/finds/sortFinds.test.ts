import fc from 'fast-check';
import { sortFinds } from '../../../src/services/finds/sortFinds';
import { buildFind } from '../../helpers/storedFinds';

const getDay = (day: number) => new Date(Date.UTC(2027, 0, day)).toISOString();

test('place names ignore case and accents, and an empty one goes last', () => {
  const finds = ['Zuma', null, 'edisto', 'Étretat', 'Amelia'].map(placeName =>
    buildFind({ placeName }),
  );

  const names = sortFinds(finds, 'location').map(find => find.placeName);

  expect(names).toEqual(['Amelia', 'edisto', 'Étretat', 'Zuma', null]);
});

test.each([
  ['size', null],
  ['location', null],
  ['location', { lat: 30, lng: -80 }],
] as const)('ties by %s from %j are newest first', (sort, origin) => {
  const older = buildFind({ createdAt: getDay(1), placeName: 'folly beach' });
  const newer = buildFind({ createdAt: getDay(2), placeName: 'Folly Beach' });

  expect(sortFinds([older, newer], sort, origin)).toEqual([newer, older]);
});

test('sizes never increase, and empty ones go last', () => {
  const sizesArbitrary = fc.array(fc.option(fc.integer({ min: 1, max: 250 })));
  fc.assert(
    fc.property(sizesArbitrary, sizes => {
      const finds = sizes.map(sizeMm => buildFind({ sizeMm }, []));
      const expectedSizes = [...sizes].sort((first, second) => (second ?? 0) - (first ?? 0));
      expect(sortFinds(finds, 'size').map(find => find.sizeMm)).toEqual(expectedSizes);
    }),
  );
});
