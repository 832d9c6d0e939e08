import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListSection } from '../../../components/common';
import { INDEXED_COLLECTIONS } from '../../../domain/catalogIndex';
import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import AssetPickerSheet from '../asset/AssetPickerSheet';
import CatalogList from './CatalogList';
import CatalogRow from './CatalogRow';

const MIN_ASSET_ROW_COUNT = 4;
/** With one asset row for each multiple of this window height, the parts stay in view. */
const WINDOW_HEIGHT_PER_ASSET_ROW = 130;

/** The best asset matches of `query`, followed by its part matches. */
const ScanSearchResults = ({ query, selectedAssetId, selectedPartId, bottomInset, onSelect }) => {
    const { records: assets } = useCatalogSearch(Collection.ASSETS, query);
    const [isListingAssets, setIsListingAssets] = useState(false);
    const { height } = useWindowDimensions();
    const assetRowCount = Math.max(
        MIN_ASSET_ROW_COUNT,
        Math.floor(height / WINDOW_HEIGHT_PER_ASSET_ROW)
    );
    const hasAssets = assets.length > 0;

    function selectListedAsset(asset) {
        setIsListingAssets(false);
        onSelect(asset, Collection.ASSETS);
    }

    return (
        <>
            <CatalogList
                collection={Collection.PARTS}
                query={query}
                selectedId={selectedPartId}
                title="Parts"
                hasIcons
                searchedCollections={INDEXED_COLLECTIONS}
                otherMatchCount={assets.length}
                bottomInset={bottomInset}
                onSelect={onSelect}
            >
                {hasAssets ? (
                    <ListSection
                        title="Assets"
                        actionLabel={assets.length > assetRowCount ? 'More assets' : undefined}
                        onAction={() => setIsListingAssets(true)}
                    >
                        {assets.slice(0, assetRowCount).map((asset) => (
                            <CatalogRow
                                key={asset.id}
                                collection={Collection.ASSETS}
                                record={asset}
                                hasIcon
                                isSelected={asset.id === selectedAssetId}
                                onSelect={onSelect}
                            />
                        ))}
                    </ListSection>
                ) : null}
            </CatalogList>
            {isListingAssets ? (
                <AssetPickerSheet
                    initialQuery={query}
                    onSelect={selectListedAsset}
                    onClose={() => setIsListingAssets(false)}
                />
            ) : null}
        </>
    );
};

export default ScanSearchResults;
