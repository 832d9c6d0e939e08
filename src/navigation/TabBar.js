import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteName } from '../config/routeNames';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useSelector } from '../hooks/useSelector';
import { selectCompletedTasks } from '../store/selectors/tasks';
import { useStyles } from '../theme';
import TabButton from './TabButton';
import { TAB_BY_ROUTE_NAME } from './tabs';

/** The tabs along the bottom edge or, with `isRail`, along the left edge. */
const TabBar = ({ tabState, navigation, isRail = false }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const completedCount = useSelector((state) => selectCompletedTasks(state).length);
    // In a narrow window a long label widens its tab instead of being truncated.
    const hasEqualTabs = !useIsNarrowWindow();
    const barButtonStyle = [styles.barButton, hasEqualTabs && styles.equalWidth];

    const openTab = (route) => {
        // A list scrolls to its top when its own tab receives this event.
        navigation.emit({ type: 'tabPress', target: route.key });
        navigation.navigate(route.name);
    };

    const safeAreaPadding = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: isRail ? 0 : insets.right,
    };
    return (
        <View role="tablist" style={[isRail ? styles.rail : styles.bar, safeAreaPadding]}>
            {tabState.routes.map((route, index) => (
                <TabButton
                    key={route.key}
                    {...TAB_BY_ROUTE_NAME[route.name]}
                    badgeCount={route.name === RouteName.SUMMARY ? completedCount : 0}
                    isSelected={index === tabState.index}
                    onPress={() => openTab(route)}
                    style={isRail ? styles.railButton : barButtonStyle}
                />
            ))}
        </View>
    );
};

const createStyles = ({ colors, spacing }) => {
    const surface = { borderColor: colors.border, backgroundColor: colors.surface };
    return {
        bar: { ...surface, flexDirection: 'row', borderTopWidth: 1 },
        barButton: { flexGrow: 1, minWidth: '17%', minHeight: 54, paddingTop: spacing.xs },
        equalWidth: { flexBasis: 0 },
        rail: { ...surface, paddingTop: spacing.sm, borderRightWidth: 1 },
        railButton: { flexBasis: 72, flexShrink: 1, minWidth: 88, paddingHorizontal: spacing.xs },
    };
};

export default TabBar;
