import { memo } from 'react';
import { View } from 'react-native';

import { Badge, ListRow, UserAvatar } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import { describeWorkload, formatMemberName } from '../assignmentText';

function listBadges({ isAssignable, workload: { heldCount, overdueCount } }) {
    return [
        !isAssignable && { label: 'No longer active', icon: 'account-off-outline' },
        heldCount > 0 && { label: `${formatNumber(heldCount)} on hold`, tone: 'warning' },
        overdueCount > 0 && { label: `${formatNumber(overdueCount)} overdue`, tone: 'danger' },
    ].filter(Boolean);
}

/** The first row of a person's group: their name and load. */
const TeamMemberRow = ({ member, isLast }) => {
    const styles = useStyles(createStyles);
    const userId = useSelector((state) => state.profile.id);
    const badges = listBadges(member).map((badge) => <Badge key={badge.label} {...badge} />);
    return (
        <View style={styles.group}>
            <ListRow
                accessible
                role="heading"
                leading={<UserAvatar name={member.name} size={40} />}
                title={formatMemberName(member, userId)}
                titleVariant="cardTitle"
                subtitle={describeWorkload(member.workload)}
                isFirst
                isLast={isLast}
                style={styles.row}
            >
                {badges.length > 0 ? <View style={styles.badges}>{badges}</View> : null}
            </ListRow>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    group: { paddingTop: spacing.md },
    row: { paddingVertical: spacing.md },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default memo(TeamMemberRow);
