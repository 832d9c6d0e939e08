import { useNavigation } from '@react-navigation/native';

import { ListRow, ListSection } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserMessage } from '../../../config/userMessages';
import { SEND_STATE_DISPLAY } from './mediaDisplay';

/** The cause of a failed transfer. A press opens Sync status, which can retry it. */
const SendFailureRow = ({ sendState, error }) => {
    const navigation = useNavigation();
    const { label, tone, icon } = SEND_STATE_DISPLAY[sendState];
    return (
        <ListSection>
            <ListRow
                icon={icon}
                tone={tone}
                title={label}
                subtitle={getUserMessage(error)}
                accessibilityHint="Opens sync status"
                onPress={() => navigation.navigate(RouteName.SYNC_STATUS)}
            />
        </ListSection>
    );
};

export default SendFailureRow;
