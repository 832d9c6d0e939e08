import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';

import {
    BottomSheet,
    IconButton,
    ListRow,
    ListSection,
    TextLink,
} from '../../../components/common';
import { useStyles } from '../../../theme';
import CatalogList from '../scan/CatalogList';
import CatalogScanner from '../scan/CatalogScanner';
import CatalogSearchBar from '../scan/CatalogSearchBar';

const COLLECTIONS = [Collection.ASSETS];

/**
 * Finds an asset by search or scan, and calls `onSelect(asset)`. The opener closes the sheet.
 * `hasAnyOption` adds "Any asset", which selects null.
 */
const AssetPickerSheet = ({
    initialQuery = '',
    isInitiallyScanning = false,
    hasAnyOption = false,
    onSelect,
    onClose,
}) => {
    const styles = useStyles(createStyles);
    const [query, setQuery] = useState(initialQuery);
    const [isScanning, setIsScanning] = useState(isInitiallyScanning);

    const headerActions = (
        <>
            <IconButton
                label={isScanning ? 'Search' : 'Scan'}
                icon={isScanning ? 'magnify' : 'barcode-scan'}
                tone="accent"
                onPress={() => setIsScanning(!isScanning)}
            />
            <TextLink label="Cancel" variant="button" isTrailing onPress={onClose} />
        </>
    );
    return (
        <BottomSheet
            title="Choose an asset"
            headerAction={headerActions}
            isScrollable={false}
            onClose={onClose}
        >
            {isScanning ? (
                <CatalogScanner
                    collections={COLLECTIONS}
                    hint="Point the camera at the asset tag"
                    isInSheet
                    onSelect={onSelect}
                    onSearch={() => setIsScanning(false)}
                />
            ) : (
                <>
                    <CatalogSearchBar
                        collections={COLLECTIONS}
                        placeholder="Asset name, code or location"
                        value={query}
                        onChangeText={setQuery}
                        onSelect={onSelect}
                        style={styles.searchBar}
                    />
                    <CatalogList collection={Collection.ASSETS} query={query} onSelect={onSelect}>
                        {hasAnyOption && query === '' ? (
                            <ListSection>
                                <ListRow
                                    title="Any asset"
                                    hasChevron={false}
                                    onPress={() => onSelect(null)}
                                />
                            </ListSection>
                        ) : null}
                    </CatalogList>
                </>
            )}
        </BottomSheet>
    );
};

const createStyles = ({ spacing }) => ({
    searchBar: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

export default AssetPickerSheet;
