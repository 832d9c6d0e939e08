import { useState } from 'react';

import {
    ActionButton,
    BottomSheet,
    ConfirmDialog,
    FooterActions,
} from '../../../components/common';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';

/**
 * A sheet that edits one text, stored as the draft `draftId` with the DraftScope `draftScope`.
 * `renderForm(fieldProps, saveForm)` renders the field. `onSave(text)` and the optional `onDelete()`
 * must remove the draft. `noun` names the text in buttons. `canKeepDraft` is for a caller that
 * displays the draft after the sheet closes.
 */
const EntrySheet = ({
    title,
    subtitle,
    noun,
    draftId,
    draftScope,
    initialText,
    canKeepDraft,
    renderForm,
    onSave,
    onDelete,
    onClose,
}) => {
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const draft = useDraft(draftId, { text: initialText }, draftScope);
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);

    const saveAction = useAsyncAction(() => onSave(draft.values.text).then(() => onClose()), {
        isErrorInline: true,
    });
    const deleteAction = useAsyncAction(async () => {
        setIsConfirmingDeletion(false);
        await onDelete();
        onClose();
    });

    const fieldProps = {
        value: draft.values.text,
        error: saveAction.errorMessage,
        autoFocus: true,
        onChangeText: (text) => {
            saveAction.clearError();
            draft.updateValues({ text });
        },
    };
    const draftButton = (
        <ActionButton
            label="Keep as a draft"
            icon="file-edit-outline"
            variant="tonal"
            onPress={onClose}
        />
    );
    const footer = (
        <FooterActions>
            {onDelete ? (
                <ActionButton
                    label="Delete"
                    variant="danger"
                    onPress={() => setIsConfirmingDeletion(true)}
                />
            ) : null}
            <ActionButton label={`Save ${noun}`} onPress={saveAction.runAction} />
        </FooterActions>
    );
    return (
        <>
            <BottomSheet title={title} subtitle={subtitle} footer={footer} onClose={requestClose}>
                {renderForm(fieldProps, saveAction.runAction)}
            </BottomSheet>
            <ConfirmDialog
                isVisible={isConfirmingDeletion}
                title={`Delete this ${noun}?`}
                message="This cannot be undone."
                confirmLabel={`Delete ${noun}`}
                isDestructive
                onConfirm={deleteAction.runAction}
                onCancel={() => setIsConfirmingDeletion(false)}
            />
            <DiscardDialog {...dialogProps} alternativeButton={canKeepDraft ? draftButton : null} />
        </>
    );
};

export default EntrySheet;
