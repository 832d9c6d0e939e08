// Renews an ended session over the user's screens, which keep their state.
import { displayToast, ScreenHeader } from '../../components/common';
import { useSelector } from '../../hooks/useSelector';
import { selectWaitingCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/numberFormat';
import SessionRenewalView from './SessionRenewalView';

const SessionRenewalScreen = ({ navigation }) => {
    const waitingCount = useSelector(selectWaitingCount);
    const purpose = waitingCount > 0 ? `send ${formatCount(waitingCount, 'change')}` : 'sync again';

    const handleSignedIn = () => {
        displayToast({ message: 'Signed in' });
        // The user may have closed this screen while the request ran.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    return (
        <SessionRenewalView
            header={<ScreenHeader title="Sign in again" onClose={() => navigation.goBack()} />}
            subtitle={`Your work is safe. Sign in to ${purpose}.`}
            onSignedIn={handleSignedIn}
        />
    );
};

export default SessionRenewalScreen;
