// Task detail, as a screen or as the detail pane of a list.
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContainer } from '../../../components/common';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useSelector } from '../../../hooks/useSelector';
import { selectTask } from '../../../store/selectors/tasks';
import DetailHeader from '../lists/DetailHeader';
import MissingTaskView from './MissingTaskView';
import TaskDetailContent from './TaskDetailContent';
import { useTaskDownload } from './useTaskDownload';

/**
 * With `isEmbedded` the view is inside a tab, and has no header while its list is beside it.
 * `onClose` is called by Back, and when the user completes or returns the task.
 */
const TaskDetailView = ({ taskId, isEmbedded = false, onClose }) => {
    const task = useSelector(selectTask, taskId);
    const { downloadStatus, downloadTask } = useTaskDownload(taskId);
    const [width, setWidth] = useState(0);
    const isWideLayout = useIsWideLayout();
    const hasHeader = !(isEmbedded && isWideLayout);

    // onLayout reports after the first paint, which would show one column for a frame.
    const viewRef = useRef(null);
    useLayoutEffect(() => {
        viewRef.current.measure((x, y, measuredWidth) => setWidth(measuredWidth));
    }, []);

    return (
        <View
            ref={viewRef}
            testID="task-detail"
            style={styles.fill}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {task === undefined ? (
                <ScreenContainer
                    header={hasHeader ? <DetailHeader title="Task" onClose={onClose} /> : null}
                >
                    <MissingTaskView
                        downloadStatus={downloadStatus}
                        onRetry={downloadTask}
                        onClose={onClose}
                    />
                </ScreenContainer>
            ) : (
                <TaskDetailContent
                    key={taskId}
                    task={task}
                    width={width}
                    hasHeader={hasHeader}
                    onClose={onClose}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default TaskDetailView;
