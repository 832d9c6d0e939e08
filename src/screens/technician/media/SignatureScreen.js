// Collects a signer's name and drawn signature.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { MAX_SIGNATURE_COUNT } from '@shiftwrench/functions/shared/limits';
import { useState } from 'react';

import { ActionButton, EmptyView, ScreenContainer, ScreenHeader } from '../../../components/common';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { formatCount } from '../../../utils/numberFormat';
import SignatureForm from './SignatureForm';

const SignatureScreen = ({ route }) => {
    const { taskId } = route.params;
    const signatures = useSelector(selectEntriesOfType, taskId, EntryType.SIGNATURE);
    // Read once, so that reaching the limit does not replace an open form.
    const [isAtLimit] = useState(signatures.length >= MAX_SIGNATURE_COUNT);
    const closeScreen = useCloseScreen();
    const header = <ScreenHeader title="Signature" onClose={closeScreen} />;

    if (isAtLimit) {
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="draw-pen"
                    variant="unavailable"
                    title={`This task has ${formatCount(signatures.length, 'signature')}`}
                    message="That is the limit. Delete one to make room."
                >
                    <ActionButton label="Go back" variant="secondary" onPress={closeScreen} />
                </EmptyView>
            </ScreenContainer>
        );
    }
    return <SignatureForm taskId={taskId} header={header} />;
};

export default SignatureScreen;
