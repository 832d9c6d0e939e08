import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { getWorkOrderLabel, HOLD_REASON_LABELS } from '../../config/labels';
import { getListStatus } from '../../domain/listStatus';
import { isTaskOverdue } from '../../domain/taskListMembership';
import { isTimerRunning } from '../../domain/timer';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useStyles } from '../../theme';
import { formatDueDate } from '../../utils/dateFormat';
import { formatMinutes } from '../../utils/durationFormat';
import { formatCountOfTotal, joinDetails } from '../../utils/labelFormat';
import { AppIcon, AppText, Badge, StatusIndicator } from '../common';
import { LIST_STATUS_DISPLAY } from './listStatusDisplay';
import PriorityBadge from './PriorityBadge';
import SyncStateBadge from './SyncStateBadge';
import TimerText from './TimerText';

function describeAsset(asset, isCompact) {
    if (!asset) {
        return 'Asset not downloaded yet';
    }
    const details = [asset.name, asset.location];
    return isCompact ? compact(details).join('\n') : joinDetails(details);
}

const TimeBadge = ({ row: { task, loggedMinutes }, timer, isEstimateVisible }) => {
    if (timer) {
        const [tone, icon] = isTimerRunning(timer)
            ? ['accent', 'timer-outline']
            : ['neutral', 'pause'];
        const label = <TimerText timer={timer} variant="badge" tone={tone} />;
        return <Badge icon={icon} tone={tone} label={label} />;
    }
    if (loggedMinutes > 0) {
        const label = formatMinutes(loggedMinutes);
        return <Badge icon="timer-outline" label={label} aria-label={`${label} logged`} />;
    }
    return isEstimateVisible && task.estimatedMinutes ? (
        <Badge label={`${formatMinutes(task.estimatedMinutes)} estimated`} />
    ) : null;
};

const ChecklistBadge = ({ answeredCount, stepCount }) =>
    stepCount > 0 ? (
        <Badge
            icon="format-list-checks"
            tone={answeredCount === stepCount ? 'success' : 'neutral'}
            label={formatCountOfTotal(answeredCount, stepCount)}
            aria-label={`Checklist: ${formatCountOfTotal(answeredCount, stepCount)}`}
        />
    ) : null;

/** The reason for a hold, or the note of a handover. Both last until work resumes. */
const HoldNote = ({ task, releasedByName }) => {
    const styles = useStyles(createStyles);
    const note = compact([HOLD_REASON_LABELS[task.holdReason], task.holdNote]).join(': ');
    if (note === '') {
        return null;
    }
    const isHandover = task.status !== TaskStatus.ON_HOLD;
    return (
        <View style={styles.note}>
            <AppIcon
                name={isHandover ? 'swap-horizontal' : 'pause-circle-outline'}
                size={18}
                allowFontScaling
            />
            <AppText variant="secondary" numberOfLines={3} style={styles.noteText}>
                {isHandover && releasedByName ? `From ${releasedByName} · ${note}` : note}
            </AppText>
        </View>
    );
};

/** The text of a TaskCard. The insets, in dp, keep it clear of the controls at the right edge. */
const TaskCardContent = ({
    row,
    today,
    timer,
    syncState,
    checklistProgress,
    releasedByName,
    isEstimateVisible,
    headerInset,
    bodyInset,
}) => {
    const styles = useStyles(createStyles);
    const { task, workOrder, asset, title } = row;
    // Beside the controls, neither the sync badge nor the location fits on its usual line.
    const isCompact = useIsCompactWindow() && bodyInset > 0;
    const syncBadge = <SyncStateBadge syncState={syncState} />;
    return (
        <>
            <View style={[styles.line, { marginRight: headerInset }]}>
                <AppText variant="label" isTabular>
                    {getWorkOrderLabel(task, workOrder)}
                </AppText>
                <PriorityBadge priority={task.priority} />
                {isCompact ? null : syncBadge}
            </View>
            <View style={{ marginRight: bodyInset }}>
                <AppText variant="cardTitle" numberOfLines={3} testID="task-card-title">
                    {title}
                </AppText>
                <AppText variant="secondary">{describeAsset(asset, isCompact)}</AppText>
            </View>
            <View style={[styles.line, { marginRight: bodyInset }]}>
                <StatusIndicator {...LIST_STATUS_DISPLAY[getListStatus(task)]} />
                <AppText
                    variant="secondary"
                    tone={isTaskOverdue(task, today) ? 'danger' : 'secondary'}
                >
                    {formatDueDate(task.dueDate, today)}
                </AppText>
                <TimeBadge row={row} timer={timer} isEstimateVisible={isEstimateVisible} />
                <ChecklistBadge {...checklistProgress} />
                {isCompact ? syncBadge : null}
            </View>
            <HoldNote task={task} releasedByName={releasedByName} />
        </>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    note: {
        flexDirection: 'row',
        gap: 6,
        marginTop: spacing.xs,
        padding: spacing.sm,
        borderRadius: radii.badge,
        backgroundColor: colors.neutralTint,
    },
    noteText: { flex: 1 },
});

export default TaskCardContent;
