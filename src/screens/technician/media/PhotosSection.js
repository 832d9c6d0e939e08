// The photo grid of a task, or of the problem report `reportId`.
import { useNavigation } from '@react-navigation/native';
import { MAX_PHOTO_COUNT } from '@shiftwrench/functions/shared/limits';
import { clamp, countBy } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

import {
    AppIcon,
    AppText,
    ListRow,
    ListSection,
    Panel,
    SectionHeader,
    Touchable,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectPhotos, selectSendState, SendState } from '../../../store/selectors/media';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import { formatPhotosTitle, SEND_STATE_DISPLAY } from './mediaDisplay';
import PhotoTile from './PhotoTile';

/** At a font scale of 1. Larger text gets fewer columns, so that a tile's notice fits. */
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;

function selectPhotoNote(state, photo) {
    const colleagueName = selectColleagueName(state, photo.authorId);
    if (colleagueName !== null) {
        return `by ${colleagueName}`;
    }
    const sendState = selectSendState(state, photo);
    return sendState === SendState.SENT ? null : SEND_STATE_DISPLAY[sendState].label.toLowerCase();
}

/** "1 by Alex Novak · 2 waiting to send" */
function selectPhotosSummary(state, photos) {
    const notes = photos.map((photo) => selectPhotoNote(state, photo)).filter(Boolean);
    return Object.entries(countBy(notes, (note) => note))
        .map(([note, photoCount]) => `${formatNumber(photoCount)} ${note}`)
        .join(' · ');
}

/** `isEditable` applies to a report. A task's photos are editable while the user can work on it. */
const PhotosSection = ({ taskId, reportId, isEditable = false }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const photos = useSelector(selectPhotos, { taskId, reportId });
    const summary = useSelector(selectPhotosSummary, photos);
    const canEdit = useSelector((state) =>
        taskId ? selectCanWorkOnTask(state, taskId) : isEditable
    );
    const canAdd = canEdit && photos.length < MAX_PHOTO_COUNT;
    const columnCount = clamp(
        Math.round(MAX_COLUMN_COUNT / fontScale),
        MIN_COLUMN_COUNT,
        MAX_COLUMN_COUNT
    );
    const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` }];
    const openCamera = () => navigation.navigate(RouteName.PHOTO_CAPTURE, { taskId, reportId });

    if (photos.length === 0) {
        return canAdd ? (
            <ListSection title="Photos">
                <ListRow
                    icon="camera-plus-outline"
                    tone="accent"
                    title="Add a photo"
                    hasChevron={false}
                    onPress={openCamera}
                />
            </ListSection>
        ) : null;
    }
    const title = canEdit
        ? formatPhotosTitle(photos.length)
        : `Photos · ${formatNumber(photos.length)}`;
    return (
        <View>
            <SectionHeader
                title={title}
                actionLabel="Add"
                actionAriaLabel="Add more photos"
                onAction={canAdd ? openCamera : undefined}
            />
            <Panel isPadded={false} style={styles.panel}>
                <View style={styles.grid}>
                    {photos.map((entry, index) => (
                        <View key={entry.id} style={cellStyle}>
                            <PhotoTile entry={entry} photoNumber={index + 1} />
                        </View>
                    ))}
                    {canAdd ? (
                        <View style={cellStyle}>
                            <Touchable
                                label="Add a photo"
                                onPress={openCamera}
                                style={styles.addTile}
                            >
                                <AppIcon name="camera-plus-outline" size={26} tone="accent" />
                            </Touchable>
                        </View>
                    ) : null}
                </View>
                {summary ? (
                    <AppText variant="secondary" style={styles.summary}>
                        {summary}
                    </AppText>
                ) : null}
            </Panel>
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    panel: { padding: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { padding: spacing.xs },
    addTile: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.accentTint,
    },
    summary: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});

export default PhotosSection;
