// Catalog search on a trigram index. The index maps the hash of every three consecutive characters
// to its posting list: the indexes of the records that contain them. A query is tested only
// against the shortest posting list of its trigrams, so a hash collision costs time and never
// changes a result. A query that is too short for a trigram scans the records until it has enough
// matches. utils/textSearch.js defines what matches.
import { maxBy, minBy } from 'es-toolkit';
import { processInSlices } from '../utils/slicedIteration';
import { listSpellingVariants } from '../utils/spelling';
import { buildSearchTerm, buildSearchText, parseSearchQuery } from '../utils/textSearch';

export const DEFAULT_RESULT_LIMIT = 50;

const HASH_BASE = 37;
/** With this modulus, the rolling hash depends on the last three characters only. */
const HASH_COUNT = HASH_BASE ** 3;
const SPACE_CODE = 32;
const CHARACTERS_PER_SLICE = 4000;
/** Short words and numbers are never corrected: "bolt" is not "belt", and 6205 is not 6206. */
const CORRECTABLE_TERM_PATTERN = /^[a-z]{5,20}$/;

/** Skips spaces. The first two hashes cover fewer characters, so they mark the start of `text`. */
function visitTrigrams(text, visitHash) {
    let hash = 0;
    for (let index = 0; index < text.length; index += 1) {
        const code = text.charCodeAt(index);
        if (code !== SPACE_CODE) {
            hash = (hash * HASH_BASE + code) % HASH_COUNT;
            visitHash(hash);
        }
    }
}

function hashTrigrams(text) {
    const hashes = [];
    visitTrigrams(text, (hash) => hashes.push(hash));
    return hashes;
}

/**
 * Indexes `records` in slices, so that the UI stays responsive.
 *
 * @param {function(object): string[]} getFields Returns a record's code, then its other texts.
 */
export async function buildSearchIndex(records, getFields) {
    const searchTexts = [];
    const postingLists = new Array(HASH_COUNT).fill(null);
    await processInSlices(records, CHARACTERS_PER_SLICE, (record, recordIndex) => {
        const searchText = buildSearchText(getFields(record));
        searchTexts.push(searchText);
        visitTrigrams(searchText, (hash) => {
            postingLists[hash] ??= [];
            postingLists[hash].push(recordIndex);
        });
        return searchText.length;
    });
    const PackedArray = records.length <= 2 ** 16 ? Uint16Array : Uint32Array;
    await processInSlices(postingLists, CHARACTERS_PER_SLICE, (postingList, hash) => {
        postingLists[hash] = postingList && new PackedArray(postingList);
        return postingList?.length ?? 1;
    });
    return { records, searchTexts, postingLists };
}

/** Returns the shortest posting list of `hashes`, or undefined when `hashes` is empty. */
function findCandidates({ postingLists }, hashes) {
    const lists = hashes.map((hash) => postingLists[hash] ?? []);
    return minBy(lists, (list) => list.length);
}

/** Adds the index of each record that matches all `patterns` to `matches`, up to `limit`. */
function collectMatches(searchIndex, { hashes, patterns }, limit, matches = new Set()) {
    const { searchTexts } = searchIndex;
    const candidates = findCandidates(searchIndex, hashes);
    const candidateCount = (candidates ?? searchTexts).length;
    for (let index = 0; index < candidateCount && matches.size < limit; index += 1) {
        const recordIndex = candidates ? candidates[index] : index;
        if (patterns.every((pattern) => pattern.test(searchTexts[recordIndex]))) {
            matches.add(recordIndex);
        }
    }
    return matches;
}

function findRankedRecords(searchIndex, terms, limit) {
    const code = buildSearchTerm(terms.map((term) => term.text));
    const codeSource = `^${code.prefixPattern.source}`;
    const hashes = terms.flatMap((term) => hashTrigrams(term.text).slice(2));
    const criteriaByRank = [
        { hashes: hashTrigrams(`${code.text}|`), patterns: [new RegExp(`${codeSource}\\|`)] },
        { hashes: hashTrigrams(code.text), patterns: [new RegExp(codeSource)] },
        { hashes, patterns: terms.map((term) => term.prefixPattern) },
        { hashes, patterns: terms.map((term) => term.pattern) },
    ];
    const matches = new Set();
    criteriaByRank.forEach((criteria) => collectMatches(searchIndex, criteria, limit, matches));
    return Array.from(matches, (recordIndex) => searchIndex.records[recordIndex]);
}

/** Replaces a `term` that starts no word with its most frequent spelling variant that does. */
function correctSpelling(searchIndex, term) {
    const countCandidates = (text) =>
        findCandidates(searchIndex, hashTrigrams(text).slice(2)).length;
    const startsWord = (text) => {
        const hashes = hashTrigrams(text).slice(2);
        const patterns = [buildSearchTerm([text]).prefixPattern];
        return collectMatches(searchIndex, { hashes, patterns }, 1).size > 0;
    };
    if (!CORRECTABLE_TERM_PATTERN.test(term.text) || startsWord(term.text)) {
        return term;
    }
    const variants = listSpellingVariants(term.text).filter(
        (variant) => countCandidates(variant) > 0 && startsWord(variant)
    );
    return variants.length > 0 ? buildSearchTerm([maxBy(variants, countCandidates)]) : term;
}

/**
 * Returns at most `limit` records that match every term of `query`, best first: equal code, code
 * prefix, word prefixes, then matches inside words. Ties keep the order of the indexed records.
 * When nothing matches, one typing error in each word is corrected.
 */
export function searchRecords(searchIndex, query, limit = DEFAULT_RESULT_LIMIT) {
    const terms = parseSearchQuery(query);
    if (terms.length === 0) {
        return searchIndex.records.slice(0, limit);
    }
    const records = findRankedRecords(searchIndex, terms, limit);
    if (records.length > 0) {
        return records;
    }
    const correctedTerms = terms.map((term) => correctSpelling(searchIndex, term));
    const isCorrected = correctedTerms.some((term, index) => term !== terms[index]);
    return isCorrected ? findRankedRecords(searchIndex, correctedTerms, limit) : [];
}

export function buildPartIndex(parts) {
    return buildSearchIndex(parts, (part) => [part.partNumber, part.description]);
}

export function buildAssetIndex(assets) {
    return buildSearchIndex(assets, (asset) => [asset.code, asset.name, asset.location]);
}

export const searchParts = searchRecords;
