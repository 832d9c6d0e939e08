// What the maintenance system confirmed in the last 24 hours.
import {
    AppText,
    EmptyView,
    ListSection,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { selectAcceptedUploads } from '../../../store/selectors/summary';
import { formatTimestamp } from '../../../utils/dateFormat';
import { describeReceipt } from './receiptText';
import UploadRow from './UploadRow';

function describeConfirmation({ receiptNumber, acceptedAt }, today) {
    return `Receipt ${receiptNumber} · ${formatTimestamp(acceptedAt, today)}`;
}

const ReceiptsScreen = ({ navigation }) => {
    const uploads = useSelector(selectAcceptedUploads);
    const today = useSelector(selectToday);
    return (
        <ScreenContainer
            header={<ScreenHeader title="Receipts" onBack={() => navigation.goBack()} />}
        >
            {uploads.length === 0 ? (
                <EmptyView
                    icon="receipt-text-check-outline"
                    title="No recent uploads"
                    message="Each task you upload from Summary leaves a receipt here for 24 hours."
                />
            ) : (
                <ListSection title="Last 24 hours">
                    {uploads.map(({ id, request, receipt }) => (
                        <UploadRow
                            key={id}
                            taskId={request.taskId}
                            detail={describeReceipt(receipt)}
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
