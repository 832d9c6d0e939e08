import { Collection } from '@shiftwrench/functions/shared/constants';

/** The user's wording and the icon for each collection that can be scanned or searched. */
export const CATALOG_DISPLAY = Object.freeze({
    [Collection.ASSETS]: {
        noun: 'asset',
        pluralLabel: 'Assets',
        notFoundTitle: 'Asset not found',
        icon: 'engine-outline',
    },
    [Collection.PARTS]: {
        noun: 'part',
        pluralLabel: 'Parts',
        notFoundTitle: 'Part not found',
        icon: 'nut',
    },
});

/** "part", "asset or part" */
export function describeCollections(collections) {
    return collections.map((collection) => CATALOG_DISPLAY[collection].noun).join(' or ');
}
