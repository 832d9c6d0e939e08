// The matching rule of every search box. Case, accents and punctuation are ignored. It uses string
// methods where it can, because Hermes runs a regular expression many times slower.
import { normalizeText, tokenizeText } from './textNormalization';

/** Characters of a query beyond this length are ignored. */
export const MAX_QUERY_LENGTH = 200;
/** The ASCII unit separator. `normalizeText` keeps it as a word. */
export const FIELD_END = '\u001f';
const FIELD_SUFFIX = ` ${FIELD_END} `;

/**
 * One whitespace-delimited part of a query.
 *
 * @typedef {object} SearchTerm
 * @property {string[]} words Its folded parts between punctuation.
 * @property {string} text The concatenated `words`.
 * @property {string} spacedText Each of the `words` after a space.
 * @property {string} wordStart A space and the first character.
 * @property {RegExp|null} wordsPattern Matches several `words`, with or without spaces between them.
 */

/** Puts a space before each word and FIELD_END after each field: " 6205 2rs ␟ ball bearing ␟". */
export function buildSearchText(fields) {
    return ` ${normalizeText(fields.join(FIELD_SUFFIX) + FIELD_SUFFIX)}`;
}

/** `words` come from `tokenizeText`, so they contain no regular expression syntax. */
export function buildSearchTerm(words) {
    const text = words.join('');
    const wordsPattern = words.length > 1 ? new RegExp(words.join(' ?')) : null;
    return {
        words,
        text,
        spacedText: ` ${words.join(' ')}`,
        wordStart: ` ${text[0]}`,
        wordsPattern,
    };
}

/** @returns {SearchTerm[]} */
export function parseSearchQuery(query) {
    return query
        .slice(0, MAX_QUERY_LENGTH)
        .split(/\s+/)
        .map(tokenizeText)
        .filter((words) => words.length > 0)
        .map(buildSearchTerm);
}

/** Whether `searchText` continues with `text` from `startIndex`, if its spaces are skipped. */
export function matchesAtIndex(searchText, text, startIndex) {
    let index = startIndex;
    for (let offset = 0; offset < text.length; offset += 1) {
        if (searchText[index] === ' ') {
            index += 1;
        }
        if (searchText[index] !== text[offset]) {
            return false;
        }
        index += 1;
    }
    return true;
}

/** Matches from the start of a word, across any separators: "62052rs" matches "6205-2RS". */
export function matchesWordPrefix(searchText, { text, spacedText, wordStart }) {
    let index = searchText.indexOf(wordStart);
    while (index !== -1) {
        // The first test is a fast path for the usual case of the second.
        if (searchText.startsWith(spacedText, index) || matchesAtIndex(searchText, text, index)) {
            return true;
        }
        index = searchText.indexOf(wordStart, index + 1);
    }
    return false;
}

/**
 * Also matches from inside a word, but then only across the separators that were typed: "ring"
 * matches "bearing", and "seal" does not match "grease all".
 */
function matchesTerm(searchText, term) {
    const { words, wordsPattern } = term;
    const hasSubstring = searchText.includes(words[0]) && (wordsPattern?.test(searchText) ?? true);
    return hasSubstring || matchesWordPrefix(searchText, term);
}

export function matchesSearchTerms(searchText, terms) {
    return terms.every((term) => matchesTerm(searchText, term));
}
