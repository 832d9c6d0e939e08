import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RouteName } from '../config/routeNames';
import { useServices } from '../context/ServicesContext';
import { useSelector } from '../hooks/useSelector';
import { selectIsContentHidden } from '../store/selectors/lock';

function selectNotificationToOpen(state) {
    return selectIsContentHidden(state) ? null : state.pressedNotification;
}

function openNotification(navigation, { taskId }) {
    const topRoute = navigation.getState().routes.at(-1);
    if (taskId === undefined) {
        navigation.popTo(RouteName.MAIN_TABS, { screen: RouteName.HOME });
    } else if (topRoute.name !== RouteName.TASK_DETAIL || topRoute.params.taskId !== taskId) {
        // Pushing keeps an open form under the task.
        navigation.push(RouteName.TASK_DETAIL, { taskId });
    }
}

/** Opens the task of a pressed notification, or Home for a summary, once the app is unlocked. */
export function usePressedNotification() {
    const navigation = useNavigation();
    const { alertService } = useServices();
    const notification = useSelector(selectNotificationToOpen);

    useEffect(() => {
        if (notification !== null) {
            alertService.clearPressedNotification();
            openNotification(navigation, notification);
        }
    }, [alertService, navigation, notification]);
}
