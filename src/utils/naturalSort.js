import { foldText } from './textNormalization';

const LENGTH_PREFIX_WIDTH = 3;

/**
 * Returns a key that orders with `<`, ignoring case and accents and comparing numbers by value:
 * WO-9 precedes WO-10. Each number is prefixed with its count of significant digits.
 */
export function getNaturalSortKey(text) {
    return foldText(text.trim()).replace(
        /0*(\d+)/g,
        (match, digits) => String(digits.length).padStart(LENGTH_PREFIX_WIDTH, '0') + digits
    );
}

export function compareSortKeys(firstKey, secondKey) {
    if (firstKey < secondKey) {
        return -1;
    }
    return firstKey === secondKey ? 0 : 1;
}

/** Returns an `{ item, key }` for each of `items`, in the natural order of `getText(item)`. */
export function buildSortedEntries(items, getText) {
    return items
        .map((item) => ({ item, key: getNaturalSortKey(getText(item)) }))
        .sort((first, second) => compareSortKeys(first.key, second.key));
}

/** Returns a copy of `items` in the natural order of `getText(item)`. */
export function sortNaturally(items, getText) {
    return buildSortedEntries(items, getText).map(({ item }) => item);
}
