import { useNavigation } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo, AppText, IconButton } from '../components/common';
import { RouteName } from '../config/routeNames';
import SyncPill from '../screens/technician/sync/SyncPill';
import { useStyles, useTheme } from '../theme';
import { TAB_BY_ROUTE_NAME } from './tabs';

const TopBar = ({ routeName }) => {
    const navigation = useNavigation();
    const { isDark } = useTheme();
    const styles = useStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    const isHome = routeName === RouteName.HOME;
    return (
        <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <View style={styles.row}>
                <View style={styles.titleGroup}>
                    {isHome ? <AppLogo size={28} /> : null}
                    <AppText
                        variant={isHome ? 'title' : 'metric'}
                        role="heading"
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {isHome ? 'ShiftWrench' : TAB_BY_ROUTE_NAME[routeName].label}
                    </AppText>
                </View>
                <SyncPill />
                <IconButton
                    icon="cog-outline"
                    label="Settings"
                    onPress={() => navigation.navigate(RouteName.SETTINGS)}
                />
            </View>
        </View>
    );
};

const createStyles = ({ colors, sizes, spacing }) => ({
    bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.headerHeight,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    titleGroup: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flexShrink: 1 },
});

export default TopBar;
