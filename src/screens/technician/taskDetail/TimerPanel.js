import { useWindowDimensions, View } from 'react-native';

import { AppText, Panel } from '../../../components/common';
import TimerText from '../../../components/task/TimerText';
import { isTimerRunning } from '../../../domain/timer';
import { useStyles } from '../../../theme';
import { formatMinutes, formatTimer } from '../../../utils/durationFormat';
import TimerButtons from '../time/TimerButtons';
import { useTaskTime } from '../time/useTaskTime';

/** The width of "00:00:00" at a font scale of 1. The buttons wrap before the digits do. */
const MIN_READOUT_WIDTH = 128;
const TOGGLE_PROPS = { variant: 'filled', size: 52, iconSize: 28 };
const STOP_PROPS = { variant: 'tonal', size: 52 };

function describeProgress(totalMinutes, estimatedMinutes) {
    if (!estimatedMinutes) {
        return totalMinutes === 0
            ? 'No time logged yet'
            : `${formatMinutes(totalMinutes)} in total`;
    }
    const estimate = `${formatMinutes(estimatedMinutes)} estimated`;
    return totalMinutes === 0 ? estimate : `${formatMinutes(totalMinutes)} of ${estimate}`;
}

const TimerPanel = ({ task }) => {
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const { timer, totalMinutes } = useTaskTime(task.id);
    const isPaused = timer !== null && !isTimerRunning(timer);
    const progressText = isPaused
        ? `Paused · ${formatMinutes(totalMinutes)} so far`
        : describeProgress(totalMinutes, task.estimatedMinutes);
    return (
        <Panel style={styles.panel}>
            <View style={[styles.readout, { flexBasis: MIN_READOUT_WIDTH * fontScale }]}>
                {timer ? (
                    <TimerText timer={timer} role="timer" variant="timer" />
                ) : (
                    <AppText variant="timer" tone="tertiary">
                        {formatTimer(0)}
                    </AppText>
                )}
                <AppText variant="secondary">{progressText}</AppText>
            </View>
            <View style={styles.buttons}>
                <TimerButtons
                    taskId={task.id}
                    timer={timer}
                    toggleProps={TOGGLE_PROPS}
                    stopProps={STOP_PROPS}
                />
            </View>
        </Panel>
    );
};

const createStyles = ({ spacing }) => ({
    panel: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs,
        rowGap: spacing.sm,
        paddingRight: spacing.md,
    },
    readout: { flexGrow: 1, flexShrink: 1 },
    buttons: { flexDirection: 'row', gap: spacing.sm },
});

export default TimerPanel;
