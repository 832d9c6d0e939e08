import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { groupBy, rangeRight, sumBy } from 'es-toolkit';
import { parseDateString, toDateString } from '../utils/calendarDate';

const MONTH_COUNT = 12;

/**
 * @typedef {object} LaborBar
 * @property {string} date The first day of the month, `yyyy-MM-dd`.
 * @property {number} laborMinutes
 * @property {number} heightRatio From 0 to 1, relative to the month with the most labor.
 * @property {boolean} isCurrentMonth
 */

function getMonthKey(dateString) {
    return dateString.slice(0, 'yyyy-MM'.length);
}

/**
 * Sums an asset's labor for each of the 12 months that end with the month of `today`.
 *
 * @returns {{ bars: LaborBar[], totalMinutes: number }} The oldest month is first.
 */
export function buildLaborChart(historyItems, today) {
    const itemsByMonthKey = groupBy(
        historyItems.filter((item) => !item.isDeleted),
        (item) => getMonthKey(item.date)
    );
    const currentMonthStart = startOfMonth(parseDateString(today));
    const months = rangeRight(MONTH_COUNT).map((monthOffset) => {
        const date = toDateString(subMonths(currentMonthStart, monthOffset));
        const items = itemsByMonthKey[getMonthKey(date)] ?? [];
        const laborMinutes = sumBy(items, (item) => item.laborMinutes);
        return { date, laborMinutes, isCurrentMonth: monthOffset === 0 };
    });
    const maxMinutes = Math.max(1, ...months.map((month) => month.laborMinutes));
    return {
        bars: months.map((month) => ({ ...month, heightRatio: month.laborMinutes / maxMinutes })),
        totalMinutes: sumBy(months, (month) => month.laborMinutes),
    };
}
