// The device holds the newest part of an asset's history, without gaps. `olderHistoryCursor` is the
// `[date, id]` of its oldest item while the server may have older ones, and otherwise null.
import { buildLaborChart } from './laborChart';

/** Returns the cursor that follows `page`, or null when that was the last page. */
export function getNextHistoryCursor(page, pageSize) {
    return page.length === pageSize ? [page.at(-1).date, page.at(-1).id] : null;
}

export function isOlderThanCursor(historyItem, [date, id]) {
    return historyItem.date === date ? historyItem.id < id : historyItem.date < date;
}

/** Whether every history item of the labor chart's months is on the device. */
export function isLaborChartComplete({ olderHistoryCursor }, today) {
    const [firstBar] = buildLaborChart([], today).bars;
    return olderHistoryCursor === null || olderHistoryCursor[0] < firstBar.date;
}
