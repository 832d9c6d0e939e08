import { useNavigation } from '@react-navigation/native';

import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { selectAttentionCount, selectConflictTaskIds } from '../../../store/selectors/sync';

/** Returns a function that opens "Needs your attention", or its only item if that is a conflict. */
export function useAttentionNavigation() {
    const navigation = useNavigation();
    const { store } = useServices();
    return function openAttentionItems() {
        const state = store.getState();
        const [taskId] = selectConflictTaskIds(state);
        if (taskId !== undefined && selectAttentionCount(state) === 1) {
            navigation.navigate(RouteName.CONFLICT_REVIEW, { taskId });
        } else {
            navigation.navigate(RouteName.SYNC_STATUS);
        }
    };
}
