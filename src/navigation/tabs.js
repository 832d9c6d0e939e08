import { RouteName } from '../config/routeNames';

export const TAB_BY_ROUTE_NAME = Object.freeze({
    [RouteName.HOME]: { label: 'Today', icon: 'calendar-check-outline' },
    [RouteName.UPCOMING]: { label: 'Upcoming', icon: 'calendar-month-outline' },
    [RouteName.SCAN]: { label: 'Scan', icon: 'barcode-scan' },
    [RouteName.QUEUE]: { label: 'Queue', icon: 'tray-full' },
    [RouteName.SUMMARY]: { label: 'Summary', icon: 'clipboard-check-outline' },
});
