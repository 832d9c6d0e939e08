import { truncateText } from './truncateText.js';

test('keeps text of the maximum length', () => {
    expect(truncateText('Pump', 4)).toBe('Pump');
});

test('counts the ellipsis towards the maximum length', () => {
    expect(truncateText('Pump seal', 5)).toBe('Pump…');
});

test('does not split a surrogate pair', () => {
    expect(truncateText('Fix🔧 it', 5)).toBe('Fix…');
});
