// What the maintenance system confirmed in the last 24 hours.
import { SubmissionKind } from '@shiftwrench/functions/shared/constants';

import {
    AppText,
    EmptyView,
    ListSection,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { selectAcceptedUploads } from '../../../store/selectors/summary';
import { formatTimestamp } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { describeReceipt } from './receiptText';
import UploadRow from './UploadRow';

const NOTE_BY_SUBMISSION_KIND = {
    [SubmissionKind.ENTRIES_ONLY]: 'Sent anyway',
    [SubmissionKind.HANDOVER]: 'Returned to the queue',
};

function describeConfirmation({ receiptNumber, acceptedAt }, today) {
    return `Receipt ${receiptNumber} · ${formatTimestamp(acceptedAt, today)}`;
}

const ReceiptsScreen = () => {
    const closeScreen = useCloseScreen();
    const uploads = useSelector(selectAcceptedUploads);
    const today = useSelector(selectToday);
    return (
        <ScreenContainer header={<ScreenHeader title="Receipts" onBack={closeScreen} />}>
            {uploads.length === 0 ? (
                <EmptyView
                    icon="receipt-text-check-outline"
                    title="No recent uploads"
                    message="Work that reaches the maintenance system leaves a receipt here for 24 hours."
                />
            ) : (
                <ListSection title="Last 24 hours">
                    {uploads.map(({ id, request, receipt }) => (
                        <UploadRow
                            key={id}
                            taskId={request.taskId}
                            detail={joinDetails([
                                describeReceipt(receipt),
                                NOTE_BY_SUBMISSION_KIND[request.kind],
                            ])}
                            icon="check-circle"
                            iconTone="success"
                        >
                            <AppText variant="caption" tone="tertiary">
                                {describeConfirmation(receipt, today)}
                            </AppText>
                        </UploadRow>
                    ))}
                </ListSection>
            )}
        </ScreenContainer>
    );
};

export default ReceiptsScreen;
