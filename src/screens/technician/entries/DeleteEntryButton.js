import { useState } from 'react';

import { ActionButton, ConfirmDialog } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Deletes an entry and its form's draft after a confirmation. `dialogProps` word that dialog. */
const DeleteEntryButton = ({ entryId, draftId, onDeleted, ...dialogProps }) => {
    const { entryService } = useServices();
    const [isConfirming, setIsConfirming] = useState(false);
    const deleteAction = useAsyncAction(async () => {
        setIsConfirming(false);
        await entryService.deleteEntry({ entryId, draftId });
        onDeleted();
    });
    return (
        <>
            <ActionButton label="Delete" variant="danger" onPress={() => setIsConfirming(true)} />
            <ConfirmDialog
                isVisible={isConfirming}
                isDestructive
                onConfirm={deleteAction.runAction}
                onCancel={() => setIsConfirming(false)}
                {...dialogProps}
            />
        </>
    );
};

export default DeleteEntryButton;
