import { difference } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import BarcodeScanner from '../../../components/camera/BarcodeScanner';
import { INDEXED_COLLECTIONS } from '../../../domain/catalogIndex';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import { useStyles } from '../../../theme';
import SharedCodeSheet from './SharedCodeSheet';
import UnknownCodePanel from './UnknownCodePanel';
import { useCodeLookup } from './useCodeLookup';
import { useIsLandscape } from './useIsLandscape';

/**
 * Resolves each scan to a record of `collections` and calls `onSelect(record, collection)`. A shared
 * code offers a choice, and an unknown one offers `onSearch`. `children` stand under the camera, or
 * beside it in landscape. `bottomInset` is the safe area under the scanner, which the camera covers.
 */
const CatalogScanner = ({
    collections,
    bottomInset = 0,
    onSelect,
    onSearch,
    children,
    ...scannerProps
}) => {
    const styles = useStyles(createStyles);
    const isLandscape = useIsLandscape();
    const isShortWindow = useIsShortWindow();
    const findMatches = useCodeLookup(collections);
    const findOtherMatches = useCodeLookup(difference(INDEXED_COLLECTIONS, collections));
    const scannerRef = useRef(null);
    const [unresolvedScan, setUnresolvedScan] = useState(null);
    const hasAllRecords = useSelector((state) =>
        collections.every((collection) => selectIsDownloadComplete(state, collection))
    );
    const isCameraInset = isLandscape || scannerProps.isInSheet;
    // Without children, a message stands under the camera if the window is high enough.
    const hasSidePanel = isLandscape && (Boolean(children) || isShortWindow);
    const panelStyle = hasSidePanel ? styles.sidePanel : styles.bottomPanel;

    const restartScanning = useCallback(() => {
        setUnresolvedScan(null);
        scannerRef.current.clearScans();
    }, []);

    // A result from before the end of the download may no longer be true.
    useEffect(() => {
        if (hasAllRecords) {
            restartScanning();
        }
    }, [hasAllRecords, restartScanning]);

    function selectRecord(record, collection) {
        setUnresolvedScan(null);
        onSelect(record, collection);
    }

    function handleScan(text) {
        const matches = findMatches(text);
        if (matches.length === 1) {
            selectRecord(matches[0].record, matches[0].collection);
        } else {
            const otherCollection = findOtherMatches(text)[0]?.collection;
            setUnresolvedScan({ text, matches, otherCollection });
        }
    }

    function startSearch() {
        setUnresolvedScan(null);
        onSearch();
    }

    return (
        <View
            style={[
                styles.container,
                hasSidePanel && styles.row,
                isCameraInset && { marginBottom: bottomInset },
            ]}
        >
            <View style={[styles.container, isCameraInset && styles.insetCamera]}>
                <BarcodeScanner ref={scannerRef} onScan={handleScan} {...scannerProps} />
            </View>
            {unresolvedScan?.matches.length === 0 ? (
                <UnknownCodePanel
                    collections={collections}
                    scannedText={unresolvedScan.text}
                    otherCollection={unresolvedScan.otherCollection}
                    onScanAgain={restartScanning}
                    onSearch={startSearch}
                    style={[
                        panelStyle,
                        !isCameraInset && [styles.footerBar, { paddingBottom: bottomInset }],
                    ]}
                />
            ) : (
                children && <View style={panelStyle}>{children}</View>
            )}
            {unresolvedScan?.matches.length > 1 ? (
                <SharedCodeSheet
                    matches={unresolvedScan.matches}
                    onSelect={selectRecord}
                    onClose={() => setUnresolvedScan(null)}
                />
            ) : null}
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    container: { flex: 1 },
    row: { flexDirection: 'row' },
    // In landscape and in a sheet, the safe area keeps the camera off the display's edges.
    insetCamera: {
        overflow: 'hidden',
        marginHorizontal: spacing.lg,
        marginBottom: spacing.md,
        borderRadius: radii.panel,
    },
    bottomPanel: { maxHeight: '65%' },
    sidePanel: { width: 360, maxWidth: '50%', marginLeft: -spacing.lg },
    footerBar: { paddingTop: spacing.md, backgroundColor: colors.surface },
});

export default CatalogScanner;
