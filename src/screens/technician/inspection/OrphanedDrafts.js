// Typed answers that could not be saved, and that no field of the checklist displays.
import { useState } from 'react';

import { AppText, ConfirmDialog, ListRow, ListSection, TextLink } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShallowSelector } from '../../../hooks/useSelector';
import { selectOrphanedDrafts } from '../../../store/selectors/inspection';

const OrphanedDraftRow = ({ draft }) => {
    const { step, text } = draft.values;
    const { draftService } = useServices();
    const [isConfirming, setIsConfirming] = useState(false);
    const discardAction = useAsyncAction(() => draftService.removeDraft(draft.id));
    const discardLink = (
        <TextLink
            label="Discard"
            aria-label={`Discard the text for ${step.label}`}
            tone="danger"
            isTrailing
            onPress={() => setIsConfirming(true)}
        />
    );
    return (
        <>
            <ListRow title={step.label} action={discardLink}>
                <AppText selectable>{text}</AppText>
            </ListRow>
            <ConfirmDialog
                isVisible={isConfirming}
                title="Discard this text?"
                message="This cannot be undone."
                confirmLabel="Discard text"
                isDestructive
                onConfirm={discardAction.runAction}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
};

const OrphanedDrafts = ({ taskId }) => {
    const drafts = useShallowSelector(selectOrphanedDrafts, taskId);
    if (drafts.length === 0) {
        return null;
    }
    return (
        <ListSection title="Typed but not saved">
            <ListRow
                icon="information-outline"
                titleVariant="secondary"
                title="The task changed before this text could be saved. It is only on this device."
            />
            {drafts.map((draft) => (
                <OrphanedDraftRow key={draft.id} draft={draft} />
            ))}
        </ListSection>
    );
};

export default OrphanedDrafts;
