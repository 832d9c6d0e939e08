// Removes the line-break opportunities inside values that are read as one word. The result is for
// display only: it no longer equals the text that is stored, searched, copied or sent.

const NO_BREAK_SPACE = '\u00a0';
/** An ordinary hyphen and a word joiner. Not every font has a glyph for U+2011. */
const NO_BREAK_HYPHEN = '-\u2060';

/** A word with a digit, such as "P-101". One of over 16 characters may need more than a line. */
const SHORT_CODE_PATTERN = /(?<!\S)(?=\S*\d)\S{1,16}(?!\S)/g;

/** The hyphen of "O-ring" and "re-apply". */
const SHORT_PREFIX_HYPHEN_PATTERN = /(?<=\b[A-Za-z]{1,2})-(?=[a-z])/g;

/** The end of "P-101 · Pump house", which moves to the next line as a whole. */
const SHORT_LAST_DETAIL_PATTERN = /(?<=· )[^·\n]{1,15}$/;

const INNER_SPACE_PATTERNS = [
    /(?<=\d) (?=[A-Za-zµ°%]{1,3}(?![A-Za-z]))/g, // "25 mm", "12:33 AM"
    /(?<=\dh) (?=\d\dm)/g, // "1h 05m"
    /(?<=\b[A-Z][a-z]{2}) (?=[A-Z-]*\d)/g, // "Oct 14", "Bin A-14"
    /(?<=\d) (?=×)|(?<=×) (?=\d)/g, // "25 × 52"
    / (?=\d{1,3}(?:$| ·))/g, // "Packing line 2"
    / (?=·)/g, // A separator never starts a line.
];

export function preventValueBreaks(text) {
    let displayText = text.replace(SHORT_LAST_DETAIL_PATTERN, (detail) =>
        detail.replaceAll(' ', NO_BREAK_SPACE)
    );
    for (const pattern of INNER_SPACE_PATTERNS) {
        displayText = displayText.replace(pattern, NO_BREAK_SPACE);
    }
    return displayText
        .replace(SHORT_CODE_PATTERN, (code) => code.replaceAll('-', NO_BREAK_HYPHEN))
        .replace(SHORT_PREFIX_HYPHEN_PATTERN, NO_BREAK_HYPHEN);
}
