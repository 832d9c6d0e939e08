// Narrows a search to the texts that can match. The index maps the hash of every three consecutive
// characters, spaces skipped, to its postings: the indexes of the texts that contain them. Further
// trigrams mark positions: each text starts with "^^" and ends with a space, and each word adds a
// space followed by its first two characters. A hash collision adds candidates and removes none.
import { minBy } from 'es-toolkit';
import { mapInSlices, processInSlices, startNextSlice } from './slicedIteration';
import { FIELD_END } from './textSearch';

export const TEXT_START = '^^';
export const TRIGRAM_LENGTH = 3;

/** A character's symbol is its index here. A hash is three symbols as one number. */
const ALPHABET = ` ^${FIELD_END}0123456789abcdefghijklmnopqrstuvwxyz`;
const SYMBOL_COUNT = ALPHABET.length;
const HASH_COUNT = SYMBOL_COUNT ** TRIGRAM_LENGTH;
const SPACE_SYMBOL = ALPHABET.indexOf(' ');
/** In occurrences per text. For a more frequent short gram, a scan soon has enough matches. */
const MAX_SHORT_GRAM_FREQUENCY = 0.02;

const SYMBOLS_BY_CODE = [];
Array.from(ALPHABET).forEach((character, symbol) => {
    SYMBOLS_BY_CODE[character.charCodeAt(0)] = symbol;
});

/** The characters of other scripts share the symbols, except that of the space. */
function getSharedSymbol(code) {
    return 1 + (code % (SYMBOL_COUNT - 1));
}

/** Returns the symbols of `gram` as the digits of one number. Leading spaces do not change it. */
function computeHash(gram) {
    let hash = 0;
    for (let index = 0; index < gram.length; index += 1) {
        const code = gram.charCodeAt(index);
        hash = hash * SYMBOL_COUNT + (SYMBOLS_BY_CODE[code] ?? getSharedSymbol(code));
    }
    return hash;
}

const TEXT_START_HASH = computeHash(TEXT_START);

/**
 * Writes the hashes of `text`, at most `text.length + 1`, to `hashes` from `startIndex`, and adds
 * them to `countsByHash`. Returns the end index.
 */
function writeHashes(text, hashes, startIndex, countsByHash) {
    let hashIndex = startIndex;
    let bigramHash = TEXT_START_HASH;
    let previousSymbol = TEXT_START_HASH % SYMBOL_COUNT;
    let isWordStart = false;
    let isPreviousWordStart = false;
    const { length } = text;
    for (let index = 0; index < length; index += 1) {
        const code = text.charCodeAt(index);
        const symbol = SYMBOLS_BY_CODE[code] ?? getSharedSymbol(code);
        if (symbol === SPACE_SYMBOL) {
            isWordStart = true;
            continue;
        }
        const hash = bigramHash * SYMBOL_COUNT + symbol;
        hashes[hashIndex++] = hash;
        countsByHash[hash] += 1;
        bigramHash = previousSymbol * SYMBOL_COUNT + symbol;
        // A word's first bigram has the same hash as the trigram with a space before it.
        if (isPreviousWordStart) {
            hashes[hashIndex++] = bigramHash;
            countsByHash[bigramHash] += 1;
        }
        previousSymbol = symbol;
        isPreviousWordStart = isWordStart;
        isWordStart = false;
    }
    // Without this trigram, none would start with the last character of the last word.
    const endHash = bigramHash * SYMBOL_COUNT + SPACE_SYMBOL;
    hashes[hashIndex++] = endHash;
    countsByHash[endHash] += 1;
    return hashIndex;
}

function computeOffsets(countsByHash) {
    const offsets = new Uint32Array(HASH_COUNT + 1);
    let offset = 0;
    for (let hash = 0; hash < HASH_COUNT; hash += 1) {
        offset += countsByHash[hash];
        offsets[hash + 1] = offset;
    }
    return offsets;
}

/**
 * Indexes results of `buildSearchText` in slices, with a counting sort. The postings of `hash` are
 * those from `offsets[hash]` to `offsets[hash + 1]`, in ascending order.
 */
export async function buildTrigramIndex(texts) {
    let maxHashCount = 0;
    await processInSlices(texts, (text) => {
        maxHashCount += text.length + 1;
    });
    await startNextSlice();
    const hashes = new Uint16Array(maxHashCount);
    const countsByHash = new Uint32Array(HASH_COUNT);
    let postingCount = 0;
    const endIndexes = await mapInSlices(texts, (text) => {
        postingCount = writeHashes(text, hashes, postingCount, countsByHash);
        return postingCount;
    });

    await startNextSlice();
    const offsets = computeOffsets(countsByHash);
    const PostingArray = texts.length <= 2 ** 16 ? Uint16Array : Uint32Array;
    const postings = new PostingArray(postingCount);
    const nextOffsets = offsets.slice();
    await processInSlices(endIndexes, (endIndex, textIndex) => {
        const startIndex = textIndex === 0 ? 0 : endIndexes[textIndex - 1];
        for (let index = startIndex; index < endIndex; index += 1) {
            postings[nextOffsets[hashes[index]]++] = textIndex;
        }
    });
    return { offsets, postings, textCount: texts.length };
}

/** Returns the trigrams of `text`, or `text` itself if it is shorter. */
export function listGrams(text) {
    const grams = [text.slice(0, TRIGRAM_LENGTH)];
    for (let index = 1; index + TRIGRAM_LENGTH <= text.length; index += 1) {
        grams.push(text.slice(index, index + TRIGRAM_LENGTH));
    }
    return grams;
}

/** The trigrams that start with a shorter `gram` have consecutive hashes, and so one range. */
function getPostingRange({ offsets }, gram) {
    const hash = computeHash(gram);
    const hashCount = SYMBOL_COUNT ** (TRIGRAM_LENGTH - gram.length);
    return { start: offsets[hash * hashCount], end: offsets[(hash + 1) * hashCount] };
}

export function countPostings(trigramIndex, gram) {
    const { start, end } = getPostingRange(trigramIndex, gram);
    return end - start;
}

/** Returns the ascending postings of the rarest of `grams`, or null if a scan would be faster. */
function findRarestPostings(trigramIndex, grams) {
    const { postings, textCount } = trigramIndex;
    const getCost = (gram) => {
        const count = countPostings(trigramIndex, gram);
        const isUsable =
            gram.length === TRIGRAM_LENGTH || count <= textCount * MAX_SHORT_GRAM_FREQUENCY;
        return isUsable ? count : Infinity;
    };
    const rarestGram = minBy(grams, getCost);
    if (getCost(rarestGram) === Infinity) {
        return null;
    }
    const { start, end } = getPostingRange(trigramIndex, rarestGram);
    return rarestGram.length === TRIGRAM_LENGTH
        ? postings.subarray(start, end)
        : postings.slice(start, end).sort();
}

function intersectPostings(postings, otherPostings) {
    let otherIndex = 0;
    return postings.filter((textIndex) => {
        while (otherPostings[otherIndex] < textIndex) {
            otherIndex += 1;
        }
        return otherPostings[otherIndex] === textIndex;
    });
}

/**
 * Returns the ascending indexes, possibly repeated, of the texts that have the rarest gram of each
 * of `gramLists`. Returns null if the caller should scan every text instead.
 */
export function findCandidates(trigramIndex, gramLists) {
    const postingLists = gramLists
        .map((grams) => findRarestPostings(trigramIndex, grams))
        .filter((postings) => postings !== null)
        .sort((first, second) => first.length - second.length);
    return postingLists.length === 0 ? null : postingLists.reduce(intersectPostings);
}
