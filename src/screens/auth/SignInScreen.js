import { AppText } from '../../components/common';
import AuthLayout from './AuthLayout';
import CredentialsForm from './CredentialsForm';

const SignInScreen = () => (
    <AuthLayout title="Sign in to ShiftWrench" subtitle="Use your maintenance system account">
        <CredentialsForm />
        <AppText variant="secondary" isCentered>
            No account? Ask your administrator.
        </AppText>
    </AuthLayout>
);

export default SignInScreen;
