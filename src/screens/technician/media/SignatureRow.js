import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectSendState } from '../../../store/selectors/media';
import { selectToday } from '../../../store/selectors/session';
import { formatTimestamp } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { SEND_STATE_DISPLAY } from './mediaDisplay';
import MediaThumbnail from './MediaThumbnail';

const SignatureRow = ({ entry }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const colleagueName = useSelector(selectColleagueName, entry.authorId);
    const sendState = useSelector(selectSendState, entry);
    const details = [
        formatTimestamp(entry.signedAt, today),
        colleagueName && `Collected by ${colleagueName}`,
    ];
    return (
        <ListRow
            leading={<MediaThumbnail entry={entry} style={styles.thumbnail} />}
            title={entry.signerName}
            subtitle={joinDetails(details)}
            onPress={() => navigation.navigate(RouteName.MEDIA_VIEWER, { entryId: entry.id })}
        >
            {colleagueName === null ? (
                <View style={styles.sendState}>
                    <Badge {...SEND_STATE_DISPLAY[sendState]} />
                </View>
            ) : null}
        </ListRow>
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: 84, height: 56 },
    sendState: { flexDirection: 'row' },
});

export default SignatureRow;
