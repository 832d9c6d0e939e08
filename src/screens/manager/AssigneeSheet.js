import { Collection } from '@shiftwrench/functions/shared/constants';
import { StyleSheet, View } from 'react-native';

import { Badge, BottomSheet, ListSection, RadioRow } from '../../components/common';
import SearchableList from '../../components/form/SearchableList';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useSelector, useShallowSelector } from '../../hooks/useSelector';
import { selectTeamMembers } from '../../store/selectors/team';
import { formatNumber } from '../../utils/numberFormat';
import DownloadNotice from '../technician/scan/DownloadNotice';
import { describeWorkload, formatMemberName } from './assignmentText';

/** A longer list is virtualized and has a search box. */
const MAX_SHORT_LIST_LENGTH = 8;

function selectCandidates(state, excludedUserId) {
    return selectTeamMembers(state).filter(
        (member) => member.isAssignable && member.id !== excludedUserId
    );
}

function getSearchFields(member) {
    return [member.name];
}

/**
 * Offers the site's people, each with their load, and calls `onSelect(userId)`. With `queueLabel`
 * it also offers the queue, whose id is null. `sheetProps` go to BottomSheet.
 */
const AssigneeSheet = ({ selectedId, excludedUserId, queueLabel, onSelect, ...sheetProps }) => {
    const members = useShallowSelector(selectCandidates, excludedUserId);
    const userId = useSelector((state) => state.profile.id);
    const isCompact = useIsCompactWindow();

    const renderMember = (member, frameProps) => {
        const { overdueCount } = member.workload;
        const overdueBadge =
            overdueCount > 0 ? (
                <View style={styles.badge}>
                    <Badge label={`${formatNumber(overdueCount)} overdue`} tone="danger" />
                </View>
            ) : null;
        return (
            <RadioRow
                key={member.id}
                title={formatMemberName(member, userId)}
                subtitle={describeWorkload(member.workload)}
                trailing={isCompact ? null : overdueBadge}
                isChecked={member.id === selectedId}
                onPress={() => onSelect(member.id)}
                {...frameProps}
            >
                {isCompact ? overdueBadge : null}
            </RadioRow>
        );
    };
    const queueRow = queueLabel ? (
        <RadioRow
            title={queueLabel}
            isChecked={selectedId === null}
            onPress={() => onSelect(null)}
        />
    ) : null;
    const downloadNotice = <DownloadNotice collections={[Collection.USERS, Collection.TASKS]} />;

    if (members.length <= MAX_SHORT_LIST_LENGTH) {
        return (
            <BottomSheet {...sheetProps}>
                {downloadNotice}
                <ListSection>
                    {members.map((member) => renderMember(member))}
                    {queueRow}
                </ListSection>
            </BottomSheet>
        );
    }
    return (
        <BottomSheet isScrollable={false} {...sheetProps}>
            <SearchableList
                items={members}
                placeholder="Search people"
                getSearchFields={getSearchFields}
                renderRow={renderMember}
                header={
                    <>
                        {downloadNotice}
                        <ListSection>{queueRow}</ListSection>
                    </>
                }
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    badge: { alignItems: 'flex-start' },
});

export default AssigneeSheet;
