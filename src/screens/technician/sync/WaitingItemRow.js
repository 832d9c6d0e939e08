import { millisecondsInMinute } from 'date-fns/constants';

import { AppText, ListRow } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useShallowSelector } from '../../../hooks/useSelector';
import { formatAge } from '../../../utils/dateFormat';
import { describeOutboxItem } from './changeText';

const AgeText = ({ timestamp }) => (
    <AppText variant="secondary" isTabular>
        {formatAge(timestamp, useCurrentTime(millisecondsInMinute))}
    </AppText>
);

const WaitingItemRow = ({ item }) => {
    const { icon, title, caption } = useShallowSelector(describeOutboxItem, item);
    return (
        <ListRow
            accessible
            icon={icon}
            title={title}
            titleLineCount={2}
            subtitle={caption}
            trailing={<AgeText timestamp={item.createdAt} />}
        >
            {item.lastError === null ? null : (
                <AppText variant="secondary" tone="warning">
                    {getUserMessage(item.lastError)}
                </AppText>
            )}
        </ListRow>
    );
};

export default WaitingItemRow;
