// Removes the line-break opportunities inside values that are read as one word. The result is for
// display only: it no longer equals the text that is stored, searched, copied or sent.

const NO_BREAK_SPACE = '\u00a0';
/** An ordinary hyphen and a word joiner. Not every font has a glyph for U+2011. */
const NO_BREAK_HYPHEN = '-\u2060';

// A longer value may be wider than its line, and would then break at an arbitrary character.
const MAX_SPACED_VALUE_LENGTH = 18;
const MAX_HYPHENATED_VALUE_LENGTH = 16;

/** In these scripts, a no-break space between two numbers reverses their displayed order. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** The spaces in a match of these patterns do not break. */
const SPACED_VALUE_PATTERNS = [
    /(?<=· )[^·\n]{1,15}$/gm, // The short last detail of "P-101 · Pump house"
    /\d [A-Za-zµ°%]{1,3}(?![A-Za-z])/g, // "25 mm", "12:33 AM"
    /\dh \d\dm/g, // "1h 05m"
    /\d × (?=\d)/g, // "25 × 52"
    /\b[A-Z][a-z]{2} [A-Z-]*\d/g, // "Oct 14", "Bin A-14"
    / \d{1,3}(?=$| ·)/gm, // The final number of "Packing line 2"
];

/** A word with a digit ("P-101") or a short prefix ("O-ring", "re-apply"). */
const HYPHENATED_VALUE_PATTERN = /\d|\b[A-Za-z]{1,2}-/;

function preventSpaceBreaks(text) {
    let joinedText = text;
    for (const pattern of SPACED_VALUE_PATTERNS) {
        joinedText = joinedText.replace(pattern, (value) => value.replaceAll(' ', NO_BREAK_SPACE));
    }
    // Adjacent matches, as in "Row 1 Bay 2 Bin 3", form one value of any length.
    return joinedText.replace(/[^ \n]+/g, (value) =>
        value.length > MAX_SPACED_VALUE_LENGTH ? value.replaceAll(NO_BREAK_SPACE, ' ') : value
    );
}

function preventHyphenBreaks(text) {
    return text.replace(/\S+/g, (word) =>
        word.length <= MAX_HYPHENATED_VALUE_LENGTH && HYPHENATED_VALUE_PATTERN.test(word)
            ? word.replaceAll('-', NO_BREAK_HYPHEN)
            : word
    );
}

/** Changes only the spaces and hyphens of `text`. A " · " separator never starts a line. */
export function preventValueBreaks(text) {
    if (RIGHT_TO_LEFT_PATTERN.test(text)) {
        return text;
    }
    return preventHyphenBreaks(preventSpaceBreaks(text)).replaceAll(' · ', `${NO_BREAK_SPACE}· `);
}
