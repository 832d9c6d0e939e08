import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../../theme';
import CatalogList from '../scan/CatalogList';
import CatalogSearchBar from '../scan/CatalogSearchBar';

/** The searchable inventory. `children` stand above the list until something is typed. */
const PartSearch = ({ selectedId, onSelect, children }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const [query, setQuery] = useState('');
    const isBrowsing = query.trim() === '';
    return (
        <>
            <CatalogSearchBar
                collections={[Collection.PARTS]}
                placeholder="Part number or description"
                value={query}
                onChangeText={setQuery}
                onSelect={onSelect}
                style={styles.searchBar}
            />
            <CatalogList
                collection={Collection.PARTS}
                query={query}
                selectedId={selectedId}
                title={isBrowsing ? 'All parts' : undefined}
                bottomInset={insets.bottom}
                onSelect={onSelect}
            >
                {isBrowsing ? children : null}
            </CatalogList>
        </>
    );
};

const createStyles = ({ spacing }) => ({
    searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default PartSearch;
