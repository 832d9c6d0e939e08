import { isNil } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import ListItemFrame from './ListItemFrame';
import Touchable from './Touchable';

/** From this font scale, a single word can be wider than half of a row. */
const LARGE_FONT_SCALE = 1.2;

/**
 * `trailing` is part of the row's touch target. `action` is a control beside that target, so that
 * screen readers reach both. In a virtualized list, pass `isFirst` and `isLast`.
 */
const ListRow = ({
    title,
    titleVariant = 'bodyStrong',
    titleLineCount,
    subtitle,
    tone,
    icon,
    iconTone = tone,
    leading,
    value,
    valueTone = 'secondary',
    trailing,
    action,
    children,
    onPress,
    hasChevron = Boolean(onPress),
    isDisabled,
    isSelected,
    isFirst,
    isLast,
    style,
    ...containerProps
}) => {
    const styles = useStyles(createStyles);
    const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
    const Container = onPress ? Touchable : View;
    const pressProps = onPress ? { onPress, isDisabled, feedback: 'highlight' } : null;

    const row = (
        <View style={[styles.row, isSelected && styles.selected]}>
            <Container
                aria-selected={isSelected}
                style={[styles.content, style]}
                {...pressProps}
                {...containerProps}
            >
                {leading}
                {icon ? <AppIcon name={icon} tone={isDisabled ? 'tertiary' : iconTone} /> : null}
                <View style={styles.body}>
                    <View style={[styles.textColumn, isTextLarge && styles.wideTextColumn]}>
                        <AppText
                            variant={titleVariant}
                            tone={isDisabled ? 'tertiary' : tone}
                            numberOfLines={titleLineCount}
                        >
                            {title}
                        </AppText>
                        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                        {children ? <View style={styles.details}>{children}</View> : null}
                    </View>
                    {trailing}
                    {isNil(value) ? null : (
                        <AppText tone={valueTone} isTabular style={styles.value}>
                            {value}
                        </AppText>
                    )}
                </View>
                {hasChevron ? (
                    <AppIcon
                        name="chevron-right"
                        size={20}
                        tone="tertiary"
                        style={styles.chevron}
                    />
                ) : null}
            </Container>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );

    if (isFirst === undefined && isLast === undefined) {
        return row;
    }
    return (
        <ListItemFrame isFirst={isFirst} isLast={isLast}>
            {row}
        </ListItemFrame>
    );
};

const createStyles = ({ colors, spacing }) => ({
    row: { flexDirection: 'row' },
    selected: { backgroundColor: colors.accentTint },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 52,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    // The value wraps under the text when it would leave the text less than its flex basis.
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.md,
        rowGap: spacing.xs,
    },
    textColumn: { flexGrow: 1, flexShrink: 1, flexBasis: '52%' },
    wideTextColumn: { flexBasis: '65%' },
    details: { paddingVertical: spacing.xs },
    value: { flexShrink: 1 },
    chevron: { marginHorizontal: -spacing.xs },
    action: { justifyContent: 'center', maxWidth: '45%', paddingRight: spacing.lg },
});

export default ListRow;
