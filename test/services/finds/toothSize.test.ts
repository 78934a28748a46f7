import fc from 'fast-check';
import { convertSize, parseSize } from '../../../src/services/finds/toothSize';

test.each([
  ['12,5', 'metric', 12.5],
  ['12.5', 'metric', 12.5],
  [' 32 mm', 'metric', 32],
  ['32MM', 'metric', 32],
  ['３２', 'metric', 32],
  ['3,2 cm', 'metric', 32],
  ['1', 'metric', 1],
  ['250', 'metric', 250],
  ['  ', 'metric', null],
  ['1 1/4', 'imperial', 31.75],
  ['1-1/4"', 'imperial', 31.75],
  ['1¼ inches', 'imperial', 31.75],
  ['1.25', 'imperial', 31.75],
  ['3/4 in', 'imperial', 19.05],
  ['.5', 'imperial', 12.7],
  ['32 mm', 'imperial', 32],
  ['32\u00A0millimetres', 'metric', 32],
  ['1\u00A01/4 in.', 'imperial', 31.75],
  ['1–1/4', 'imperial', 31.75],
  ['1¼″', 'imperial', 31.75],
  ["1.25''", 'imperial', 31.75],
  ['1.25’’', 'metric', 31.75],
  ['1.25 “', 'imperial', 31.75],
] as const)('"%s" in %s is %s mm', (text, units, sizeMm) => {
  expect(parseSize(text, units)).toEqual({ sizeMm });
});

test.each(['12,5,1', 'big', 'mm', '1e2', '0x10', '12 5', '3 ft', '1/0', '0/0', '11/4', 'Infinity'])(
  '"%s" is not one number',
  text => {
    expect(parseSize(text, 'metric').error).toMatch(/must be one number/);
  },
);

test.each([
  ['0', 'metric'],
  ['0.9', 'metric'],
  ['-5', 'metric'],
  ['250.1', 'metric'],
  ['32', 'imperial'],
] as const)('"%s" in %s is out of range', (text, units) => {
  expect(parseSize(text, units).error).toMatch(/1 to 250 mm/);
});

test('any text gives a storable size or a message', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -"¼incm\n') });
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('metric', 'imperial'), (text, units) => {
      const parsed = parseSize(text, units);
      return (
        parsed.error !== undefined ||
        parsed.sizeMm === null ||
        (parsed.sizeMm >= 1 && parsed.sizeMm <= 250)
      );
    }),
    { numRuns: 1000 },
  );
});

test('a size typed in inches is displayed as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 984 }), hundredths => {
      const { sizeMm } = parseSize(String(hundredths / 100), 'imperial') as { sizeMm: number };
      expect(convertSize(sizeMm, 'imperial')).toBe(hundredths / 100);
    }),
  );
});
