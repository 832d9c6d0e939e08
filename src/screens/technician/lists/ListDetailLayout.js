import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { EmptyView } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useStyles } from '../../../theme';
import TaskDetailView from '../taskDetail/TaskDetailView';

/**
 * Calls `renderList({ selectedTaskId, openTask })`. In a wide window `openTask(taskId)` shows the
 * task beside the list; in a narrow one it navigates. If the window turns narrow with a task
 * selected, the same detail pane covers the list, so that its open forms stay mounted. The detail
 * then has a Back button.
 */
const ListDetailLayout = ({ renderList }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const isWide = useIsWideLayout();
    const [selectedTaskId, setSelectedTaskId] = useState(null);
    const isListCovered = !isWide && selectedTaskId !== null;

    const openTask = useCallback(
        (taskId) => {
            Keyboard.dismiss();
            // A toast's action can call this after the user has changed tabs.
            if (isWide && navigation.isFocused()) {
                setSelectedTaskId(taskId);
            } else {
                navigation.navigate(RouteName.TASK_DETAIL, { taskId });
            }
        },
        [isWide, navigation]
    );
    const closeTask = useCallback(() => setSelectedTaskId(null), []);
    useBackHandler(closeTask, useIsFocused() && isListCovered);

    return (
        <View style={styles.panes}>
            <View aria-hidden={isListCovered} style={isWide ? styles.listPane : styles.fill}>
                {renderList({ selectedTaskId, openTask })}
            </View>
            {selectedTaskId === null ? null : (
                <View style={isListCovered ? styles.coveringPane : styles.fill}>
                    <TaskDetailView
                        key={selectedTaskId}
                        taskId={selectedTaskId}
                        isEmbedded
                        onClose={closeTask}
                    />
                </View>
            )}
            {selectedTaskId === null && isWide ? (
                <EmptyView
                    icon="clipboard-text-outline"
                    title="No task open"
                    message="Choose a task from the list to work on it here."
                    style={styles.fill}
                />
            ) : null}
        </View>
    );
};

const createStyles = ({ colors }) => ({
    fill: { flex: 1 },
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
    listPane: {
        width: '36%',
        minWidth: 320,
        maxWidth: 440,
        borderRightWidth: 1,
        borderColor: colors.border,
    },
    coveringPane: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});

export default ListDetailLayout;
