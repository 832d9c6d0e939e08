import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { loadWithLocale } from '../../tests/support/deviceLocale';

const loadParser = (locale) => loadWithLocale(locale, () => require('./decimal').parseDecimal);

describe.each([
    ['en-US', '.', ','],
    ['de-DE', ',', '.'],
])('in %s', (locale, decimalSeparator, groupSeparator) => {
    let parseDecimal;

    beforeAll(() => {
        parseDecimal = loadParser(locale);
    });

    test.each([
        ['12,5', 12.5],
        ['12.5', 12.5],
        [' 2 ', 2],
        [',5', 0.5],
        ['5.', 5],
        ['0,125', 0.125],
        ['-18,5', -18.5],
        ['\u22124', -4],
        ['+3', 3],
        ['-0', 0],
        ['18,240.5', 18240.5],
        ['18.240,5', 18240.5],
        ['18\u202f240', 18240],
        ['1,000,000', 1_000_000],
        ['١٢٫٥', 12.5],
        ['１２', 12],
        [`1${decimalSeparator}125`, 1.125],
    ])('"%s" is %d', (text, expected) => {
        expect(parseDecimal(text)).toBe(expected);
    });

    test.each([
        [' ', ErrorCode.NUMBER_EMPTY],
        ['1,000', ErrorCode.NUMBER_AMBIGUOUS],
        ['1.000', ErrorCode.NUMBER_AMBIGUOUS],
        [`18${groupSeparator}240`, ErrorCode.NUMBER_AMBIGUOUS],
        ...['1,2,3', '1e3', '0x10', 'Infinity', '1 2', '1/2', '.', '-', '--1', '9'.repeat(41)].map(
            (text) => [text, ErrorCode.NUMBER_INVALID]
        ),
    ])('"%s" fails with %s', (text, code) => {
        expect(() => parseDecimal(text)).toThrow(expect.objectContaining({ code }));
    });

    test.each([
        [`18${groupSeparator}300`, { groupedValue: 18300, decimalValue: 18.3 }],
        [`-1${decimalSeparator}000`, { groupedValue: -1000, decimalValue: -1 }],
    ])('the error for "%s" has both possible values', (text, details) => {
        expect(() => parseDecimal(text)).toThrow(expect.objectContaining({ details }));
    });
});
