import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppIcon, Touchable } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectSendState, SendState } from '../../../store/selectors/media';
import { useStyles, useTheme } from '../../../theme';
import { SEND_STATE_DISPLAY } from './mediaDisplay';
import MediaThumbnail from './MediaThumbnail';

/** A square of the photo grid, with the photo's send state in its corner. */
const PhotoTile = ({ entry, photoNumber }) => {
    const navigation = useNavigation();
    const { tones } = useTheme();
    const styles = useStyles(createStyles);
    const sendState = useSelector(selectSendState, entry);
    const colleagueName = useSelector(selectColleagueName, entry.authorId);
    const { label, tone, icon } = SEND_STATE_DISPLAY[sendState];
    const labelParts = [
        `Photo ${photoNumber}`,
        entry.caption,
        colleagueName && `by ${colleagueName}`,
        label,
    ];
    return (
        <Touchable
            label={labelParts.filter(Boolean).join(', ')}
            onPress={() => navigation.navigate(RouteName.MEDIA_VIEWER, { entryId: entry.id })}
            style={styles.tile}
        >
            <MediaThumbnail entry={entry} hasNoticeText style={styles.thumbnail} />
            {colleagueName === null && sendState !== SendState.ON_OTHER_DEVICE ? (
                <View style={[styles.stateBadge, { backgroundColor: tones[tone].tint }]}>
                    <AppIcon name={icon} size={15} tone={tone} />
                </View>
            ) : null}
        </Touchable>
    );
};

const createStyles = ({ radii, shadows, spacing }) => ({
    tile: { aspectRatio: 1 },
    thumbnail: { position: 'absolute', inset: 0 },
    stateBadge: {
        position: 'absolute',
        top: spacing.xs,
        right: spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        width: 22,
        height: 22,
        borderRadius: radii.pill,
        boxShadow: shadows.raised,
    },
});

export default PhotoTile;
