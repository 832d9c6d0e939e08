import { deburr } from 'es-toolkit';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
/**
 * The characters of a folded word. The gaps are whitespace, and the punctuation and symbols of the
 * ASCII, Latin-1, general and CJK blocks. U+001F is the FIELD_END of textSearch.js.
 */
const WORD_CHARACTERS =
    '\u001f0-9a-z\u00c0-\u1fff\u2070-\u2211\u2213-\u2fff\u3004-\ufefe\uff00-\uffff';
const SEPARATOR_PATTERN = new RegExp(`[^${WORD_CHARACTERS}]+`);
/** Words with one space between them. Each match is slow on Hermes, so it takes all that it can. */
const PHRASE_PATTERN = new RegExp(`[${WORD_CHARACTERS}]+(?: [${WORD_CHARACTERS}]+)*`, 'g');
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

/** A faster `tokenizeText(text).join(' ')`. */
export function normalizeText(text) {
    return foldText(text).match(PHRASE_PATTERN)?.join(' ') ?? '';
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
