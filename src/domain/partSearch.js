// Ranked catalog search. utils/textSearch.js defines what matches, and utils/trigramIndex.js selects
// the records that are worth testing.
import { mapInSlices } from '../utils/slicedIteration';
import { listSpellingVariants } from '../utils/spelling';
import {
    buildSearchTerm,
    buildSearchText,
    FIELD_END,
    matchesAtIndex,
    matchesSearchTerms,
    matchesWordPrefix,
    parseSearchQuery,
} from '../utils/textSearch';
import {
    buildTrigramIndex,
    countPostings,
    findCandidates,
    listGrams,
    TEXT_START,
    TRIGRAM_LENGTH,
} from '../utils/trigramIndex';

export const DEFAULT_RESULT_LIMIT = 50;

/** Short words and numbers are never corrected: "bolt" is not "belt", and 6205 is not 6206. */
const CORRECTABLE_TERM_PATTERN = /^[a-z]{5,20}$/;

/**
 * Indexes `records` in slices, so that the UI stays responsive.
 *
 * @param {function(object): string[]} getFields Returns a record's code, then its other texts.
 */
async function buildSearchIndex(records, getFields) {
    const searchTexts = await mapInSlices(records, (record) => buildSearchText(getFields(record)));
    return { records, searchTexts, trigramIndex: await buildTrigramIndex(searchTexts) };
}

// A criterion is `{ gramLists, isMatch }`, with a list of grams for each term. Every text that passes
// `isMatch` has all of those grams.

function buildCodePrefixCriterion(prefix) {
    return {
        gramLists: [listGrams(TEXT_START + prefix)],
        isMatch: (searchText) => matchesAtIndex(searchText, prefix, 0),
    };
}

function buildWordPrefixCriterion(terms) {
    return {
        gramLists: terms.map(({ text }) => listGrams(text).concat(` ${text.slice(0, 2)}`)),
        isMatch: (searchText) => terms.every((term) => matchesWordPrefix(searchText, term)),
    };
}

function buildSubstringCriterion(terms) {
    return {
        gramLists: terms.map(({ text }) => listGrams(text)),
        isMatch: (searchText) => matchesSearchTerms(searchText, terms),
    };
}

/** Adds the index of each record that meets `criterion` to the Set, until it has `limit` indexes. */
function addMatches({ searchTexts, trigramIndex }, criterion, recordIndexes, limit) {
    const candidates = findCandidates(trigramIndex, criterion.gramLists);
    const isFullScan = candidates === null;
    const candidateCount = isFullScan ? searchTexts.length : candidates.length;
    let previousRecordIndex = null;
    for (let index = 0; index < candidateCount; index += 1) {
        const recordIndex = isFullScan ? index : candidates[index];
        if (recordIndex !== previousRecordIndex && criterion.isMatch(searchTexts[recordIndex])) {
            recordIndexes.add(recordIndex);
            if (recordIndexes.size >= limit) {
                return;
            }
        }
        previousRecordIndex = recordIndex;
    }
}

function findRankedRecords(searchIndex, terms, limit) {
    const code = terms.map((term) => term.text).join('');
    // Users add a term to narrow the results, so the last one rejects the most records.
    const reversedTerms = terms.slice().reverse();
    const criterionBuildersByRank = [
        () => buildCodePrefixCriterion(code + FIELD_END),
        () => buildCodePrefixCriterion(code),
        () => buildWordPrefixCriterion(reversedTerms),
        () => buildSubstringCriterion(reversedTerms),
    ];
    const recordIndexes = new Set();
    criterionBuildersByRank.forEach((buildCriterion) => {
        if (recordIndexes.size < limit) {
            addMatches(searchIndex, buildCriterion(), recordIndexes, limit);
        }
    });
    const records = [];
    recordIndexes.forEach((recordIndex) => records.push(searchIndex.records[recordIndex]));
    return records;
}

function hasWordWithPrefix(searchIndex, prefix) {
    const criterion = buildWordPrefixCriterion([buildSearchTerm([prefix])]);
    const recordIndexes = new Set();
    addMatches(searchIndex, criterion, recordIndexes, 1);
    return recordIndexes.size > 0;
}

/** Replaces a `term` that starts no word with its most frequent spelling variant that does. */
function correctSpelling(searchIndex, term) {
    if (!CORRECTABLE_TERM_PATTERN.test(term.text) || hasWordWithPrefix(searchIndex, term.text)) {
        return term;
    }
    const countGram = (gram) => countPostings(searchIndex.trigramIndex, gram);
    const isPossiblePrefix = (prefix) => countGram(` ${prefix}`.slice(-TRIGRAM_LENGTH)) > 0;
    const estimateFrequency = (text) => Math.min(...listGrams(text).map(countGram));
    const correction = listSpellingVariants(term.text, isPossiblePrefix)
        .filter((text) => listGrams(text).every((gram) => countGram(gram) > 0))
        .map((text) => ({ text, frequency: estimateFrequency(text) }))
        .sort((first, second) => second.frequency - first.frequency)
        .find(({ text }) => hasWordWithPrefix(searchIndex, text));
    return correction === undefined ? term : buildSearchTerm([correction.text]);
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
