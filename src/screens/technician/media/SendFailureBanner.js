import { useNavigation } from '@react-navigation/native';

import { InlineBanner } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserMessage } from '../../../config/userMessages';
import { SEND_STATE_DISPLAY } from './mediaDisplay';

/** The cause of a failed transfer, with a link to the screen that can retry it. */
const SendFailureBanner = ({ sendState, error }) => {
    const navigation = useNavigation();
    const { label, tone, icon } = SEND_STATE_DISPLAY[sendState];
    return (
        <InlineBanner
            tone={tone}
            icon={icon}
            title={label}
            message={getUserMessage(error)}
            actionLabel="Open sync status"
            onAction={() => navigation.navigate(RouteName.SYNC_STATUS)}
        />
    );
};

export default SendFailureBanner;
