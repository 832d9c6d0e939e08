import fc from 'fast-check';

import { preventValueBreaks } from './lineBreaks';

test.each([
    ['a code', 'Cooling pump P-101', 'Cooling pump P-\u2060101'],
    ['a short prefix', 'Nitrile O-ring', 'Nitrile O-\u2060ring'],
    ['a time', 'Synced 12:33 AM', 'Synced 12:33\u00a0AM'],
    ['a quantity', 'Shaft seal, 35 mm', 'Shaft seal, 35\u00a0mm'],
    ['a duration', '1h 05m logged', '1h\u00a005m logged'],
    ['a date', 'serviced Oct 14', 'serviced Oct\u00a014'],
    ['a size', 'sealed, 25 × 52', 'sealed, 25\u00a0×\u00a052'],
    ['a final number', 'Packing line 2', 'Packing line\u00a02'],
    ['the final number of a line', 'Valve 12\nOpen', 'Valve\u00a012\nOpen'],
    ['a short last detail', 'Mixer · Pump house', 'Mixer\u00a0· Pump\u00a0house'],
    ['a bin', 'Bin A-14-2', 'Bin\u00a0A-\u206014-\u20602'],
    ['a Cyrillic code', 'Насос Н-101', 'Насос Н-\u2060101'],
])('%s cannot wrap', (_, text, expectedText) => {
    expect(preventValueBreaks(text)).toBe(expectedText);
});

test('a separator stays with the text before it', () => {
    expect(preventValueBreaks('Pump house · Urgent')).toBe('Pump house\u00a0· Urgent');
});

test.each([
    ['a code of over 16 characters', 'SKF-6205-2RSH-C3-GJN'],
    ['a hyphenated word', 'closed-loop cooling'],
    ['a count before a long word', '2 bearings'],
    ['a long word before a final number', 'Kühlwasserpumpenhaus 2'],
    ['a long sequence of values', 'Row 1 Bay 2 Bin 3 Lot 4'],
    ['a long sequence of short prefixes', 'a-b-c-d-e-f-g-h-i-j'],
])('%s can still wrap', (_, text) => {
    expect(preventValueBreaks(text)).toBe(text);
});

test.each([
    ['Hebrew', 'מדף 3 12'],
    ['Arabic', 'مضخة · رف ٣ ١٢'],
])('%s text is unchanged', (_, text) => {
    expect(preventValueBreaks(text)).toBe(text);
});

test('any text keeps its visible characters', () => {
    const unit = fc.constantFrom(...'  -·×1aAя水🔧\u0301\n', 'Oct', 'mm');
    fc.assert(
        fc.property(fc.string({ unit, size: 'medium' }), (text) => {
            const visibleText = preventValueBreaks(text)
                .replaceAll('\u00a0', ' ')
                .replaceAll('\u2060', '');

            expect(visibleText).toBe(text);
        })
    );
});
