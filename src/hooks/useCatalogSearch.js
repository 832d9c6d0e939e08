import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { searchCatalogIndex } from '../domain/catalogIndex';

/** The search index of `collection`, or undefined until its first build has finished. */
export function useCatalogIndex(collection) {
    const { indexStore } = useServices().catalogSearchService;
    return useStore(indexStore, (indexesByCollection) => indexesByCollection[collection]);
}

/** `records` are the index's copies. Read a record from the store to display or use it. */
export function useCatalogSearch(collection, query) {
    const index = useCatalogIndex(collection);
    const records = useMemo(() => (index ? searchCatalogIndex(index, query) : []), [index, query]);
    return { records, isIndexReady: index !== undefined };
}
