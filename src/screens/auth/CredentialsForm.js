import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ActionButton, InlineBanner } from '../../components/common';
import { PasswordField, TextField } from '../../components/form';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStyles } from '../../theme';

const OFFLINE_BANNER = { tone: 'warning', icon: 'cloud-off-outline' };
/** The failures that pass with time. Any other needs the user or an administrator to act. */
const BANNER_BY_ERROR_CODE = {
    [ErrorCode.FIRST_SIGN_IN_OFFLINE]: OFFLINE_BANNER,
    [ErrorCode.CONNECTION_REQUIRED]: OFFLINE_BANNER,
    [ErrorCode.CMMS_UNAVAILABLE]: { tone: 'warning' },
    [ErrorCode.SERVER_UNAVAILABLE]: { tone: 'warning' },
    [ErrorCode.TOO_MANY_ATTEMPTS]: { tone: 'warning', icon: 'timer-sand' },
};

/** With `fixedUsername`, only the password is editable. Credentials are never stored as a draft. */
const CredentialsForm = ({ fixedUsername, onSignedIn }) => {
    const { sessionService } = useServices();
    const styles = useStyles(createStyles);
    const passwordRef = useRef(null);
    const [username, setUsername] = useState(fixedUsername ?? '');
    const [password, setPassword] = useState('');
    const { runAction, isRunning, error, errorMessage, clearError } = useAsyncAction(
        async () => {
            Keyboard.dismiss();
            await sessionService.signIn({ username, password });
            onSignedIn?.();
        },
        { isErrorInline: true }
    );

    const invalidField = ['username', 'password'].find((name) => name === error?.details?.field);
    const isFieldEmpty = invalidField !== undefined && error.code === ErrorCode.INVALID_INPUT;
    const message = isFieldEmpty ? `Enter your ${invalidField}.` : errorMessage;
    useAnnouncement(message);

    const buildFieldProps = (name, setValue) => ({
        error: invalidField === name ? message : undefined,
        onChangeText(text) {
            setValue(text);
            clearError();
        },
    });

    return (
        <View style={styles.form}>
            <TextField
                label="Username"
                value={username}
                isDisabled={fixedUsername !== undefined}
                autoCapitalize="none"
                autoComplete="username"
                autoCorrect={false}
                spellCheck={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordRef.current.focus()}
                {...buildFieldProps('username', setUsername)}
            />
            <PasswordField
                ref={passwordRef}
                label="Password"
                value={password}
                returnKeyType="go"
                onSubmitEditing={runAction}
                {...buildFieldProps('password', setPassword)}
            />
            {error && !invalidField ? (
                <InlineBanner
                    tone="danger"
                    {...BANNER_BY_ERROR_CODE[error.code]}
                    message={message}
                    style={styles.block}
                />
            ) : null}
            <ActionButton
                label="Sign in"
                isBusy={isRunning}
                onPress={runAction}
                style={styles.block}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    form: { gap: spacing.sm, marginBottom: spacing.lg },
    block: { marginTop: spacing.sm },
});

export default CredentialsForm;
