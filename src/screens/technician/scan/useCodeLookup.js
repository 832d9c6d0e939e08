import { useServices } from '../../../context/ServicesContext';

/** Returns `findMatches(text)`, which lists a `{ collection, record }` for each record of a code. */
export function useCodeLookup(collections) {
    const { catalogSearchService } = useServices();
    return function findMatches(scannedText) {
        return collections.flatMap((collection) =>
            catalogSearchService
                .findScannedRecords(collection, scannedText)
                .map((record) => ({ collection, record }))
        );
    };
}
