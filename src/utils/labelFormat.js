// Fragments that the labels of many screens share.
import { formatNumber } from './numberFormat';

const MAX_BADGE_COUNT = 99;
/** A last word that a cut may have split. A longer run, such as a scanned code, does not match. */
const LAST_WORD_PATTERN = /\s+\S{0,12}$/;

/** Joins the texts that are not empty: "Ball bearing · Bin A-14". */
export function joinDetails(texts) {
    return texts.filter(Boolean).join(' · ');
}

/** Cuts a text of more than `maxLength` code points after a word, and adds an ellipsis. */
export function truncateText(text, maxLength) {
    const codePoints = [...text];
    if (codePoints.length <= maxLength) {
        return text;
    }
    const prefix = codePoints.slice(0, maxLength).join('');
    return `${prefix.replace(LAST_WORD_PATTERN, '')}…`;
}

/** "500 of 5,000" */
export function formatCountOfTotal(count, totalCount) {
    return `${formatNumber(count)} of ${formatNumber(totalCount)}`;
}

/** "7", "99+" */
export function formatBadgeCount(count) {
    return count > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(count);
}
