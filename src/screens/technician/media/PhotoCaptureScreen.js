// Takes or picks photos for a task or a problem report. Each photo is saved as it is taken.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_PHOTO_COUNT } from '@shiftwrench/functions/shared/limits';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import CameraGate from '../../../components/camera/CameraGate';
import { AppText, InlineBanner, ScreenContainer, ScreenHeader } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectPhotos } from '../../../store/selectors/media';
import { selectProfile } from '../../../store/selectors/session';
import { ThemeProvider, useStyles } from '../../../theme';
import { useIsLandscape } from '../scan/useIsLandscape';
import CaptureControls from './CaptureControls';
import LastPhotoCaption from './LastPhotoCaption';
import { formatPhotosTitle } from './mediaDisplay';
import { usePhotoCapture } from './usePhotoCapture';
import Viewfinder from './Viewfinder';

const PhotoCaptureScreen = ({ route }) => {
    const styles = useStyles(createStyles);
    const isLandscape = useIsLandscape();
    const userId = useSelector(selectProfile).id;
    const photos = useSelector(selectPhotos, route.params);
    const [earlierPhotoIds] = useState(() => photos.map((photo) => photo.id));
    const [hasCamera, setHasCamera] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const { cameraRef, isSaving, errorMessage, capturePhoto, pickPhotos } = usePhotoCapture(
        route.params,
        photos.length
    );
    const lastPhoto = photos
        .filter((photo) => photo.authorId === userId && !earlierPhotoIds.includes(photo.id))
        .at(-1);
    const isAtLimit = photos.length >= MAX_PHOTO_COUNT;
    const closeScreen = useCloseScreen();

    const renderCamera = (cameraProps) => (
        <Viewfinder
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onMountChange={setHasCamera}
            {...cameraProps}
        />
    );
    const header = (
        <ScreenHeader
            title={formatPhotosTitle(photos.length)}
            onClose={closeScreen}
            actionLabel="Done"
            onAction={closeScreen}
        />
    );
    return (
        <ThemeProvider colorScheme="dark">
            <ScreenContainer
                header={header}
                isScrollable={false}
                maxWidth={null}
                contentStyle={isLandscape && styles.row}
            >
                <CameraGate
                    renderCamera={renderCamera}
                    fallbackMessage="You can still add photos that are on this device."
                />
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    style={[styles.panel, isLandscape && styles.sidePanel]}
                    contentContainerStyle={styles.panelContent}
                >
                    {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
                    {isAtLimit && !errorMessage ? (
                        <InlineBanner
                            tone="warning"
                            message={getUserMessage({ code: ErrorCode.PHOTO_LIMIT_REACHED })}
                        />
                    ) : null}
                    {lastPhoto ? <LastPhotoCaption key={lastPhoto.id} entry={lastPhoto} /> : null}
                    {hasCamera && !lastPhoto && !isAtLimit ? (
                        <View style={styles.hint}>
                            <AppText variant="secondary" isCentered>
                                Each photo is saved as you take it.
                            </AppText>
                        </View>
                    ) : null}
                    <CaptureControls
                        hasCamera={hasCamera}
                        isDisabled={isAtLimit || isSaving}
                        isTorchOn={isTorchOn}
                        onPick={pickPhotos}
                        onCapture={capturePhoto}
                        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
                    />
                </ScrollView>
            </ScreenContainer>
        </ThemeProvider>
    );
};

const createStyles = ({ spacing }) => ({
    row: { flexDirection: 'row' },
    panel: { flexGrow: 0 },
    sidePanel: { width: 280 },
    panelContent: {
        flexGrow: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        width: '100%',
        maxWidth: 480,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    // As high as the caption row that replaces it, so that the viewfinder keeps its size.
    hint: { justifyContent: 'center', minHeight: 50 },
});

export default PhotoCaptureScreen;
