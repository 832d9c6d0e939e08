// Adds time by hand, or edits and deletes the time entry `entry`.
import {
    ActionButton,
    BottomSheet,
    displayToast,
    FooterActions,
    InlineBanner,
} from '../../../components/common';
import { DateField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { useServices } from '../../../context/ServicesContext';
import { parseDuration } from '../../../domain/duration';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { selectTaskTimer } from '../../../store/selectors/taskDetail';
import { formatMinutes, formatMinutesInWords } from '../../../utils/durationFormat';
import DeleteEntryButton from '../entries/DeleteEntryButton';
import DurationField from './DurationField';

const TimeEntrySheet = ({ taskId, entry, onClose }) => {
    const { entryService } = useServices();
    const today = useSelector(selectToday);
    const taskCaption = useSelector(selectTaskCaption, taskId);
    const timer = useSelector(selectTaskTimer, taskId);
    const draftId = `time-${entry?.id ?? taskId}`;
    const initialValues = {
        durationText: entry ? formatMinutes(entry.minutes) : '',
        workDate: entry?.workDate ?? today,
    };
    const draft = useDraft(draftId, initialValues, { entryId: entry?.id, taskId });
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);
    const { durationText, workDate } = draft.values;

    const saveAction = useAsyncAction(
        async () => {
            const minutes = parseDuration(durationText);
            if (entry) {
                await entryService.updateTimeEntry({
                    entryId: entry.id,
                    minutes,
                    workDate,
                    draftId,
                });
            } else {
                await entryService.addManualTime({ taskId, minutes, workDate, draftId });
                displayToast({ message: `Added ${formatMinutesInWords(minutes)}` });
            }
            onClose();
        },
        { isErrorInline: true }
    );

    const updateValues = (changes) => {
        saveAction.clearError();
        draft.updateValues(changes);
    };

    const footer = (
        <FooterActions>
            {entry ? (
                <DeleteEntryButton
                    entryId={entry.id}
                    draftId={draftId}
                    title={`Delete ${formatMinutesInWords(entry.minutes)}?`}
                    message="This time will be removed from the task."
                    confirmLabel="Delete time"
                    onDeleted={onClose}
                />
            ) : null}
            <ActionButton label="Save time" onPress={saveAction.runAction} />
        </FooterActions>
    );
    return (
        <>
            <BottomSheet
                title={entry ? 'Edit time' : 'Add time'}
                subtitle={taskCaption}
                footer={footer}
                onClose={requestClose}
            >
                {timer && !entry ? (
                    <InlineBanner
                        icon="timer-outline"
                        message="The timer logs its own time. Add only what it missed."
                    />
                ) : null}
                <DurationField
                    value={durationText}
                    error={saveAction.errorMessage}
                    onChange={(text) => updateValues({ durationText: text })}
                    onSubmit={saveAction.runAction}
                />
                <DateField
                    label="Date"
                    value={workDate}
                    maximumDate={today}
                    onChange={(date) => updateValues({ workDate: date })}
                />
            </BottomSheet>
            <DiscardDialog {...dialogProps} />
        </>
    );
};

export default TimeEntrySheet;
