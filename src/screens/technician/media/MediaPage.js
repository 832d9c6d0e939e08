import { Image, ScrollView, View } from 'react-native';

import { ActionButton, EmptyView, LoadingView } from '../../../components/common';
import { useStyles } from '../../../theme';
import { isSignature } from './mediaDisplay';
import { useMediaImage } from './useMediaImage';
import ZoomableView from './ZoomableView';

/** One page of the viewer. `size` is its `{ width, height }`. */
const MediaPage = ({ entry, size, isZoomed, onZoomChange }) => {
    const styles = useStyles(createStyles);
    const { uri, notice, reloadImage, handleImageError } = useMediaImage(entry);

    if (notice !== null) {
        return (
            <ScrollView contentContainerStyle={styles.notice}>
                <EmptyView
                    icon={notice.icon}
                    tone="neutral"
                    title={notice.title}
                    message={notice.message}
                >
                    {notice.canRetry ? (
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
        return <LoadingView />;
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
        return <View style={styles.signatureFrame}>{renderImage(styles.signature)}</View>;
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
        maxWidth: sizes.maxContentWidth,
        maxHeight: 320,
        borderRadius: radii.panel,
        backgroundColor: colors.signaturePaper,
    },
});

export default MediaPage;
