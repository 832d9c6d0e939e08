// Fragments that the labels of many screens share.
import { formatNumber } from './numberFormat';

const MAX_BADGE_COUNT = 99;

/** Joins the texts that are not empty: "Ball bearing · Bin A-14". */
export function joinDetails(texts) {
    return texts.filter(Boolean).join(' · ');
}

/** Keeps `maxLength` code points, and ends a longer text with an ellipsis. */
export function truncateText(text, maxLength) {
    const codePoints = [...text];
    return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}

/** "500 of 5,000" */
export function formatCountOfTotal(count, totalCount) {
    return `${formatNumber(count)} of ${formatNumber(totalCount)}`;
}

/** "7", "99+" */
export function formatBadgeCount(count) {
    return count > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(count);
}
