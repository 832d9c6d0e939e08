// Global Trade Item Numbers. UPC-A, UPC-E, EAN-8, EAN-13 and ITF-14 barcodes all encode one,
// and its canonical form has 14 digits.
import { sum } from 'es-toolkit';

const GTIN_LENGTH = 14;
const ENCODED_LENGTHS = [14, 13, 12, 8];

function hasValidCheckDigit(gtin) {
    const products = Array.from(gtin, (digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
    return sum(products) % 10 === 0;
}

/** The seventh digit of a UPC-E code selects the position of the zeros that it omits. */
function expandUpcE(code) {
    const mode = Number(code[6]);
    if (mode <= 2) {
        return `00${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${code[7]}`;
    }
    if (mode <= 4) {
        return `00${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${code[7]}`;
    }
    return `00${code.slice(0, 6)}0000${code.slice(6)}`;
}

function listUpcEForms(gtin) {
    const forms = [
        gtin.slice(2, 5) + gtin.slice(10, 13) + gtin[5] + gtin[13],
        `${gtin.slice(2, 6)}${gtin.slice(11, 13)}3${gtin[13]}`,
        `${gtin.slice(2, 7)}${gtin[12]}4${gtin[13]}`,
        gtin.slice(2, 8) + gtin.slice(12),
    ];
    return forms.filter((form) => parseGtins(form).includes(gtin));
}

/** Returns the GTINs that `code` can encode. Eight digits can be valid as both EAN-8 and UPC-E. */
export function parseGtins(code) {
    if (!ENCODED_LENGTHS.includes(code.length) || !/^\d+$/.test(code)) {
        return [];
    }
    const gtins = [code.padStart(GTIN_LENGTH, '0')];
    if (/^[01]\d{7}$/.test(code)) {
        gtins.push(expandUpcE(code));
    }
    return gtins.filter(hasValidCheckDigit);
}

/** Returns every code that encodes `gtin`. */
export function listGtinForms(gtin) {
    const unpaddedForms = ENCODED_LENGTHS.map((length) => gtin.slice(-length)).filter(
        (form) => form.padStart(GTIN_LENGTH, '0') === gtin
    );
    return [...unpaddedForms, ...listUpcEForms(gtin), `01${gtin}`, `(01)${gtin}`];
}
