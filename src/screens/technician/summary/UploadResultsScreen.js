// The progress of "Upload all", and then its result for each task.
import {
    ActionButton,
    EmptyView,
    FooterActions,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectSessionErrorCode } from '../../../store/selectors/session';
import { selectCanRetryUpload } from '../../../store/selectors/summary';
import UploadOutcome from './UploadOutcome';
import UploadProgress from './UploadProgress';
import UploadResultSections from './UploadResultSections';
import { useUploadRun } from './useUploadRun';

const UploadResultsScreen = ({ navigation }) => {
    const closeScreen = useCloseScreen();
    const { uploadRun, retryUpload } = useUploadRun();
    const canRetry = useSelector(selectCanRetryUpload);
    const sessionErrorCode = useSelector(selectSessionErrorCode);
    const header = <ScreenHeader title="Upload results" onClose={closeScreen} />;

    if (uploadRun === null) {
        return (
            <ScreenContainer
                header={header}
                footer={<ActionButton label="Done" onPress={closeScreen} />}
            >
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
            <UploadResultSections uploadRun={uploadRun} />
        </ScreenContainer>
    );
};

export default UploadResultsScreen;
