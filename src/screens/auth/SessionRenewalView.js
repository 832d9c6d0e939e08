import { useSelector } from '../../hooks/useSelector';
import { selectProfile } from '../../store/selectors/session';
import AuthLayout from './AuthLayout';
import CredentialsForm from './CredentialsForm';
import SignOutLink from './SignOutLink';

/** Signs the same user in again. Anyone else signs that user out first. */
const SessionRenewalView = ({ header, subtitle, onSignedIn }) => {
    const { username } = useSelector(selectProfile);
    return (
        <AuthLayout
            header={header}
            title="Your session has ended"
            subtitle={subtitle}
            isContentTall
        >
            <CredentialsForm fixedUsername={username} onSignedIn={onSignedIn} />
            <SignOutLink />
        </AuthLayout>
    );
};

export default SessionRenewalView;
