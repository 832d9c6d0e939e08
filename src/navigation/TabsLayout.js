import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useSelector } from '../hooks/useSelector';
import SessionBanner from '../screens/technician/sync/SessionBanner';
import TimerBar from '../screens/technician/time/TimerBar';
import { useStyles, useTheme } from '../theme';
import TabBar from './TabBar';
import TopBar from './TopBar';

/** Extends the timer bar's color into the safe-area insets that `style` pads. */
const TimerBarFrame = ({ style }) => {
    const { colors } = useTheme();
    const hasTimer = useSelector((state) => state.timer !== null);
    const backgroundColor = hasTimer ? colors.inverseSurface : colors.surface;
    return (
        <View style={[style, { backgroundColor }]}>
            <TimerBar />
        </View>
    );
};

/**
 * The bars around the tab screens. It takes every safe-area inset. `children` keep their position
 * in the tree in both layouts, so rotating the device remounts no screen.
 */
const TabsLayout = ({ tabState, navigation, children }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isWideLayout = useIsWideLayout();
    const sidePadding = { paddingLeft: isWideLayout ? 0 : insets.left, paddingRight: insets.right };
    return (
        <View style={styles.layout}>
            <TopBar routeName={tabState.routes[tabState.index].name} />
            <View style={styles.body}>
                {isWideLayout ? (
                    <TabBar tabState={tabState} navigation={navigation} isRail />
                ) : null}
                <View style={styles.fill}>
                    <View style={[styles.fill, sidePadding]}>
                        <SessionBanner />
                        {children}
                    </View>
                    <TimerBarFrame
                        style={[sidePadding, isWideLayout && { paddingBottom: insets.bottom }]}
                    />
                </View>
            </View>
            {isWideLayout ? null : <TabBar tabState={tabState} navigation={navigation} />}
        </View>
    );
};

const createStyles = ({ colors }) => ({
    layout: { flex: 1, backgroundColor: colors.canvas },
    body: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
});

export default TabsLayout;
