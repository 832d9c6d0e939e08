import { View } from 'react-native';

import { isTimerRunning } from '../../domain/timer';
import { useStyles, useTheme } from '../../theme';
import { ActionButton, FooterActions, IconButton, Panel, Touchable } from '../common';
import TaskCardContent from './TaskCardContent';

const TimerButton = ({ title, timer, onPress }) => {
    const isRunning = timer !== null && isTimerRunning(timer);
    const startVerb = timer === null ? 'Start' : 'Resume';
    return (
        <IconButton
            icon={isRunning ? 'pause' : 'play'}
            iconSize={28}
            variant={isRunning ? 'filled' : 'tonal'}
            label={`${isRunning ? 'Pause' : startVerb} timer for ${title}`}
            onPress={onPress}
        />
    );
};

/**
 * One TaskRow. A queued task has "Assign to me", and "Assign" when there is an `onAssign`. Any other
 * has the pin, the timer and the optional `dragHandle` node. `timer` is null unless it is this task's.
 */
const TaskCard = ({
    row,
    timer,
    isSelected,
    dragHandle,
    onOpen,
    onTogglePin,
    onToggleTimer,
    onClaim,
    onAssign,
    ...contentProps
}) => {
    const { sizes, spacing } = useTheme();
    const styles = useStyles(createStyles);
    const { task, title } = row;
    const isQueued = task.assigneeId === null;
    const bodyInset = isQueued ? 0 : sizes.touchTarget + spacing.xs;
    const headerInset = dragHandle ? 2 * sizes.touchTarget - spacing.xl : bodyInset;

    return (
        <Panel isPadded={false} testID="task-card" style={isSelected && styles.selected}>
            <Touchable
                feedback="highlight"
                aria-selected={isSelected}
                onPress={onOpen}
                style={styles.content}
            >
                <TaskCardContent
                    row={row}
                    timer={timer}
                    headerInset={headerInset}
                    bodyInset={bodyInset}
                    {...contentProps}
                />
            </Touchable>
            {isQueued ? (
                <View style={styles.queueActions}>
                    <FooterActions>
                        {onAssign ? (
                            <ActionButton
                                label="Assign"
                                aria-label={`Assign: ${title}`}
                                variant="secondary"
                                onPress={onAssign}
                            />
                        ) : null}
                        <ActionButton
                            label="Assign to me"
                            aria-label={`Assign to me: ${title}`}
                            icon="account-arrow-left-outline"
                            variant="tonal"
                            onPress={onClaim}
                        />
                    </FooterActions>
                </View>
            ) : (
                <>
                    <View style={[styles.pinControls, !dragHandle && styles.aboveTimer]}>
                        <IconButton
                            icon={task.pinned ? 'pin' : 'pin-outline'}
                            iconSize={20}
                            tone={task.pinned ? 'accent' : 'tertiary'}
                            label={`${task.pinned ? 'Unpin' : 'Pin'} ${title}`}
                            onPress={onTogglePin}
                        />
                        {dragHandle}
                    </View>
                    <View style={styles.timerControl}>
                        <TimerButton title={title} timer={timer} onPress={onToggleTimer} />
                    </View>
                </>
            )}
        </Panel>
    );
};

const createStyles = ({ colors, sizes, spacing }) => ({
    selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    pinControls: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
    aboveTimer: { right: spacing.md },
    timerControl: { position: 'absolute', top: sizes.touchTarget, right: spacing.md },
    queueActions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default TaskCard;
