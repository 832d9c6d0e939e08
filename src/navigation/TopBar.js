import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo, AppText, IconButton } from '../components/common';
import { RouteName } from '../config/routeNames';
import SyncPill from '../screens/technician/sync/SyncPill';
import { useStyles } from '../theme';
import { TAB_BY_ROUTE_NAME } from './tabs';

/** The window width, in dp at font scale 1, from which the app's name fits beside the sync pill. */
const MIN_APP_NAME_WIDTH = 320;
/** The one-word title shares its line with the sync pill and cannot wrap. */
const MAX_TITLE_FONT_SCALE = 1.3;

const TopBar = ({ routeName }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const { left, right } = useSafeAreaInsets();
    const isHome = routeName === RouteName.HOME;
    const { width, fontScale } = useWindowDimensions();
    const hasAppName = isHome && width >= MIN_APP_NAME_WIDTH * fontScale;
    return (
        <View style={[styles.bar, { paddingLeft: left, paddingRight: right }]}>
            <View style={styles.row}>
                <View style={styles.titleGroup}>
                    {isHome ? <AppLogo size={28} /> : null}
                    <AppText
                        variant={hasAppName ? 'title' : 'metric'}
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                        style={styles.title}
                    >
                        {hasAppName ? 'ShiftWrench' : TAB_BY_ROUTE_NAME[routeName].label}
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
