import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { formatNumberInput } from '../utils/numberFormat';
import { parseQuantity, sumQuantities } from './quantity';

fc.configureGlobal({ seed: 20270108, numRuns: 1000 });

test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 2 ', 2],
    ['9999', 9999],
])('"%s" is %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
});

test.each([
    ['1,000', ErrorCode.NUMBER_AMBIGUOUS],
    ['1e3', ErrorCode.NUMBER_INVALID],
    ['0', ErrorCode.QUANTITY_NOT_POSITIVE],
    ['-1', ErrorCode.QUANTITY_NOT_POSITIVE],
    ['9999.01', ErrorCode.QUANTITY_TOO_LARGE],
    ['10000', ErrorCode.QUANTITY_TOO_LARGE],
])('"%s" fails with %s', (text, code) => {
    expect(() => parseQuantity(text)).toThrow(expect.objectContaining({ code }));
});

test('a sum has no floating-point rounding error', () => {
    expect(sumQuantities([0.1, 0.2])).toBe(0.3);
});

test('any quantity with two decimals parses with either separator', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 1, max: 999_900 }),
            fc.constantFrom('.', ','),
            (hundredths, separator) => {
                const quantity = hundredths / 100;
                expect(parseQuantity(quantity.toFixed(2).replace('.', separator))).toBe(quantity);
            }
        )
    );
});

test('any prefilled quantity parses to itself', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 9_999_000 }), (thousandths) => {
            const quantity = thousandths / 1000;
            expect(parseQuantity(formatNumberInput(quantity))).toBe(quantity);
        })
    );
});

test('any text gives a quantity within the limits or an AppError', () => {
    fc.assert(
        fc.property(
            fc.string({ unit: fc.constantFrom(..."00119., -+e'"), maxLength: 7 }),
            (text) => {
                const [error, quantity] = attempt(() => parseQuantity(text));
                expect(error instanceof AppError || (quantity > 0 && quantity <= 9999)).toBe(true);
            }
        )
    );
});
