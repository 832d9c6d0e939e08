import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionButton } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline, selectSessionErrorCode } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import ConnectionNote from '../workOrder/ConnectionNote';

/** "Upload all", or the step that has to come first. */
const UploadButton = () => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const { serverService, taskService, uploadService } = useServices();
    const isOnline = useSelector(selectIsOnline);
    const isConnected = useSelector((state) => state.connection.isConnected);
    const sessionErrorCode = useSelector(selectSessionErrorCode);
    const isUploading = useSelector((state) => state.uploadRun?.isRunning);
    const openResults = () => navigation.navigate(RouteName.UPLOAD_RESULTS);

    const uploadAction = useAsyncAction(async () => {
        serverService.assertCanSend();
        await taskService.saveCompletedTaskDrafts();
        openResults();
        await uploadService.uploadAll();
    });

    if (isUploading) {
        return (
            <ActionButton
                label="Show upload progress"
                icon="progress-upload"
                variant="tonal"
                onPress={openResults}
            />
        );
    }
    // With a network and no answer from the server, the button stays enabled: it is also a retry.
    return (
        <View style={styles.container}>
            {isOnline ? null : <ConnectionNote />}
            {sessionErrorCode === null ? (
                <ActionButton
                    label="Upload all"
                    icon="cloud-upload-outline"
                    isDisabled={!isConnected}
                    onPress={uploadAction.runAction}
                />
            ) : (
                <ActionButton
                    label="Sign in to upload"
                    icon="login"
                    isDisabled={!isConnected}
                    onPress={() => navigation.navigate(RouteName.SESSION_RENEWAL)}
                />
            )}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    container: { gap: spacing.sm },
});

export default UploadButton;
