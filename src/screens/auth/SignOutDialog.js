import { AppText, ConfirmDialog, InlineBanner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelector, useShallowSelector } from '../../hooks/useSelector';
import { selectAttentionCount, selectWaitingCount } from '../../store/selectors/sync';
import { selectCompletedTasks } from '../../store/selectors/tasks';
import { formatCount } from '../../utils/numberFormat';

function selectUnsentWorkLines(state) {
    const waitingCount = selectWaitingCount(state);
    const completedCount = selectCompletedTasks(state).length;
    const attentionCount = selectAttentionCount(state);
    return [
        waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting to send`,
        completedCount > 0 && `${formatCount(completedCount, 'task')} not uploaded`,
        attentionCount > 0 && `${formatCount(attentionCount, 'item')} to review`,
    ].filter(Boolean);
}

/** Always asks, since a user who signs out without a connection cannot sign in again. */
const SignOutDialog = ({ onClose }) => {
    const { sessionService } = useServices();
    const unsentWorkLines = useShallowSelector(selectUnsentWorkLines);
    const hasTimer = useSelector((state) => state.timer !== null);
    const { runAction: signOut, errorMessage } = useAsyncAction(() => sessionService.signOut(), {
        isErrorInline: true,
    });

    const hasUnsentWork = unsentWorkLines.length > 0;
    const signInText = hasUnsentWork
        ? 'Your work stays on this device until you sign in again, which needs a connection.'
        : 'Signing in again needs a connection.';
    return (
        <ConfirmDialog
            title={hasUnsentWork ? 'Sign out with unsent work?' : 'Sign out?'}
            confirmLabel="Sign out"
            isDestructive
            onConfirm={signOut}
            onCancel={onClose}
        >
            {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
            {hasUnsentWork ? (
                <InlineBanner
                    tone="warning"
                    icon="cloud-upload-outline"
                    message={unsentWorkLines.join('\n')}
                />
            ) : null}
            <AppText tone="secondary">
                {hasTimer ? `${signInText} Your timer stops and is saved.` : signInText}
            </AppText>
        </ConfirmDialog>
    );
};

export default SignOutDialog;
