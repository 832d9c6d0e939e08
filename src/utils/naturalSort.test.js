import { getNaturalSortKey, sortNaturally } from './naturalSort';

test('sorts work order numbers by value', () => {
    expect(sortNaturally(['WO-100', 'WO-9', 'WO-10'], String)).toEqual(['WO-9', 'WO-10', 'WO-100']);
});

test.each([
    ['WO-0', 'WO-1'],
    ['WO-009', 'WO-10'],
    ['Line 2 pump 9', 'Line 2 pump 10'],
    ['Pump', 'Pump 1'],
    ['air dryer', 'Boiler'],
    ['Álamos', 'Boiler'],
    ['Boiler', ' Chiller'],
    ['99999999999999999998', '99999999999999999999'],
])('"%s" precedes "%s"', (first, second) => {
    expect(getNaturalSortKey(first) < getNaturalSortKey(second)).toBe(true);
});
