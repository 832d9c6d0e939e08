import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectSendState } from '../../../store/selectors/media';
import { selectToday } from '../../../store/selectors/session';
import { formatTimestamp } from '../../../utils/dateFormat';
import { SEND_STATE_DISPLAY } from './mediaDisplay';
import MediaThumbnail from './MediaThumbnail';

const SignatureRow = ({ entry }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const colleagueName = useSelector(selectColleagueName, entry.authorId);
    const sendState = useSelector(selectSendState, entry);
    const detail = colleagueName
        ? `Collected by ${colleagueName}`
        : SEND_STATE_DISPLAY[sendState].label;
    return (
        <ListRow
            leading={<MediaThumbnail entry={entry} style={styles.thumbnail} />}
            title={entry.signerName}
            subtitle={`${formatTimestamp(entry.signedAt, today)} · ${detail}`}
            onPress={() => navigation.navigate(RouteName.MEDIA_VIEWER, { entryId: entry.id })}
        />
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: 84, height: 56 },
});

export default SignatureRow;
