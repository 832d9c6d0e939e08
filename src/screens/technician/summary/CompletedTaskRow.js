import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { View } from 'react-native';

import { Badge, ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectAnswerDrafts } from '../../../store/selectors/inspection';
import { selectTaskTotals } from '../../../store/selectors/summary';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import {
    selectHasCommentDraft,
    selectHasDurationQuestion,
} from '../../../store/selectors/taskDetail';
import { selectIsTaskLocked, SyncState } from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatCount, formatNumber } from '../../../utils/numberFormat';

const UPLOADING_BADGE = { icon: 'cloud-upload-outline', label: 'Uploading', tone: 'info' };
const UNCONFIRMED_BADGE = { icon: 'clock-outline', label: 'Not confirmed', tone: 'warning' };

function selectNeedsAttention(state, taskId) {
    return (
        selectHasDurationQuestion(state, taskId) ||
        selectAnswerDrafts(state).some((draft) => draft.values.taskId === taskId) ||
        selectTaskSyncState(state, taskId) === SyncState.ERROR
    );
}

function buildCountBadge(count, noun, icon) {
    return (
        count > 0 && { icon, label: formatNumber(count), 'aria-label': formatCount(count, noun) }
    );
}

const CompletedTaskRow = ({ task, isSelected, onOpen }) => {
    const styles = useStyles(createStyles);
    const workOrderLabel = useSelector(selectWorkOrderLabel, task.id);
    const assetName = useSelector((state) => state.assets.get(task.assetId)?.name);
    const totals = useSelector(selectTaskTotals, task.id);
    const isLocked = useSelector(selectIsTaskLocked, task.id);
    const isUploading = useSelector((state) => state.uploadRun?.isRunning);
    const needsAttention = useSelector(selectNeedsAttention, task.id);
    const hasCommentDraft = useSelector(selectHasCommentDraft, task.id);
    const hasTime = totals.laborMinutes > 0;
    const badges = [
        buildCountBadge(totals.partCount, 'part', 'nut'),
        buildCountBadge(totals.photoCount, 'photo', 'camera-outline'),
        totals.signatureCount > 0 && { icon: 'draw-pen', label: 'Signed', tone: 'success' },
        hasCommentDraft && { icon: 'comment-edit-outline', label: 'Includes your draft' },
        isLocked && (isUploading ? UPLOADING_BADGE : UNCONFIRMED_BADGE),
        needsAttention && { icon: 'alert-outline', label: 'Needs attention', tone: 'warning' },
    ].filter(Boolean);

    return (
        <ListRow
            title={getTaskTitle(task)}
            titleLineCount={2}
            subtitle={joinDetails([workOrderLabel, assetName])}
            value={hasTime ? formatMinutes(totals.laborMinutes) : 'No time'}
            valueTone={hasTime ? 'secondary' : 'warning'}
            isSelected={isSelected}
            onPress={() => onOpen(task.id)}
        >
            {badges.length > 0 ? (
                <View style={styles.badges}>
                    {badges.map((badge) => (
                        <Badge key={badge.icon} {...badge} />
                    ))}
                </View>
            ) : null}
        </ListRow>
    );
};

const createStyles = ({ spacing }) => ({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default CompletedTaskRow;
