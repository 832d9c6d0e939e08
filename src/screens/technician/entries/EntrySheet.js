import { ActionButton, BottomSheet, FooterActions } from '../../../components/common';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import DeleteEntryButton from './DeleteEntryButton';

/**
 * A sheet that edits one text, stored as the draft `draftId` with the DraftScope `draftScope`.
 * `renderForm(fieldProps, saveForm)` renders the field, and `onSave(text)` must remove the draft.
 * `noun` names the text in buttons. `canDelete` offers to delete the entry of `draftScope`.
 * `canKeepDraft` is for a caller that displays the draft after the sheet closes.
 */
const EntrySheet = ({
    title,
    subtitle,
    noun,
    draftId,
    draftScope,
    initialText,
    canDelete,
    canKeepDraft,
    renderForm,
    onSave,
    onClose,
}) => {
    const draft = useDraft(draftId, { text: initialText }, draftScope);
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);

    const saveAction = useAsyncAction(() => onSave(draft.values.text).then(() => onClose()), {
        isErrorInline: true,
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
            {canDelete ? (
                <DeleteEntryButton
                    entryId={draftScope.entryId}
                    draftId={draftId}
                    title={`Delete this ${noun}?`}
                    message="This cannot be undone."
                    confirmLabel={`Delete ${noun}`}
                    onDeleted={onClose}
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
            <DiscardDialog {...dialogProps} alternativeButton={canKeepDraft ? draftButton : null} />
        </>
    );
};

export default EntrySheet;
