import { useNavigation } from '@react-navigation/native';

import { ActionButton, EmptyView } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectOwnTaskCounts, selectQueuedCount } from '../../../store/selectors/taskLists';
import { formatCount } from '../../../utils/numberFormat';

const HomeEmptyView = () => {
    const navigation = useNavigation();
    const { completedCount, upcomingCount } = useShallowSelector(selectOwnTaskCounts);
    const queuedCount = useSelector(selectQueuedCount);

    const sentences = [
        [completedCount, 'ready to upload'],
        [upcomingCount, 'coming up'],
        [queuedCount, 'waiting in the queue'],
    ]
        .filter(([count]) => count > 0)
        .map(([count, text]) => `${formatCount(count, 'task is', 'tasks are')} ${text}.`);

    return (
        <EmptyView
            icon="check-all"
            title="Nothing left for today"
            message={sentences.join('\n') || 'Tasks assigned to you for today appear here.'}
        >
            <ActionButton
                label="Open queue"
                variant={completedCount > 0 ? 'secondary' : 'primary'}
                onPress={() => navigation.navigate(RouteName.QUEUE)}
            />
            {completedCount > 0 ? (
                <ActionButton
                    label="Review and upload"
                    onPress={() => navigation.navigate(RouteName.SUMMARY)}
                />
            ) : null}
        </EmptyView>
    );
};

export default HomeEmptyView;
