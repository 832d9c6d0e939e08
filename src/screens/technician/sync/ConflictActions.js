// The footer of Conflict review: Discard, Re-apply and Send anyway, for the selected entries.
import { useState } from 'react';

import {
    ActionButton,
    ConfirmDialog,
    displayToast,
    FooterActions,
} from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { canMoveEntry } from '../../../domain/entries';
import { canReapplyEntries, canSendAnyway } from '../../../domain/task';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { formatCount } from '../../../utils/numberFormat';
import ConnectionNote from '../workOrder/ConnectionNote';

const listIds = (entries) => entries.map((entry) => entry.id);
const formatChangeCount = (entries) => formatCount(entries.length, 'change');

const ConflictActions = ({
    taskId,
    conflictCode,
    entries,
    targetTaskId,
    onChooseTarget,
    onResolved,
    onClose,
}) => {
    const { conflictService, uploadService } = useServices();
    const isConnected = useSelector((state) => state.connection.isConnected);
    // Fixed when the dialog opens, so that an entry that arrives later is not discarded unseen.
    const [entriesToDiscard, setEntriesToDiscard] = useState([]);
    const movableEntries = targetTaskId === taskId ? entries : entries.filter(canMoveEntry);

    const finishAction = (message) => {
        displayToast({ message });
        onResolved();
    };
    const sendAction = useAsyncAction(async () => {
        await uploadService.sendEntriesAnyway(taskId, listIds(entries));
        finishAction(`Sent ${formatChangeCount(entries)}`);
    });
    const reapplyAction = useAsyncAction(async () => {
        await conflictService.reapplyEntries(listIds(movableEntries), targetTaskId);
        finishAction(`Re-applied ${formatChangeCount(movableEntries)}`);
    });
    const discardAction = useAsyncAction(async () => {
        await conflictService.discardEntries(listIds(entriesToDiscard));
        setEntriesToDiscard([]);
        finishAction(`Discarded ${formatChangeCount(entriesToDiscard)}`);
    });

    const isSendOffered = canSendAnyway(conflictCode);
    const isSendPrimary = isSendOffered && targetTaskId === null;
    const isLastButtonPrimary = isSendPrimary || !isSendOffered;
    const isDisabled = entries.length === 0 || sendAction.isRunning;
    const hasCountInLabel = !isSendOffered && movableEntries.length > 0;
    const reapplyLabel = hasCountInLabel
        ? `Re-apply ${formatChangeCount(movableEntries)}`
        : 'Re-apply';
    return (
        <>
            {isSendOffered && !isConnected ? (
                <ConnectionNote text="Sending needs a connection" />
            ) : null}
            <FooterActions hasMainAction={isLastButtonPrimary}>
                <ActionButton
                    label="Discard"
                    variant="danger"
                    isDisabled={isDisabled}
                    onPress={() => setEntriesToDiscard(entries)}
                />
                {canReapplyEntries(conflictCode) ? (
                    <ActionButton
                        label={reapplyLabel}
                        variant={isSendPrimary ? 'secondary' : 'primary'}
                        isDisabled={isDisabled || movableEntries.length === 0}
                        onPress={targetTaskId === null ? onChooseTarget : reapplyAction.runAction}
                    />
                ) : (
                    <ActionButton label="Keep for later" onPress={onClose} />
                )}
                {isSendOffered ? (
                    <ActionButton
                        label="Send anyway"
                        variant={isSendPrimary ? 'primary' : 'secondary'}
                        isDisabled={isDisabled || !isConnected}
                        isBusy={sendAction.isRunning}
                        onPress={sendAction.runAction}
                    />
                ) : null}
            </FooterActions>
            <ConfirmDialog
                isVisible={entriesToDiscard.length > 0}
                title={`Discard ${formatChangeCount(entriesToDiscard)}?`}
                message="This work will be deleted and will not reach the maintenance system. This cannot be undone."
                confirmLabel="Discard work"
                cancelLabel="Keep"
                isDestructive
                onConfirm={discardAction.runAction}
                onCancel={() => setEntriesToDiscard([])}
            />
        </>
    );
};

export default ConflictActions;
