import { useState } from 'react';

import {
    ActionButton,
    BottomSheet,
    ConfirmDialog,
    displayToast,
    FooterActions,
    InlineBanner,
    TextLink,
} from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { parseDuration } from '../../../domain/duration';
import { MAX_PLAUSIBLE_DURATION_MS } from '../../../domain/timer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDraft } from '../../../hooks/useDraft';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatMinutesInWords } from '../../../utils/durationFormat';
import DurationField from './DurationField';

function describeCause({ startedAt, stoppedAt }) {
    return stoppedAt - startedAt > MAX_PLAUSIBLE_DURATION_MS
        ? 'The timer ran for over 12 hours'
        : 'The clock changed while the timer ran';
}

/** Closing the sheet defers `question` and keeps the typed duration. */
const DurationQuestionForm = ({ question }) => {
    const { timerService } = useServices();
    const today = useSelector(selectToday);
    const taskCaption = useSelector(selectTaskCaption, question.taskId);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const draftId = `duration-${question.id}`;
    const { values, updateValues } = useDraft(draftId, { durationText: '' });

    const answerAction = useAsyncAction(
        async () => {
            const minutes = parseDuration(values.durationText);
            await timerService.answerDurationQuestion(question.id, minutes, { draftId });
            displayToast({ message: `Logged ${formatMinutesInWords(minutes)}` });
        },
        { isErrorInline: true }
    );
    const deferAction = useAsyncAction(() => timerService.deferDurationQuestion(question.id));
    const discardAction = useAsyncAction(() =>
        timerService.discardDurationQuestion(question.id, { draftId })
    );

    const changeDuration = (durationText) => {
        answerAction.clearError();
        updateValues({ durationText });
    };

    const footer = (
        <FooterActions>
            <ActionButton
                label="Log no time"
                variant="secondary"
                onPress={() => setIsConfirmingDiscard(true)}
            />
            <ActionButton label="Log time" onPress={answerAction.runAction} />
        </FooterActions>
    );
    return (
        <>
            <BottomSheet
                title="How long did you work?"
                subtitle={taskCaption}
                headerAction={
                    <TextLink
                        label="Later"
                        variant="button"
                        isTrailing
                        onPress={deferAction.runAction}
                    />
                }
                footer={footer}
                onClose={deferAction.runAction}
            >
                <InlineBanner
                    tone="warning"
                    icon="timer-alert-outline"
                    title={describeCause(question)}
                    message={`Started ${formatTimestamp(question.startedAt, today)}\nStopped ${formatTimestamp(question.stoppedAt, today)}`}
                />
                <DurationField
                    value={values.durationText}
                    error={answerAction.errorMessage}
                    onChange={changeDuration}
                    onSubmit={answerAction.runAction}
                />
            </BottomSheet>
            <ConfirmDialog
                isVisible={isConfirmingDiscard}
                title="Discard this timer?"
                message="None of its time will be logged. Other time on the task stays."
                confirmLabel="Discard timer"
                isDestructive
                onConfirm={discardAction.runAction}
                onCancel={() => setIsConfirmingDiscard(false)}
            />
        </>
    );
};

export default DurationQuestionForm;
