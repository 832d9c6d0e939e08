import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RouteName } from '../config/routeNames';
import HomeScreen from '../screens/technician/lists/HomeScreen';
import QueueScreen from '../screens/technician/lists/QueueScreen';
import UpcomingScreen from '../screens/technician/lists/UpcomingScreen';
import ScanScreen from '../screens/technician/scan/ScanScreen';
import SummaryScreen from '../screens/technician/summary/SummaryScreen';
import TabsLayout from './TabsLayout';
import { usePressedNotification } from './usePressedNotification';

const Tabs = createBottomTabNavigator();

/** A tab's screen sets the option `hasOwnHeader` to replace the top bar. */
function renderLayout({ state, descriptors, navigation, children }) {
    const { hasOwnHeader } = descriptors[state.routes[state.index].key].options;
    return (
        <TabsLayout tabState={state} navigation={navigation} isTopBarHidden={hasOwnHeader}>
            {children}
        </TabsLayout>
    );
}

/** TabsLayout draws the tab bar. */
function omitTabBar() {
    return null;
}

const MainTabs = () => {
    usePressedNotification();
    return (
        <Tabs.Navigator
            layout={renderLayout}
            tabBar={omitTabBar}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen name={RouteName.HOME} component={HomeScreen} />
            <Tabs.Screen name={RouteName.UPCOMING} component={UpcomingScreen} />
            <Tabs.Screen name={RouteName.SCAN} component={ScanScreen} />
            <Tabs.Screen name={RouteName.QUEUE} component={QueueScreen} />
            <Tabs.Screen name={RouteName.SUMMARY} component={SummaryScreen} />
        </Tabs.Navigator>
    );
};

export default MainTabs;
