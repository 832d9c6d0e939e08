// The progress of "Upload all", and then its result for each task.
import { SubmissionOutcome } from '@shiftwrench/functions/shared/constants';
import { groupBy } from 'es-toolkit';

import {
    ActionButton,
    EmptyView,
    FooterActions,
    ListSection,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserSentence } from '../../../config/userMessages';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectSessionErrorCode } from '../../../store/selectors/session';
import { selectCanRetryUpload } from '../../../store/selectors/summary';
import { describeReceipt } from './receiptText';
import UploadOutcome from './UploadOutcome';
import UploadProgress from './UploadProgress';
import UploadRow from './UploadRow';
import { useUploadRun } from './useUploadRun';

const PENDING_OUTCOME = 'pending';

const RESULT_SECTIONS = [
    {
        outcome: SubmissionOutcome.REFUSED,
        title: 'Not uploaded',
        iconProps: { icon: 'alert-circle', iconTone: 'danger' },
        describeResult: ({ error }) => getUserSentence(error),
    },
    {
        outcome: SubmissionOutcome.UNKNOWN,
        title: 'Not confirmed yet',
        iconProps: { icon: 'clock-alert', iconTone: 'warning' },
        describeResult: ({ error }) =>
            `${getUserSentence(error)} The app keeps asking, and nothing is counted twice.`,
    },
    {
        outcome: PENDING_OUTCOME,
        title: 'Uploading',
        iconProps: { icon: 'progress-upload', iconTone: 'accent' },
        describeResult: () => 'Sending…',
    },
    {
        outcome: SubmissionOutcome.ACCEPTED,
        title: 'Uploaded',
        iconProps: { icon: 'check-circle', iconTone: 'success' },
        describeResult: ({ receipt }) => describeReceipt(receipt),
    },
];

const ResultSections = ({ uploadRun: { taskIds, resultsByTaskId } }) => {
    const taskIdsByOutcome = groupBy(
        taskIds,
        (taskId) => resultsByTaskId[taskId]?.outcome ?? PENDING_OUTCOME
    );
    return RESULT_SECTIONS.filter(({ outcome }) => outcome in taskIdsByOutcome).map(
        ({ outcome, title, iconProps, describeResult }) => (
            <ListSection key={outcome} title={title}>
                {taskIdsByOutcome[outcome].map((taskId) => (
                    <UploadRow
                        key={taskId}
                        taskId={taskId}
                        detail={describeResult(resultsByTaskId[taskId])}
                        {...iconProps}
                    />
                ))}
            </ListSection>
        )
    );
};

const UploadResultsScreen = ({ navigation }) => {
    const closeScreen = useCloseScreen();
    const { uploadRun, retryUpload } = useUploadRun();
    const canRetry = useSelector(selectCanRetryUpload);
    const sessionErrorCode = useSelector(selectSessionErrorCode);
    const header = <ScreenHeader title="Upload results" onClose={closeScreen} />;

    if (uploadRun === null) {
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="cloud-upload-outline"
                    title="No upload to show"
                    message="Upload your completed tasks from Summary."
                />
            </ScreenContainer>
        );
    }

    const { isRunning } = uploadRun;
    const retryButton =
        sessionErrorCode === null ? (
            <ActionButton label="Try again" icon="refresh" onPress={retryUpload} />
        ) : (
            <ActionButton
                label="Sign in to upload"
                icon="login"
                onPress={() => navigation.navigate(RouteName.SESSION_RENEWAL)}
            />
        );
    const footer = (
        <FooterActions>
            <ActionButton
                label={isRunning ? 'Keep working' : 'Done'}
                variant={isRunning || canRetry ? 'secondary' : 'primary'}
                onPress={closeScreen}
            />
            {canRetry && !isRunning ? retryButton : null}
        </FooterActions>
    );
    return (
        <ScreenContainer header={header} footer={footer}>
            {isRunning ? (
                <UploadProgress uploadRun={uploadRun} />
            ) : (
                <UploadOutcome uploadRun={uploadRun} />
            )}
            <ResultSections uploadRun={uploadRun} />
        </ScreenContainer>
    );
};

export default UploadResultsScreen;
