// Ask before a form with unsaved input closes. `dialogProps` goes to DiscardDialog.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

function useDiscardConfirmation(discardDraft) {
    const [pendingClose, setPendingClose] = useState(null);
    const dialogProps = {
        isVisible: pendingClose !== null,
        onCancel: () => setPendingClose(null),
        onConfirm: async () => {
            setPendingClose(null);
            await discardDraft();
            pendingClose.closeForm();
        },
    };
    return { dialogProps, confirmDiscard: (closeForm) => setPendingClose({ closeForm }) };
}

/** `requestClose` is the sheet's onClose. The first argument is the result of useDraft. */
export function useSheetDiscardGuard({ isDirty, discardDraft }, onClose) {
    const { dialogProps, confirmDiscard } = useDiscardConfirmation(discardDraft);
    return { dialogProps, requestClose: () => (isDirty ? confirmDiscard(onClose) : onClose()) };
}

/** Guards the close button, the back gesture and Android's back button. */
export function useScreenDiscardGuard({ isDirty, discardDraft }) {
    const navigation = useNavigation();
    const isSavedRef = useRef(false);
    const { dialogProps, confirmDiscard } = useDiscardConfirmation(discardDraft);

    usePreventRemove(isDirty, ({ data }) => {
        const closeForm = () => navigation.dispatch(data.action);
        if (isSavedRef.current) {
            closeForm();
        } else {
            confirmDiscard(closeForm);
        }
    });

    function closeSavedForm() {
        isSavedRef.current = true;
        navigation.goBack();
    }

    return { dialogProps, closeSavedForm };
}
