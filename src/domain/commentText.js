import { MAX_COMMENT_LENGTH } from '@shiftwrench/functions/shared/limits';

const SEGMENT_SOURCE = `\\S[\\s\\S]{0,${MAX_COMMENT_LENGTH - 1}}`;
/** A segment ends before whitespace if it can, and never inside a surrogate pair. */
const SEGMENT_PATTERN = new RegExp(
    `${SEGMENT_SOURCE}(?!\\S)|${SEGMENT_SOURCE}(?![\\uDC00-\\uDFFF])`,
    'g'
);

/** Splits `text` into trimmed texts that each fit in one comment. Blank text gives none. */
export function splitCommentText(text) {
    return (text.match(SEGMENT_PATTERN) ?? []).map((segment) => segment.trim());
}
