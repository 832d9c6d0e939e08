import ImageResizer from '@bam.tech/react-native-image-resizer';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { launchImageLibrary } from 'react-native-image-picker';

/** The resizer applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

export const images = {
    async pickImages(maxCount) {
        // The picker reads a `selectionLimit` of 0 as unlimited.
        if (maxCount < 1) {
            return [];
        }
        const { assets = [], errorCode } = await launchImageLibrary({
            mediaType: 'photo',
            selectionLimit: maxCount,
        });
        if (errorCode) {
            throw new AppError(ErrorCode.IMAGE_UNREADABLE, `Image picker failed: "${errorCode}"`);
        }
        return assets.map((asset) => asset.uri);
    },

    async resizeImage(uri, { maxEdgePx, quality }) {
        try {
            const image = await ImageResizer.createResizedImage(
                uri,
                maxEdgePx,
                maxEdgePx,
                'JPEG',
                Math.round(quality * 100),
                ROTATION_DEGREES,
                OUTPUT_DIRECTORY,
                SHOULD_KEEP_METADATA,
                { mode: 'contain', onlyScaleDown: true }
            );
            return { uri: image.uri, sizeBytes: image.size };
        } catch (cause) {
            throw new AppError(ErrorCode.IMAGE_UNREADABLE, 'Cannot decode the image', { cause });
        }
    },
};
