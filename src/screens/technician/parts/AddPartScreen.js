// Adds parts to a task, by scan or from the inventory.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
    ActionButton,
    EmptyView,
    LIST_EDGES,
    ScreenContainer,
    ScreenHeader,
    SegmentedControl,
} from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import {
    selectCanWorkOnTask,
    selectTask,
    selectTaskConflictCode,
} from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import CatalogScanner from '../scan/CatalogScanner';
import { useIsLandscape } from '../scan/useIsLandscape';
import AddPartSheet from './AddPartSheet';
import PartSearch from './PartSearch';
import UsedPartsSection from './UsedPartsSection';

const Mode = Object.freeze({ SCAN: 'scan', SEARCH: 'search' });
const MODE_OPTIONS = [
    { value: Mode.SCAN, label: 'Scan' },
    { value: Mode.SEARCH, label: 'Search' },
];

const AddPartScreen = ({ route }) => {
    const { taskId } = route.params;
    const closeScreen = useCloseScreen();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isLandscape = useIsLandscape();
    const assetId = useSelector((state) => selectTask(state, taskId)?.assetId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const conflictCode = useSelector(selectTaskConflictCode, taskId);
    const [mode, setMode] = useState(Mode.SCAN);
    const [selectedPart, setSelectedPart] = useState(null);
    const selectPart = useCallback((part) => setSelectedPart(part), []);

    function closeSheetAndScreen() {
        setSelectedPart(null);
        closeScreen();
    }

    function scanNextPart() {
        setSelectedPart(null);
        setMode(Mode.SCAN);
    }

    const header = <ScreenHeader title="Add part" onClose={closeScreen} />;
    // An open sheet can still be saved, so that losing the task does not lose its input.
    if (!canWork && selectedPart === null) {
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="lock-outline"
                    variant="unavailable"
                    title="Parts cannot be added"
                    message={getUserMessage({ code: conflictCode ?? ErrorCode.TASK_LOCKED })}
                >
                    <ActionButton label="Go back" variant="secondary" onPress={closeScreen} />
                </EmptyView>
            </ScreenContainer>
        );
    }
    return (
        <ScreenContainer
            header={header}
            edges={LIST_EDGES}
            isScrollable={false}
            maxWidth={mode === Mode.SCAN && !isLandscape ? null : undefined}
        >
            <View style={styles.modeBar}>
                <SegmentedControl
                    label="How to find the part"
                    options={MODE_OPTIONS}
                    value={mode}
                    onChange={setMode}
                />
            </View>
            {mode === Mode.SCAN ? (
                <CatalogScanner
                    collections={[Collection.PARTS]}
                    hint="Point the camera at the part's barcode"
                    frameShape="wide"
                    bottomInset={insets.bottom}
                    onSelect={selectPart}
                    onSearch={() => setMode(Mode.SEARCH)}
                />
            ) : (
                <PartSearch onSelect={selectPart}>
                    <UsedPartsSection assetId={assetId} onSelect={selectPart} />
                </PartSearch>
            )}
            {selectedPart ? (
                <AddPartSheet
                    key={selectedPart.id}
                    taskId={taskId}
                    part={selectedPart}
                    isScanned={mode === Mode.SCAN}
                    onAdded={closeSheetAndScreen}
                    onScanNext={scanNextPart}
                    onClose={() => setSelectedPart(null)}
                />
            ) : null}
        </ScreenContainer>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    modeBar: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        padding: spacing.lg,
        paddingBottom: spacing.md,
    },
});

export default AddPartScreen;
