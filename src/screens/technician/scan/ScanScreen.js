// The Scan tab: opens an asset or a part by its code, by search, or from the recent ones.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { isEqual, uniqWith } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ScreenContainer } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { INDEXED_COLLECTIONS } from '../../../domain/catalogIndex';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectRecentScans } from '../../../store/selectors/catalog';
import { useStyles } from '../../../theme';
import CatalogScanner from './CatalogScanner';
import CatalogSearchBar from './CatalogSearchBar';
import RecentScans from './RecentScans';
import ScanSearchResults from './ScanSearchResults';

const MAX_RECENT_SCAN_COUNT = 8;

const ScanScreen = ({ navigation }) => {
    const { store, preferenceService } = useServices();
    const styles = useStyles(createStyles);
    const searchBarRef = useRef(null);
    const [query, setQuery] = useState('');
    const [isSearchFocused, setIsSearchFocused] = useState(false);

    // A press on the tab always leads to the camera, whatever was searched for before.
    useEffect(() => navigation.addListener('tabPress', () => setQuery('')), [navigation]);

    const { runAction: addRecentScan } = useAsyncAction(
        (scan) => {
            const scans = uniqWith([scan, ...selectRecentScans(store.getState())], isEqual);
            const recentScans = scans.slice(0, MAX_RECENT_SCAN_COUNT);
            return preferenceService.updatePreferences({ recentScans });
        },
        { repeatIntervalMs: 0 }
    );

    const openRecord = useCallback(
        ({ id }, collection, { isScanned = false } = {}) => {
            searchBarRef.current.blur();
            if (collection === Collection.ASSETS) {
                navigation.navigate(RouteName.ASSET, { assetId: id });
            } else {
                navigation.navigate(RouteName.PART, { partId: id, isScanned });
            }
            addRecentScan({ collection, id });
        },
        [addRecentScan, navigation]
    );

    return (
        <ScreenContainer edges={[]} isScrollable={false} maxWidth={null}>
            <View style={[styles.column, styles.searchArea]}>
                <CatalogSearchBar
                    ref={searchBarRef}
                    collections={INDEXED_COLLECTIONS}
                    placeholder="Type a code, asset or part"
                    value={query}
                    onChangeText={setQuery}
                    onFocus={() => setIsSearchFocused(true)}
                    onBlur={() => setIsSearchFocused(false)}
                    onSelect={openRecord}
                />
            </View>
            {query.trim() === '' ? (
                <CatalogScanner
                    collections={INDEXED_COLLECTIONS}
                    hint="Scan an asset tag or a part"
                    isOtherInputFocused={isSearchFocused}
                    onSelect={(record, collection) =>
                        openRecord(record, collection, { isScanned: true })
                    }
                    onSearch={() => searchBarRef.current.focus()}
                >
                    <RecentScans
                        onSelect={openRecord}
                        onBrowseParts={() => navigation.navigate(RouteName.INVENTORY)}
                    />
                </CatalogScanner>
            ) : (
                <View style={[styles.column, styles.results]}>
                    <ScanSearchResults query={query} onSelect={openRecord} />
                </View>
            )}
        </ScreenContainer>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
    searchArea: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    results: { flex: 1 },
});

export default ScanScreen;
