import fc from 'fast-check';
import { normalizeText, tokenizeText } from './textNormalization';

test('normalizeText returns the words of tokenizeText', () => {
    const unit = fc.constantFrom(...'aÉ1я  -,[\\\n\u00a0\u2019');
    const property = fc.property(
        fc.string({ unit, maxLength: 20, size: 'max' }),
        (text) => normalizeText(text) === tokenizeText(text).join(' ')
    );

    fc.assert(property, { seed: 20270108, numRuns: 2000 });
});
