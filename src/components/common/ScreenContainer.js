import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { SIZES } from '../../theme/tokens';
import AppRefreshControl from './AppRefreshControl';
import FormScrollView from './FormScrollView';
import KeyboardAvoidingContainer from './KeyboardAvoidingContainer';

const ALL_EDGES = ['top', 'right', 'bottom', 'left'];

/** The `edges` of a screen whose list scrolls through the bottom inset and pads its own end. */
export const LIST_EDGES = ['top', 'right', 'left'];

/**
 * The frame of a screen: header, content and fixed footer, clear of the system bars and keyboard.
 * `edges` lists the sides whose safe-area inset it applies; the content handles the others.
 * `maxWidth` is null for full-width content. `overlay` is drawn over the content and does not scroll.
 */
const ScreenContainer = ({
    header,
    footer,
    overlay,
    children,
    edges = ALL_EDGES,
    background = 'canvas',
    maxWidth = SIZES.maxContentWidth,
    isScrollable = true,
    isScrollEnabled = true,
    isFooterPlain = false,
    isRefreshing = false,
    onRefresh,
    scrollRef,
    contentStyle,
}) => {
    const { colors, isDark } = useTheme();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const getInset = (edge) => (edges.includes(edge) ? insets[edge] : 0);

    const sidePadding = { paddingLeft: getInset('left'), paddingRight: getInset('right') };
    const bottomPadding = { paddingBottom: getInset('bottom') };
    const bodyPadding = [sidePadding, !footer && bottomPadding];
    const columnStyle = [styles.column, { maxWidth }];

    const content = (
        <View
            style={[
                columnStyle,
                isScrollable ? styles.grow : styles.fill,
                isScrollable && styles.padded,
                contentStyle,
            ]}
        >
            {children}
        </View>
    );
    const refreshControl = onRefresh ? (
        <AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
    ) : undefined;

    return (
        <View style={[styles.fill, { backgroundColor: colors[background] }]}>
            {getInset('top') > 0 ? (
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            ) : null}
            <View
                style={[sidePadding, { paddingTop: getInset('top') }, header && styles.headerBar]}
            >
                {header}
            </View>
            <KeyboardAvoidingContainer bottomInset={getInset('bottom')}>
                <View style={styles.fill}>
                    {isScrollable ? (
                        <FormScrollView
                            ref={scrollRef}
                            scrollEnabled={isScrollEnabled}
                            refreshControl={refreshControl}
                            contentContainerStyle={[styles.grow, bodyPadding]}
                        >
                            {content}
                        </FormScrollView>
                    ) : (
                        <View style={[styles.fill, bodyPadding]}>{content}</View>
                    )}
                    {overlay ? (
                        <View style={[styles.overlayLayer, bodyPadding]}>
                            <View style={styles.overlayContent}>{overlay}</View>
                        </View>
                    ) : null}
                </View>
                {footer ? (
                    <View style={[sidePadding, bottomPadding, !isFooterPlain && styles.footerBar]}>
                        <View style={[columnStyle, styles.footerContent]}>{footer}</View>
                    </View>
                ) : null}
            </KeyboardAvoidingContainer>
        </View>
    );
};

const createStyles = ({ colors, spacing }) => ({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    column: { alignSelf: 'center', width: '100%' },
    padded: { gap: spacing.sm, padding: spacing.lg },
    headerBar: {
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    overlayLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    overlayContent: { flex: 1, pointerEvents: 'box-none' },
});

export default ScreenContainer;
