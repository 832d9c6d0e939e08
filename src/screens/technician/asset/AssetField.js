import { useState } from 'react';

import { IconButton } from '../../../components/common';
import { LookupField } from '../../../components/form';
import { useSelector } from '../../../hooks/useSelector';
import AssetPickerSheet from './AssetPickerSheet';

/** A form field whose asset is searched for or scanned. It calls `onChange(assetId)`. */
const AssetField = ({ assetId, error, onChange }) => {
    const asset = useSelector((state) => state.assets.get(assetId));
    /** 'search', 'scan', or null while the picker is closed. */
    const [pickerMode, setPickerMode] = useState(null);

    function selectAsset(selectedAsset) {
        setPickerMode(null);
        onChange(selectedAsset.id);
    }

    const scanButton = (
        <IconButton
            icon="barcode-scan"
            label="Scan an asset tag"
            onPress={() => setPickerMode('scan')}
        />
    );
    return (
        <>
            <LookupField
                label="Asset"
                value={assetId ? (asset?.name ?? 'Not downloaded yet') : ''}
                placeholder="Choose or scan"
                error={error}
                trailing={scanButton}
                onPress={() => setPickerMode('search')}
            />
            {pickerMode ? (
                <AssetPickerSheet
                    isInitiallyScanning={pickerMode === 'scan'}
                    onSelect={selectAsset}
                    onClose={() => setPickerMode(null)}
                />
            ) : null}
        </>
    );
};

export default AssetField;
