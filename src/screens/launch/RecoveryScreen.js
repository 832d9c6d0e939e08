// Shown when the stored session cannot be opened, and after a rendering error.
import {
    ActionButton,
    AppText,
    EmptyView,
    InlineBanner,
    ScreenContainer,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme';

const RecoveryScreen = ({ title, message, restartLabel, onRecovered }) => {
    const { sessionService } = useServices();
    const { sizes } = useTheme();
    const { runAction: runRecovery, errorMessage } = useAsyncAction(
        async (recoverSession) => {
            await recoverSession();
            onRecovered?.();
        },
        { isErrorInline: true }
    );

    const footer = (
        <>
            {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
            {sessionService.canSignOut() ? (
                <>
                    <AppText variant="secondary" isCentered>
                        If you sign out, signing in needs a connection.
                    </AppText>
                    <ActionButton
                        label="Sign out"
                        variant="danger"
                        onPress={() => runRecovery(() => sessionService.signOut())}
                    />
                </>
            ) : null}
            <ActionButton
                label={restartLabel}
                icon="restart"
                onPress={() => runRecovery(() => sessionService.restoreSession())}
            />
        </>
    );
    return (
        <ScreenContainer
            background="surface"
            maxWidth={sizes.maxDialogWidth}
            footer={footer}
            isFooterPlain
        >
            <EmptyView
                icon="alert-circle-outline"
                variant="error"
                title={title}
                message={message}
            />
        </ScreenContainer>
    );
};

export default RecoveryScreen;
