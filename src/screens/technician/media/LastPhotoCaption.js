import { useNavigation } from '@react-navigation/native';
import { MAX_CAPTION_LENGTH } from '@shiftwrench/functions/shared/limits';
import { Keyboard, View } from 'react-native';

import { Touchable } from '../../../components/common';
import { TextField } from '../../../components/form';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useAutosavedText } from '../../../hooks/useAutosavedText';
import { useStyles } from '../../../theme';
import { getMediaTextDraftId, getMediaTextDraftScope } from './mediaTextDraft';
import MediaThumbnail from './MediaThumbnail';

/** The photo that was just added, beside its caption. Its `key` must be the entry's id. */
const LastPhotoCaption = ({ entry }) => {
    const navigation = useNavigation();
    const { entryService } = useServices();
    const styles = useStyles(createStyles);
    const draftId = getMediaTextDraftId(entry);
    const fieldProps = useAutosavedText({
        draftId,
        draftScope: getMediaTextDraftScope(entry),
        savedText: entry.caption,
        saveText: (caption) =>
            entryService.updateEntry({ entryId: entry.id, fields: { caption }, draftId }),
    });

    function openViewer() {
        Keyboard.dismiss();
        navigation.navigate(RouteName.MEDIA_VIEWER, { entryId: entry.id });
    }

    return (
        <View style={styles.row}>
            <Touchable label="View the last photo" onPress={openViewer}>
                <MediaThumbnail entry={entry} style={styles.thumbnail} />
            </Touchable>
            <TextField
                aria-label="Caption for the last photo"
                placeholder="Caption (optional)"
                returnKeyType="done"
                characterLimit={MAX_CAPTION_LENGTH}
                style={styles.field}
                {...fieldProps}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    thumbnail: { width: 50, height: 50 },
    field: { flex: 1 },
});

export default LastPhotoCaption;
