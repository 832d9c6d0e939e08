// Narrows a search to the texts that can match. The index maps the hash of every three consecutive
// characters, spaces skipped, to its postings: the indexes of the texts that contain them. Further
// trigrams mark positions: each text starts with "^^" and ends with a space, and each word adds a
// space followed by its first two characters. A hash collision adds candidates and removes none.
import { minBy, range } from 'es-toolkit';
import { mapInSlices, processInSlices, startNextSlice } from './slicedIteration';

export const TEXT_START = '^^';

const TRIGRAM_LENGTH = 3;
/** A character's symbol is its index here. A hash is three symbols as one number. */
const ALPHABET = ' ^|0123456789abcdefghijklmnopqrstuvwxyz';
const SYMBOL_COUNT = ALPHABET.length;
const SPACE_SYMBOL = ALPHABET.indexOf(' ');
/** If a shorter gram occurs more often than this for each text, a scan soon has enough matches. */
const MAX_SHORT_GRAM_FREQUENCY = 0.02;

const SYMBOLS_BY_CODE = [];
Array.from(ALPHABET).forEach((character, symbol) => {
    SYMBOLS_BY_CODE[character.charCodeAt(0)] = symbol;
});

/** The characters of other scripts share the symbols, except that of the space. */
function getSharedSymbol(code) {
    return 1 + (code % (SYMBOL_COUNT - 1));
}

/** Writes at most `text.length + 1` hashes from `startIndex`, and returns the end index. */
function writeHashes(text, hashes, startIndex, countsByHash) {
    let hashIndex = startIndex;
    let first = ALPHABET.indexOf(TEXT_START[0]);
    let second = first;
    let isSecondWordStart = false;
    let isThirdWordStart = false;
    for (let index = 0; index < text.length; index += 1) {
        const code = text.charCodeAt(index);
        const third = SYMBOLS_BY_CODE[code] ?? getSharedSymbol(code);
        if (third === SPACE_SYMBOL) {
            isThirdWordStart = true;
            continue;
        }
        const wordStartHash = second * SYMBOL_COUNT + third;
        const hash = first * SYMBOL_COUNT * SYMBOL_COUNT + wordStartHash;
        hashes[hashIndex++] = hash;
        countsByHash[hash] += 1;
        if (isSecondWordStart) {
            hashes[hashIndex++] = wordStartHash;
            countsByHash[wordStartHash] += 1;
        }
        first = second;
        second = third;
        isSecondWordStart = isThirdWordStart;
        isThirdWordStart = false;
    }
    // Without this trigram, none would start with the last character of the last word.
    const endHash = (first * SYMBOL_COUNT + second) * SYMBOL_COUNT + SPACE_SYMBOL;
    hashes[hashIndex++] = endHash;
    countsByHash[endHash] += 1;
    return hashIndex;
}

function computeOffsets(countsByHash) {
    const hashCount = countsByHash.length;
    const offsets = new Uint32Array(hashCount + 1);
    for (let hash = 0; hash < hashCount; hash += 1) {
        offsets[hash + 1] = offsets[hash] + countsByHash[hash];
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
    const countsByHash = new Uint32Array(SYMBOL_COUNT ** TRIGRAM_LENGTH);
    let postingCount = 0;
    const endIndexes = await mapInSlices(texts, (text) => {
        postingCount = writeHashes(text, hashes, postingCount, countsByHash);
        return postingCount;
    });

    await startNextSlice();
    const offsets = computeOffsets(countsByHash);
    const postings = new (texts.length <= 2 ** 16 ? Uint16Array : Uint32Array)(postingCount);
    const nextOffsets = offsets.slice();
    await processInSlices(endIndexes, (endIndex, textIndex) => {
        for (let index = endIndexes[textIndex - 1] ?? 0; index < endIndex; index += 1) {
            postings[nextOffsets[hashes[index]]++] = textIndex;
        }
    });
    return { offsets, postings, textCount: texts.length };
}

/** Returns the trigrams of `text`, or `text` itself if it is shorter. */
export function listGrams(text) {
    const gramCount = Math.max(1, text.length - TRIGRAM_LENGTH + 1);
    return range(gramCount).map((index) => text.slice(index, index + TRIGRAM_LENGTH));
}

/** The trigrams that start with a shorter `gram` have consecutive hashes, and so one range. */
function getPostingRange({ offsets }, gram) {
    let hash = 0;
    for (let index = 0; index < gram.length; index += 1) {
        const code = gram.charCodeAt(index);
        hash = hash * SYMBOL_COUNT + (SYMBOLS_BY_CODE[code] ?? getSharedSymbol(code));
    }
    const hashCount = SYMBOL_COUNT ** (TRIGRAM_LENGTH - gram.length);
    return { start: offsets[hash * hashCount], end: offsets[(hash + 1) * hashCount] };
}

export function countPostings(trigramIndex, gram) {
    const { start, end } = getPostingRange(trigramIndex, gram);
    return end - start;
}

/**
 * Returns the ascending indexes, possibly repeated, of the texts that can contain all of `grams`.
 * Returns null if the caller should scan every text instead.
 */
export function findCandidates(trigramIndex, grams) {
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
