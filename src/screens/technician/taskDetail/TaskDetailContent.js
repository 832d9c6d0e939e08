import { EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionButton, ConfirmDialog, ScreenContainer } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectEntries } from '../../../store/selectors/entries';
import { selectCanAssignTask } from '../../../store/selectors/taskDetail';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import CommentsSection from '../comments/CommentsSection';
import ChecklistSection from '../inspection/ChecklistSection';
import MetersSection from '../inspection/MetersSection';
import DetailHeader from '../lists/DetailHeader';
import PhotosSection from '../media/PhotosSection';
import SignaturesSection from '../media/SignaturesSection';
import PartsSection from '../parts/PartsSection';
import TimeSection from '../time/TimeSection';
import QuickActions from './QuickActions';
import TaskBanners from './TaskBanners';
import TaskFacts from './TaskFacts';
import TaskFooter from './TaskFooter';
import TaskHeaderActions from './TaskHeaderActions';
import TaskHeading from './TaskHeading';
import TaskSheet from './TaskSheet';
import { TaskSheetName } from './taskSheetNames';
import TimerPanel from './TimerPanel';
import { useTaskCompletion } from './useTaskCompletion';

/** At a font scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 660;
const MAX_TWO_COLUMN_WIDTH = 1120;
const FIRST_COLUMN_ENTRY_TYPES = [EntryType.CHECKLIST_ANSWER, EntryType.METER_READING];

function selectHasSecondColumnEntries(state, taskId) {
    return selectEntries(state, taskId).some(
        ({ type }) => !FIRST_COLUMN_ENTRY_TYPES.includes(type)
    );
}

/** `width` is the width available to the view. */
const TaskDetailContent = ({ task, width, hasHeader, onClose }) => {
    const taskId = task.id;
    const styles = useStyles(createStyles);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const canAssign = useSelector(selectCanAssignTask, taskId);
    const hasSecondColumnEntries = useSelector(selectHasSecondColumnEntries, taskId);
    const [sheetName, setSheetName] = useState(null);
    const { completeTask, scrollRef, checklistProps, dialogProps } = useTaskCompletion(
        taskId,
        onClose
    );
    const isWide = width >= MIN_TWO_COLUMN_WIDTH * useWindowDimensions().fontScale;
    const hasChecklist = task.checklist.length > 0;
    const hasTwoColumns = isWide && (canWork || hasChecklist || hasSecondColumnEntries);

    const openTimeSheet = () => {
        dialogProps.onCancel();
        setSheetName(TaskSheetName.TIME);
    };

    const actions = <TaskHeaderActions task={task} onOpenSheet={setSheetName} />;
    const header = <DetailHeader title={workOrderLabel} onClose={onClose} actions={actions} />;
    const footer = (
        <View style={hasTwoColumns && styles.wideFooter}>
            <TaskFooter
                task={task}
                canWork={canWork}
                canAssign={canAssign}
                onOpenSheet={setSheetName}
                onComplete={completeTask}
                onClose={onClose}
            />
        </View>
    );
    // A checklist fills the first column, so these sections then start the second.
    const details = (
        <>
            <TaskFacts
                task={task}
                onChangeStatus={canWork ? () => setSheetName(TaskSheetName.STATUS) : undefined}
            />
            <MetersSection taskId={taskId} />
        </>
    );
    // Both layouts have the same element tree, so a section's open sheet survives rotation.
    const columnStyle = [styles.stack, hasTwoColumns && styles.column];
    return (
        <ScreenContainer
            header={hasHeader ? header : null}
            footer={canWork || canAssign ? footer : null}
            maxWidth={hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : undefined}
            scrollRef={scrollRef}
        >
            <View style={hasTwoColumns ? styles.columns : styles.stack}>
                <View style={columnStyle}>
                    <TaskHeading task={task} actions={hasHeader ? null : actions} />
                    <TaskBanners task={task} />
                    {canWork && task.status !== TaskStatus.COMPLETED ? (
                        <TimerPanel task={task} />
                    ) : null}
                    {canWork ? <QuickActions taskId={taskId} onOpenSheet={setSheetName} /> : null}
                    <ChecklistSection taskId={taskId} {...checklistProps} />
                    {hasChecklist ? null : details}
                </View>
                <View style={[columnStyle, hasTwoColumns && styles.secondColumn]}>
                    {hasChecklist ? details : null}
                    <TimeSection taskId={taskId} onAddTime={openTimeSheet} />
                    <PartsSection taskId={taskId} />
                    <PhotosSection taskId={taskId} />
                    <CommentsSection taskId={taskId} />
                    <SignaturesSection taskId={taskId} />
                </View>
            </View>
            <TaskSheet
                task={task}
                sheetName={sheetName}
                onChangeSheet={setSheetName}
                onComplete={completeTask}
                onReleased={onClose}
            />
            <ConfirmDialog
                title="Complete without time?"
                message="You have not logged any time on this task."
                confirmLabel="Complete anyway"
                alternativeButton={
                    <ActionButton
                        label="Add time first"
                        icon="clock-plus-outline"
                        variant="tonal"
                        onPress={openTimeSheet}
                    />
                }
                {...dialogProps}
            />
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    stack: { gap: spacing.sm },
    columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
    column: { flex: 1 },
    // Aligns the first section's title with the badges beside it.
    secondColumn: { marginTop: -6 },
    wideFooter: { alignSelf: 'flex-end', width: '50%', paddingLeft: spacing.sm },
});

export default TaskDetailContent;
