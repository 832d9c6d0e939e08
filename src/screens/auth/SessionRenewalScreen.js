// Renews an ended session over the user's screens, which keep their state.
import { displayToast, ScreenHeader } from '../../components/common';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSelector } from '../../hooks/useSelector';
import { selectWaitingCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/numberFormat';
import SessionRenewalView from './SessionRenewalView';

const SessionRenewalScreen = () => {
    const closeScreen = useCloseScreen();
    const waitingCount = useSelector(selectWaitingCount);
    const purpose = waitingCount > 0 ? `send ${formatCount(waitingCount, 'change')}` : 'sync again';

    const handleSignedIn = () => {
        displayToast({ message: 'Signed in' });
        closeScreen();
    };

    return (
        <SessionRenewalView
            header={<ScreenHeader title="Sign in again" onClose={closeScreen} />}
            subtitle={`Your work is safe.\nSign in to ${purpose}.`}
            onSignedIn={handleSignedIn}
        />
    );
};

export default SessionRenewalScreen;
