// LockService opens the first prompt. This screen offers the later ones, and then sign-out.
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { ActionButton, InlineBanner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSelector } from '../../hooks/useSelector';
import { selectIsSignOutOffered } from '../../store/selectors/lock';
import AuthLayout from './AuthLayout';

/** The system reopens the keyboard for a focused field on resume, possibly after this mounts. */
function useDismissedKeyboard() {
    useEffect(() => {
        Keyboard.dismiss();
        const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
        return () => subscription.remove();
    }, []);
}

const LockScreen = () => {
    const { lockService, sessionService } = useServices();
    const isSignOutOffered = useSelector(selectIsSignOutOffered);
    // Toasts and dialogs are drawn under the lock, so the warning and the error are inline.
    const { runAction: signOut, errorMessage } = useAsyncAction(() => sessionService.signOut(), {
        isErrorInline: true,
    });
    useDismissedKeyboard();
    // Android's back action leaves the app instead of closing a screen behind the lock.
    useBackHandler(() => BackHandler.exitApp());

    const footer = (
        <>
            {isSignOutOffered ? (
                <ActionButton label="Sign out" variant="danger" onPress={signOut} />
            ) : null}
            <ActionButton
                label="Unlock"
                icon="fingerprint"
                onPress={() => lockService.unlockApp()}
            />
        </>
    );
    return (
        <AuthLayout
            title="ShiftWrench is locked"
            subtitle="Unlock to get back to your tasks."
            footer={footer}
        >
            {isSignOutOffered ? (
                <InlineBanner
                    tone="warning"
                    title="Cannot unlock?"
                    message="Sign out, then sign in with your password. That needs a connection. Your unsent work stays on this device."
                />
            ) : null}
            {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
        </AuthLayout>
    );
};

export default LockScreen;
