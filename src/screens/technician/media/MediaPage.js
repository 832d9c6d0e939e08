import { Image, ScrollView, View } from 'react-native';

import { ActionButton, EmptyView, LoadingView } from '../../../components/common';
import { useStyles } from '../../../theme';
import { isSignature } from './mediaDisplay';
import { useMediaImage } from './useMediaImage';
import ZoomableView from './ZoomableView';

const SIGNATURE_ASPECT_RATIO = 1.6;
const MAX_SIGNATURE_HEIGHT = 400;

/** One page of the viewer. `size` is its `{ width, height }`. */
const MediaPage = ({ entry, size, isZoomed, onZoomChange }) => {
    const styles = useStyles(createStyles);
    const { uri, notice, reloadImage, handleImageError } = useMediaImage(entry);

    if (notice !== null) {
        return (
            <ScrollView contentContainerStyle={styles.notice}>
                <EmptyView
                    icon={notice.icon}
                    variant={notice.isFailure ? 'error' : 'unavailable'}
                    title={notice.title}
                    message={notice.message}
                >
                    {notice.isFailure ? (
                        <ActionButton
                            label="Try again"
                            icon="refresh"
                            variant="secondary"
                            onPress={reloadImage}
                        />
                    ) : null}
                </EmptyView>
            </ScrollView>
        );
    }
    if (uri === null) {
        return <LoadingView message="Loading the image…" />;
    }

    const renderImage = (style) => (
        <Image
            accessible
            role="img"
            aria-label={
                isSignature(entry) ? `Signature of ${entry.signerName}` : entry.caption || 'Photo'
            }
            source={{ uri }}
            resizeMode="contain"
            // Android otherwise decodes the file at the view's size, and zooming blurs it.
            resizeMethod="scale"
            onError={handleImageError}
            style={style}
        />
    );
    if (isSignature(entry)) {
        const maxHeight = Math.min(size.width / SIGNATURE_ASPECT_RATIO, MAX_SIGNATURE_HEIGHT);
        return (
            <View style={styles.signatureFrame}>
                {renderImage([styles.signature, { maxHeight }])}
            </View>
        );
    }
    return (
        <ZoomableView size={size} isZoomed={isZoomed} onZoomChange={onZoomChange}>
            {renderImage(size)}
        </ZoomableView>
    );
};

const createStyles = ({ colors, radii, sizes, spacing }) => ({
    notice: { flexGrow: 1 },
    signatureFrame: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.lg,
    },
    signature: {
        width: '100%',
        height: '100%',
        maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
        borderRadius: radii.panel,
        backgroundColor: colors.signaturePaper,
    },
});

export default MediaPage;
