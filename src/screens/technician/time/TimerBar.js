// The user's timer, above the tab bar. A press opens its task.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, Touchable } from '../../../components/common';
import TimerText from '../../../components/task/TimerText';
import { RouteName } from '../../../config/routeNames';
import { isTimerRunning } from '../../../domain/timer';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { useStyles } from '../../../theme';
import TimerButtons from './TimerButtons';

const BUTTON_PROPS = { tone: 'onInverse' };

const TimerBar = () => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const timer = useSelector((state) => state.timer);
    const taskCaption = useSelector(selectTaskCaption, timer?.taskId);
    if (timer === null) {
        return null;
    }
    const { taskId } = timer;
    const isRunning = isTimerRunning(timer);
    return (
        <View style={styles.bar}>
            <Touchable
                label={`Timer ${isRunning ? 'running' : 'paused'} on ${taskCaption}`}
                accessibilityHint="Opens the task"
                onPress={() => navigation.navigate(RouteName.TASK_DETAIL, { taskId })}
                style={styles.task}
            >
                <View style={styles.timeRow}>
                    <TimerText timer={timer} variant="button" tone="onInverse" />
                    {isRunning ? null : (
                        <AppText variant="badge" tone="onInverseAccent">
                            Paused
                        </AppText>
                    )}
                </View>
                <AppText variant="caption" tone="onInverseSecondary" numberOfLines={1}>
                    {taskCaption}
                </AppText>
            </Touchable>
            <TimerButtons
                taskId={taskId}
                timer={timer}
                toggleProps={BUTTON_PROPS}
                stopProps={BUTTON_PROPS}
            />
        </View>
    );
};

const createStyles = ({ colors, spacing }) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.sm,
        backgroundColor: colors.inverseSurface,
    },
    task: {
        flex: 1,
        justifyContent: 'center',
        paddingLeft: spacing.lg,
        paddingVertical: spacing.sm,
    },
    timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default TimerBar;
