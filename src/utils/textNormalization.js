import { deburr } from 'es-toolkit';

const NON_ASCII_PATTERN = /[^\t\n\r -~]/g;
/** Whitespace, and the punctuation and symbols of the ASCII, Latin-1, general and CJK blocks. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u2212\u3001-\u3003]+/;
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

function foldCharacter(character) {
    return character === '×' ? 'x' : deburr(character.normalize('NFKD'));
}

/** Lowercases `text` and removes accents and compatibility forms: "Álamos ²" gives "alamos 2". */
export function foldText(text) {
    return text.replace(NON_ASCII_PATTERN, foldCharacter).toLowerCase();
}

/** Returns the folded words of `text`: "6205-2RS" gives ["6205", "2rs"]. */
export function tokenizeText(text) {
    return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** In both Arabic-Indic blocks, a digit's value is the last hexadecimal digit of its code point. */
function convertArabicIndicDigit(digit) {
    return String(digit.charCodeAt(0) % 16);
}

/** Trims `text` and converts the digits, signs and separators of localized keypads to ASCII. */
export function normalizeNumericText(text) {
    return text
        .normalize('NFKC')
        .replace(ARABIC_INDIC_DIGIT_PATTERN, convertArabicIndicDigit)
        .replace(/\u066b/g, '.')
        .replace(/[\u2010-\u2014\u2212]/g, '-')
        .replace(/\u2019/g, "'")
        .trim();
}
