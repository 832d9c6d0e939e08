import { Collection } from '@shiftwrench/functions/shared/constants';

/** The user's wording and the icon for each collection. DownloadNotice needs only `pluralLabel`. */
export const CATALOG_DISPLAY = Object.freeze({
    [Collection.ASSETS]: {
        noun: 'asset',
        pluralLabel: 'Assets',
        notFoundTitle: 'Asset not found',
        codeLabel: 'an asset tag',
        icon: 'engine-outline',
    },
    [Collection.PARTS]: {
        noun: 'part',
        pluralLabel: 'Parts',
        notFoundTitle: 'Part not found',
        codeLabel: "a part's barcode",
        icon: 'nut',
    },
    [Collection.WORK_ORDERS]: {
        noun: 'work order',
        pluralLabel: 'Work orders',
        notFoundTitle: 'Work order not found',
        icon: 'clipboard-text-outline',
    },
    [Collection.TASKS]: { pluralLabel: 'Tasks' },
    [Collection.USERS]: { pluralLabel: 'People' },
    [Collection.PROBLEM_REPORTS]: { pluralLabel: 'Reports' },
});
