// Puts a task on hold or returns it to the queue, with a reason and a note.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import {
    ActionButton,
    BottomSheet,
    ChipGroup,
    displayToast,
    InlineBanner,
    ListSection,
    SwitchRow,
} from '../../../components/common';
import { FormField, TextField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { HOLD_REASON_LABELS } from '../../../config/labels';
import { useServices } from '../../../context/ServicesContext';
import { getElapsedMinutes, isDurationPlausible } from '../../../domain/timer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useSelector } from '../../../hooks/useSelector';
import { useTimerTime } from '../../../hooks/useTimerTime';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectTaskTimer } from '../../../store/selectors/taskDetail';
import { formatMinutesInWords } from '../../../utils/durationFormat';

const REASON_OPTIONS = Object.entries(HOLD_REASON_LABELS).map(([value, label]) => ({
    value,
    label,
}));

function describeTimerStop(timer, now) {
    return isDurationPlausible(timer, now)
        ? `The timer stops and logs ${formatMinutesInWords(getElapsedMinutes(timer, now))}.`
        : 'The timer stops and asks how long you worked.';
}

/** With `isReleaseOnly`, the sheet always returns the task to the queue and has no switch. */
const HoldSheet = ({ task, isReleaseOnly, onReleased, onClose }) => {
    const { taskService, timerService } = useServices();
    const taskCaption = useSelector(selectTaskCaption, task.id);
    const timer = useSelector(selectTaskTimer, task.id);
    const now = useTimerTime(timer, millisecondsInMinute);
    const [isRelease, setIsRelease] = useState(isReleaseOnly);
    const draftId = `hold-${task.id}`;
    const draft = useDraft(
        draftId,
        { holdReason: task.holdReason, holdNote: task.holdNote },
        { taskId: task.id, commentField: 'holdNote' }
    );
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);
    const actionLabel = isRelease ? 'Return to the queue' : 'Put on hold';

    async function holdTask() {
        await taskService.holdTask(task.id, { ...draft.values, draftId });
        onClose();
    }

    async function releaseTask() {
        try {
            await taskService.releaseTask(task.id, { ...draft.values, draftId });
        } catch (error) {
            if (error.code !== ErrorCode.TIMER_DURATION_REQUIRED) {
                throw error;
            }
            await timerService.askDurationQuestions(task.id);
            return;
        }
        onClose();
        displayToast({ message: 'Returned to the queue' });
        onReleased();
    }

    const saveAction = useAsyncAction(isRelease ? releaseTask : holdTask, { isErrorInline: true });

    const unsavedStep = task.checklist.find(({ id }) => id === saveAction.error?.details?.stepId);
    const changeNote = (holdNote) => {
        saveAction.clearError();
        draft.updateValues({ holdNote });
    };

    const footer = (
        <>
            {unsavedStep ? (
                <InlineBanner
                    tone="danger"
                    title="A checklist answer is not saved"
                    message={`${unsavedStep.label}: ${saveAction.errorMessage}`}
                />
            ) : null}
            <ActionButton label={actionLabel} onPress={saveAction.runAction} />
        </>
    );
    return (
        <>
            <BottomSheet
                title={actionLabel}
                subtitle={timer ? describeTimerStop(timer, now) : taskCaption}
                footer={footer}
                onClose={requestClose}
            >
                <FormField label="Reason (optional)">
                    <ChipGroup
                        label="Reason"
                        options={REASON_OPTIONS}
                        value={draft.values.holdReason}
                        onChange={(holdReason) => draft.updateValues({ holdReason })}
                    />
                </FormField>
                <TextField
                    label="Note (optional)"
                    placeholder="What is done, and what is left?"
                    hint={
                        isReleaseOnly
                            ? 'The next person sees it. Your time and parts stay yours.'
                            : undefined
                    }
                    isMultiline
                    characterLimit={MAX_NOTE_LENGTH}
                    value={draft.values.holdNote}
                    error={unsavedStep ? null : saveAction.errorMessage}
                    onChangeText={changeNote}
                />
                {isReleaseOnly ? null : (
                    <ListSection>
                        <SwitchRow
                            icon="tray-full"
                            title="Return to the queue"
                            subtitle="Time and parts stay yours"
                            isChecked={isRelease}
                            onChange={setIsRelease}
                        />
                    </ListSection>
                )}
            </BottomSheet>
            <DiscardDialog {...dialogProps} />
        </>
    );
};

export default HoldSheet;
