import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
    ConfirmDialog,
    displayToast,
    IconButton,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { selectCanEditMediaEntry } from '../../../store/selectors/media';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { useIsLandscape } from '../scan/useIsLandscape';
import MediaDetails from './MediaDetails';
import { isSignature } from './mediaDisplay';
import MediaPager from './MediaPager';
import { getMediaTextDraftId } from './mediaTextDraft';

/** Displays `entry`, and pages through the other entries of its type on the same task or report. */
const MediaViewer = ({ entry, onSelectEntry, onClose }) => {
    const { mediaService } = useServices();
    const isLandscape = useIsLandscape();
    const entries = useSelector(selectEntriesOfType, entry.taskId ?? entry.reportId, entry.type);
    const canEdit = useSelector(selectCanEditMediaEntry, entry);
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const index = entries.findIndex(({ id }) => id === entry.id);
    const noun = isSignature(entry) ? 'signature' : 'photo';

    const selectIndex = (nextIndex) => onSelectEntry(entries[nextIndex].id);

    const deleteAction = useAsyncAction(async () => {
        setIsConfirmingDeletion(false);
        if (entries.length > 1) {
            selectIndex(index === 0 ? 1 : index - 1);
        }
        await mediaService.deleteMediaEntry({
            entryId: entry.id,
            draftId: getMediaTextDraftId(entry),
        });
        displayToast({ message: `${upperFirst(noun)} deleted` });
        if (entries.length === 1) {
            onClose();
        }
    });

    const actions = canEdit ? (
        <IconButton
            icon="trash-can-outline"
            label="Delete"
            tone="primary"
            onPress={() => setIsConfirmingDeletion(true)}
        />
    ) : null;
    const title =
        entries.length > 1
            ? `${upperFirst(noun)} ${formatCountOfTotal(index + 1, entries.length)}`
            : upperFirst(noun);
    return (
        <ScreenContainer
            header={<ScreenHeader title={title} onClose={onClose} actions={actions} />}
            isScrollable={false}
            maxWidth={null}
            contentStyle={isLandscape && styles.row}
        >
            <MediaPager entries={entries} index={index} onChangeIndex={selectIndex} />
            <MediaDetails
                entry={entry}
                canEdit={canEdit}
                isBeside={isLandscape}
                onPrevious={index > 0 ? () => selectIndex(index - 1) : undefined}
                onNext={index < entries.length - 1 ? () => selectIndex(index + 1) : undefined}
            />
            <ConfirmDialog
                isVisible={isConfirmingDeletion}
                isDestructive
                title={`Delete this ${noun}?`}
                message="It will be removed for everyone. This cannot be undone."
                confirmLabel={`Delete ${noun}`}
                onConfirm={deleteAction.runAction}
                onCancel={() => setIsConfirmingDeletion(false)}
            />
        </ScreenContainer>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
});

export default MediaViewer;
