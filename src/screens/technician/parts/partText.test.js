import { describeBin } from './partText';

test('a bin has only non-breaking separators', () => {
    expect(describeBin({ binLocation: 'A-14-2' })).toBe('Bin\u00A0A\u201114\u20112');
});

test('a part without a bin has no bin text', () => {
    expect(describeBin({ binLocation: '' })).toBe('');
});
