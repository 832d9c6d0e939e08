import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';

import { ActionButton, BottomSheet, ChipGroup, displayToast } from '../../../components/common';
import { TextField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { useServices } from '../../../context/ServicesContext';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useFormSubmission } from '../../../hooks/useFormSubmission';

const COMMON_REASONS = ['Already has a task', 'Already fixed', 'No work needed'];
const REASON_OPTIONS = COMMON_REASONS.map((reason) => ({ value: reason, label: reason }));

/** A manager closes a report without a task. */
const DismissReportSheet = ({ reportId, onClose }) => {
    const { problemReportService } = useServices();
    const draftId = `reportDismissal:${reportId}`;
    const draft = useDraft(draftId, { dismissalReason: '' }, { problemReportId: reportId });
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);
    const form = useFormSubmission(draft, async ({ dismissalReason }) => {
        await problemReportService.dismissReport({ reportId, dismissalReason, draftId });
        onClose();
        displayToast({ message: 'Report dismissed' });
    });
    // A chip replaces the text, so the chips are hidden once the manager has typed a reason.
    const hasTypedReason = !['', ...COMMON_REASONS].includes(draft.values.dismissalReason);

    return (
        <>
            <BottomSheet
                title="Dismiss this report"
                subtitle="The person who reported it sees your reason."
                footer={<ActionButton label="Dismiss report" onPress={form.submitForm} />}
                onClose={requestClose}
            >
                <TextField
                    label="Reason"
                    isMultiline
                    characterLimit={MAX_NOTE_LENGTH}
                    value={draft.values.dismissalReason}
                    error={form.getFieldError('dismissalReason') ?? form.formError}
                    onChangeText={(dismissalReason) => form.updateValues({ dismissalReason })}
                />
                {hasTypedReason ? null : (
                    <ChipGroup
                        label="Common reasons"
                        options={REASON_OPTIONS}
                        value={draft.values.dismissalReason}
                        onChange={(reason) => form.updateValues({ dismissalReason: reason ?? '' })}
                    />
                )}
            </BottomSheet>
            <DiscardDialog {...dialogProps} />
        </>
    );
};

export default DismissReportSheet;
