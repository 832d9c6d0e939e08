// The Scan tab: opens an asset or a part by its code, by search, or from the recent ones. In a wide
// window, a search result opens beside the results.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_EDGES, ScreenContainer } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { INDEXED_COLLECTIONS } from '../../../domain/catalogIndex';
import { useStyles } from '../../../theme';
import AssetView from '../asset/AssetView';
import TwoPaneLayout from '../lists/TwoPaneLayout';
import { useDetailPane } from '../lists/useDetailPane';
import PartView from '../parts/PartView';
import CatalogScanner from './CatalogScanner';
import CatalogSearchBar from './CatalogSearchBar';
import RecentScans from './RecentScans';
import ScanSearchResults from './ScanSearchResults';
import { useAddRecentScan } from './useAddRecentScan';
import { useIsLandscape } from './useIsLandscape';

const EMPTY_DETAIL_PROPS = {
    icon: 'engine-outline',
    title: 'Nothing selected',
    message: 'Choose an asset or a part to see it here.',
};

/** Returns the `[routeName, params]` that open the record. */
function buildRoute({ id }, collection, isScanned = false) {
    return collection === Collection.ASSETS
        ? [RouteName.ASSET, { assetId: id }]
        : [RouteName.PART, { partId: id, isScanned }];
}

const ResultDetail = ({ assetId, partId, onClose }) =>
    assetId ? (
        <AssetView assetId={assetId} isEmbedded onClose={onClose} />
    ) : (
        <PartView key={partId} partId={partId} isEmbedded onClose={onClose} />
    );

const ScanScreen = ({ navigation }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const searchBarRef = useRef(null);
    const [query, setQuery] = useState('');
    const [isSearchFocused, setIsSearchFocused] = useState(false);
    const { detailParams, openDetail, closeDetail } = useDetailPane();
    const addRecentScan = useAddRecentScan();
    const isLandscape = useIsLandscape();
    const isSearching = query.trim() !== '';

    const changeQuery = useCallback(
        (text) => {
            setQuery(text);
            if (text.trim() === '') {
                closeDetail();
            }
        },
        [closeDetail]
    );
    // A press on the tab always leads to the camera, whatever was searched for before.
    useEffect(
        () => navigation.addListener('tabPress', () => changeQuery('')),
        [changeQuery, navigation]
    );

    function openRecord(record, collection, { isScanned } = {}) {
        searchBarRef.current.blur();
        navigation.navigate(...buildRoute(record, collection, isScanned));
        addRecentScan({ collection, id: record.id });
    }

    const openResult = useCallback(
        (record, collection) => {
            openDetail(...buildRoute(record, collection));
            addRecentScan({ collection, id: record.id });
        },
        [addRecentScan, openDetail]
    );

    return (
        <TwoPaneLayout
            isEmbedded
            detail={detailParams && <ResultDetail {...detailParams} onClose={closeDetail} />}
            emptyDetailProps={isSearching ? EMPTY_DETAIL_PROPS : null}
            onCloseDetail={closeDetail}
        >
            <ScreenContainer
                edges={LIST_EDGES}
                isScrollable={false}
                maxWidth={isSearching ? undefined : null}
            >
                <View style={[styles.searchArea, !isLandscape && styles.column]}>
                    <CatalogSearchBar
                        ref={searchBarRef}
                        collections={INDEXED_COLLECTIONS}
                        placeholder="Type a code, asset or part"
                        value={query}
                        onChangeText={changeQuery}
                        onFocus={() => setIsSearchFocused(true)}
                        onBlur={() => setIsSearchFocused(false)}
                        onSelect={openRecord}
                    />
                </View>
                {isSearching ? (
                    <ScanSearchResults
                        query={query}
                        selectedAssetId={detailParams?.assetId}
                        selectedPartId={detailParams?.partId}
                        bottomInset={insets.bottom}
                        onSelect={openResult}
                    />
                ) : (
                    <CatalogScanner
                        collections={INDEXED_COLLECTIONS}
                        hint="Scan an asset tag or a part"
                        bottomInset={insets.bottom}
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
                )}
            </ScreenContainer>
        </TwoPaneLayout>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
    searchArea: { padding: spacing.lg, paddingBottom: spacing.md },
});

export default ScanScreen;
