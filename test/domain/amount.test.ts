import * as fc from 'fast-check';
import { parseAmount } from '../../domain/amount';
import { limitAsTyped, parseLimit } from '../../domain/watch';

test.each([
  [' 10 ', 10],
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['5.', 5],
  ['+7', 7],
  ['007', 7],
  ['0,500', 0.5],
  ['1234,567', 1234.567],
  ['1 000', 1000],
  ['1\u202f000,5', 1000.5],
  ['1’000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['1,000,000', 1_000_000],
  ['1,00,000', 100_000],
  ['\u200f١٢٫٥', 12.5],
  ['۲۵۰', 250],
  ['१०', 10],
  ['１．５', 1.5],
  ['𝟚𝟝', 25],
])('“%s” is %d', (typed, value) => expect(parseAmount(typed)).toEqual({ value }));

test.each([
  ['  ', /Enter a number/],
  ['0', /more than zero/],
  ['0,0', /more than zero/],
  ['-5', /negative/],
  ['−5', /negative/],
  ['1,000', /thousands or decimals. Type 1000 or 1\./],
  ['2.500', /Type 2500 or 2.5\./],
  ['9'.repeat(400), /too large/],
  ...['ten', '1e3', '0x10', '1,2,3', '1.000.5', '1 5', '.', '-', '10²', 'Infinity'].map((typed) => [
    typed,
    /not a number/,
  ]),
])('“%s” is refused with its cause', (typed, message) =>
  expect(parseAmount(typed)).toEqual({ error: expect.stringMatching(message) }),
);

test('a number as any country writes it is read rightly or called ambiguous, never misread', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'bn-BD', 'my-MM'];
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.constantFrom(...locales),
      (hundredths, locale) => {
        const value = hundredths / 100;
        expect([
          { value },
          { error: expect.stringMatching(/thousands or decimals/) },
        ]).toContainEqual(parseAmount(value.toLocaleString(locale)));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a limit is typed in MB, and has a ceiling', () => {
  expect(parseLimit('1,5')).toEqual({ value: 1_500_000 });
  expect(parseLimit('10000001')).toEqual({ error: 'The limit can be at most 10,000,000 MB.' });
});

test.each([1, 1_125_000, 1_500_000, 10_000_000, 1e13])(
  'a limit of %d bytes can be saved again as it is shown',
  (bytes) => expect(parseLimit(limitAsTyped(bytes))).toEqual({ value: bytes }),
);
