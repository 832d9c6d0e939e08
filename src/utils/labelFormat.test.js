import { loadWithLocale } from '../../tests/support/deviceLocale';
import { formatBadgeCount, joinDetails, truncateText } from './labelFormat';

afterEach(() => jest.restoreAllMocks());

test('joinDetails skips the empty texts', () => {
    expect(joinDetails(['WO-1042', '', null, 'Pump house'])).toBe('WO-1042 · Pump house');
});

test('truncateText keeps a text of the maximum length', () => {
    expect(truncateText('Replace bearing', 15)).toBe('Replace bearing');
});

test('truncateText drops a word that it would split', () => {
    expect(truncateText('Replace the bearing', 15)).toBe('Replace the…');
});

test('truncateText cuts inside a long code', () => {
    expect(truncateText('SN 01234567890123456789', 20)).toBe('SN 01234567890123456…');
});

test.each([
    [99, '99'],
    [100, '99+'],
])('a badge count of %i reads "%s"', (count, expectedText) => {
    expect(formatBadgeCount(count)).toBe(expectedText);
});

test("a count of a total uses the device's locale", () => {
    const { formatCountOfTotal } = loadWithLocale('de-DE', () => require('./labelFormat'));

    expect(formatCountOfTotal(1200, 5000)).toBe('1.200 of 5.000');
});
