import { Image, View } from 'react-native';

import { AppIcon, AppText } from '../../../components/common';
import { useStyles } from '../../../theme';
import { isSignature } from './mediaDisplay';
import { useMediaImage } from './useMediaImage';

/** A photo or signature at the size of `style`. `hasNoticeText` adds words to a missing image's icon. */
const MediaThumbnail = ({ entry, hasNoticeText = false, style }) => {
    const styles = useStyles(createStyles);
    const { uri, notice, handleImageError } = useMediaImage(entry);

    if (uri === null) {
        return (
            <View style={[styles.frame, style]}>
                <AppIcon name={notice?.icon ?? 'image-outline'} size={20} />
                {notice && hasNoticeText ? (
                    <AppText variant="caption" isCentered>
                        {notice.shortTitle}
                    </AppText>
                ) : null}
            </View>
        );
    }
    return (
        <View style={[styles.frame, isSignature(entry) && styles.paper, style]}>
            <Image
                testID="media-thumbnail"
                source={{ uri }}
                resizeMode={isSignature(entry) ? 'contain' : 'cover'}
                // Android otherwise decodes every photo of the grid at full size.
                resizeMethod="resize"
                onError={handleImageError}
                style={styles.image}
            />
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.control,
        backgroundColor: colors.mutedFill,
    },
    paper: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.signaturePaper },
    image: { width: '100%', height: '100%' },
});

export default MediaThumbnail;
