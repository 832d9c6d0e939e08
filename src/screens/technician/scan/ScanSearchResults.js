import { Collection } from '@shiftwrench/functions/shared/constants';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ListSection } from '../../../components/common';
import { INDEXED_COLLECTIONS } from '../../../domain/catalogIndex';
import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import AssetPickerSheet from '../asset/AssetPickerSheet';
import CatalogList from './CatalogList';
import CatalogRow from './CatalogRow';
import NoMatchesView from './NoMatchesView';

/** More would push the parts out of view. */
const MAX_ASSET_ROW_COUNT = 4;

/** The best asset matches of `query`, followed by its part matches. */
const ScanSearchResults = ({ query, selectedAssetId, selectedPartId, onSelect }) => {
    const { records: assets } = useCatalogSearch(Collection.ASSETS, useDeferredValue(query));
    const [isListingAssets, setIsListingAssets] = useState(false);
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
                noMatchesView={
                    hasAssets ? <View /> : <NoMatchesView collections={INDEXED_COLLECTIONS} />
                }
                onSelect={onSelect}
            >
                {hasAssets ? (
                    <ListSection
                        title="Assets"
                        actionLabel={
                            assets.length > MAX_ASSET_ROW_COUNT ? 'More assets' : undefined
                        }
                        onAction={() => setIsListingAssets(true)}
                    >
                        {assets.slice(0, MAX_ASSET_ROW_COUNT).map((asset) => (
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
