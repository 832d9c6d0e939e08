import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useStyles } from '../../theme';
import AppText from './AppText';

/** The part of a sheet that the user drags. `action` is a node beside the title. */
const SheetHeader = ({ title, subtitle, action, dragGesture, hasDivider }) => {
    const styles = useStyles(createStyles);
    return (
        <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={[styles.header, hasDivider && styles.divider]}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                    <View style={styles.titleColumn}>
                        <AppText variant="title" role="heading" numberOfLines={3}>
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText variant="secondary" numberOfLines={4}>
                                {subtitle}
                            </AppText>
                        ) : null}
                    </View>
                    {action}
                </View>
            </View>
        </GestureDetector>
    );
};

const createStyles = ({ colors, radii, sizes, spacing }) => ({
    header: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        borderBottomWidth: 1,
        borderColor: 'transparent',
    },
    divider: { borderColor: colors.border },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.controlBorder,
    },
    titleRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
    },
    titleColumn: { flex: 1, paddingVertical: spacing.xs },
});

export default SheetHeader;
