import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromKm, toKm } from './distance';

test('a distance of up to two decimals reads back as it was typed, in either unit', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.constantFrom('km', 'mi'), (hundredths, unit) => {
      expect(fromKm(toKm(hundredths / 100, unit), unit)).toBe(hundredths / 100);
    }),
  );
});
