import { loadWithLocale } from '../../tests/support/deviceLocale';

const loadFormats = (locale = 'en-US') => loadWithLocale(locale, () => require('./numberFormat'));

test.each([
    ['en-US', '18,240.5 h'],
    ['de-DE', '18.240,5 h'],
])('a quantity in %s reads "%s"', (locale, expected) => {
    expect(loadFormats(locale).formatQuantity(18240.5, 'h')).toBe(expected);
});

test('a quantity without a unit has no trailing space', () => {
    expect(loadFormats().formatQuantity(2, '')).toBe('2');
});

test.each([
    ['en-US', 18240.5, '18240.5'],
    ['de-DE', -1.125, '-1,125'],
    ['en-US', 1e-7, '0.0000001'],
])('an input field in %s shows %d as "%s"', (locale, value, expected) => {
    expect(loadFormats(locale).formatNumberInput(value)).toBe(expected);
});

test.each([
    [0, '0 parts'],
    [1, '1 part'],
    [20140, '20,140 parts'],
])('a count of %i reads "%s"', (count, expected) => {
    expect(loadFormats().formatCount(count, 'part')).toBe(expected);
});

test('a count takes an irregular plural', () => {
    expect(loadFormats().formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test.each([
    [0, '0 B'],
    [999, '999 B'],
    [999_999, '1 MB'],
    [18_400_000, '18.4 MB'],
])('%i bytes read "%s"', (byteCount, expected) => {
    expect(loadFormats().formatByteSize(byteCount)).toBe(expected);
});
