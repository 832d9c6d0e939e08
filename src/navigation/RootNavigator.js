import { getUserMessage } from '../config/userMessages';
import { useSession } from '../hooks/useSession';
import SignInScreen from '../screens/auth/SignInScreen';
import LaunchScreen from '../screens/launch/LaunchScreen';
import RecoveryScreen from '../screens/launch/RecoveryScreen';
import { SessionStatus } from '../store/sessionStore';
import SignedInRoot from './SignedInRoot';

const RootNavigator = ({ navigationRef }) => {
    const { status, error, userServices } = useSession();
    if (status === SessionStatus.LOADING) {
        return <LaunchScreen />;
    }
    if (status === SessionStatus.FAILED) {
        return (
            <RecoveryScreen
                title="ShiftWrench could not open"
                message={getUserMessage(error)}
                restartLabel="Try again"
            />
        );
    }
    if (status === SessionStatus.SIGNED_OUT) {
        return <SignInScreen />;
    }
    // The key discards all component state when the user or the site changes.
    const { id, siteId } = userServices.store.getState().profile;
    return <SignedInRoot key={`${id}/${siteId}`} navigationRef={navigationRef} />;
};

export default RootNavigator;
