import { ConfirmDialog, InlineBanner } from '../../components/common';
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
        completedCount > 0 && `${formatCount(completedCount, 'completed task')} not uploaded`,
        attentionCount > 0 && `${formatCount(attentionCount, 'item')} needing your attention`,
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
    const sentences = [
        hasTimer && 'Your timer stops and its time is saved.',
        hasUnsentWork && 'Your work stays on this device, unsent, until you sign in here again.',
        'Signing in needs a connection.',
    ];
    return (
        <ConfirmDialog
            title={hasUnsentWork ? 'Sign out with unsent work?' : 'Sign out?'}
            message={sentences.filter(Boolean).join(' ')}
            confirmLabel="Sign out"
            isDestructive
            onConfirm={signOut}
            onCancel={onClose}
        >
            {hasUnsentWork ? (
                <InlineBanner
                    tone="warning"
                    icon="cloud-upload-outline"
                    message={unsentWorkLines.join('\n')}
                />
            ) : null}
            {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
        </ConfirmDialog>
    );
};

export default SignOutDialog;
