import { useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useSelector } from '../hooks/useSelector';
import SessionBanner from '../screens/technician/sync/SessionBanner';
import TimerBar from '../screens/technician/time/TimerBar';
import { useStyles, useTheme } from '../theme';
import TabBar from './TabBar';
import TopBar from './TopBar';

/**
 * The bars around the tab screens, which receive the safe-area insets that no bar covers. `children`
 * keep their position in the tree in both layouts, so rotating the device remounts no screen.
 */
const TabsLayout = ({ tabState, navigation, isTopBarHidden, children }) => {
    const { isDark } = useTheme();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isWideLayout = useIsWideLayout();
    const hasTimer = useSelector((state) => state.timer !== null);
    const leftInset = isWideLayout ? 0 : insets.left;
    const sidePadding = { paddingLeft: leftInset, paddingRight: insets.right };
    const bottomInset = isWideLayout ? insets.bottom : 0;
    const screenInsets = useMemo(
        () => ({
            top: 0,
            right: insets.right,
            bottom: hasTimer ? 0 : bottomInset,
            left: leftInset,
        }),
        [bottomInset, hasTimer, insets.right, leftInset]
    );
    return (
        <View style={[styles.layout, { paddingTop: insets.top }]}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {isTopBarHidden ? null : <TopBar routeName={tabState.routes[tabState.index].name} />}
            <View style={styles.body}>
                {isWideLayout ? (
                    <TabBar tabState={tabState} navigation={navigation} isRail />
                ) : null}
                <View style={styles.fill}>
                    <View style={[styles.sessionBanner, sidePadding]}>
                        <SessionBanner />
                    </View>
                    <SafeAreaInsetsContext.Provider value={screenInsets}>
                        {children}
                    </SafeAreaInsetsContext.Provider>
                    {hasTimer ? (
                        <View
                            style={[styles.timerBar, sidePadding, { paddingBottom: bottomInset }]}
                        >
                            <TimerBar />
                        </View>
                    ) : null}
                </View>
            </View>
            {isWideLayout ? null : <TabBar tabState={tabState} navigation={navigation} />}
        </View>
    );
};

const createStyles = ({ colors }) => ({
    layout: { flex: 1, backgroundColor: colors.surface },
    body: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
    fill: { flex: 1 },
    sessionBanner: { backgroundColor: colors.warningTint },
    timerBar: { backgroundColor: colors.inverseSurface },
});

export default TabsLayout;
