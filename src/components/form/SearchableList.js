import { FlashList } from '@shopify/flash-list';
import { memoize } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useStyles } from '../../theme';
import { processInSlices } from '../../utils/slicedIteration';
import {
    buildSearchText,
    matchesSearchTerms,
    MAX_QUERY_LENGTH,
    parseSearchQuery,
} from '../../utils/textSearch';
import { EmptyView } from '../common';
import SearchBar from './SearchBar';

/**
 * A search box over a virtualized list, for a sheet that is not scrollable. `getSearchFields(item)`
 * must keep its identity between renders. `renderRow(item, { isFirst, isLast })` draws a row.
 * `header` and `emptyView` show only while there is no query.
 */
const SearchableList = ({ items, placeholder, getSearchFields, renderRow, header, emptyView }) => {
    const styles = useStyles(createStyles);
    const listRef = useRef(null);
    const [query, setQuery] = useState('');
    const getSearchText = useMemo(
        () => memoize((item) => buildSearchText(getSearchFields(item))),
        [getSearchFields]
    );
    useEffect(() => {
        // Otherwise the first keystroke would normalize every item at once.
        processInSlices(items, getSearchText);
    }, [getSearchText, items]);
    // The query is not deferred: FlashList throws if a render with new data is interrupted.
    const terms = useMemo(() => parseSearchQuery(query), [query]);
    const isSearching = terms.length > 0;
    const matches = useMemo(
        () =>
            isSearching
                ? items.filter((item) => matchesSearchTerms(getSearchText(item), terms))
                : items,
        [getSearchText, isSearching, items, terms]
    );

    const renderItem = useCallback(
        ({ item, index }) =>
            renderRow(item, { isFirst: index === 0, isLast: index === matches.length - 1 }),
        [matches.length, renderRow]
    );

    function changeQuery(text) {
        setQuery(text);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    const noMatchesView = (
        <EmptyView
            icon="magnify"
            variant="unavailable"
            title="Nothing matches"
            message="Check the spelling, or try fewer words."
        />
    );
    return (
        <>
            <SearchBar
                placeholder={placeholder}
                maxLength={MAX_QUERY_LENGTH}
                value={query}
                onChangeText={changeQuery}
                style={styles.searchBar}
            />
            <FlashList
                ref={listRef}
                data={matches}
                keyExtractor={(item) => item.id}
                renderItem={renderItem}
                ListHeaderComponent={isSearching ? null : header}
                ListHeaderComponentStyle={styles.header}
                ListEmptyComponent={isSearching ? noMatchesView : emptyView}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.content}
            />
        </>
    );
};

const createStyles = ({ spacing }) => ({
    searchBar: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    header: { gap: spacing.sm, paddingBottom: spacing.sm },
    content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default SearchableList;
