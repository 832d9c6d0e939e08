// The matching rule of every search box. Case, accents and punctuation are ignored.
import { tokenizeText } from './textNormalization';

/** Characters of a query beyond this length are ignored. */
export const MAX_QUERY_LENGTH = 200;

/**
 * One whitespace-delimited part of a query. Its patterns apply to the result of `buildSearchText`.
 *
 * @typedef {object} SearchTerm
 * @property {string} text The folded term without punctuation.
 * @property {RegExp} prefixPattern Matches from the start of a word, across any separators:
 *     "62052rs" matches "6205-2RS".
 * @property {RegExp} pattern Also matches from inside a word, but then only across the separators
 *     that were typed: "ring" matches "bearing", and "seal" does not match "grease all".
 */

/** Puts a space before each word and "|" after each field: " 6205 2rs| ball bearing|". */
export function buildSearchText(fields) {
    return fields.map((field) => ` ${tokenizeText(field ?? '').join(' ')}|`).join('');
}

/** `words` come from `tokenizeText`, so they contain no regular expression syntax. */
export function buildSearchTerm(words) {
    const text = words.join('');
    const prefixSource = ` ${Array.from(text).join(' ?')}`;
    return {
        text,
        prefixPattern: new RegExp(prefixSource),
        pattern: new RegExp(`${prefixSource}|${words.join(' ?')}`),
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

export function matchesSearchTerms(searchText, terms) {
    return terms.every((term) => term.pattern.test(searchText));
}
