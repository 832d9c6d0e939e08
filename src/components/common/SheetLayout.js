import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { DURATIONS_MS, useStyles, useTheme } from '../../theme';
import FormScrollView from './FormScrollView';
import KeyboardAvoidingContainer from './KeyboardAvoidingContainer';
import SheetHeader from './SheetHeader';
import TextLink from './TextLink';

const BACKDROP_EXIT = FadeOut.duration(DURATIONS_MS.exit);
const SHEET_EXIT = SlideOutDown.duration(DURATIONS_MS.exit);

/** The content of BottomSheet. Without `isScrollable` it is full height, for a virtualized list. */
const SheetLayout = ({
    title,
    subtitle,
    headerAction,
    footer,
    isScrollable = true,
    onClose,
    children,
}) => {
    const { sizes } = useTheme();
    const styles = useStyles(createStyles);
    const { top, right, bottom, left } = useSafeAreaInsets();
    const { dragGesture, backdropStyle, sheetStyle } = useSheetMotion(onClose);
    const [isScrolled, setIsScrolled] = useState(false);
    const [isFullHeight, setIsFullHeight] = useState(!isScrollable);
    useBackHandler(onClose);
    useAnnouncement(title);

    // A press that is meant to dismiss the keyboard must not discard the typed text.
    const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
    // A full-height sheet leaves less than a touch target of the backdrop, so it needs "Cancel".
    const handleSheetLayout = ({ nativeEvent }) =>
        setIsFullHeight(nativeEvent.layout.y < sizes.touchTarget);
    const cancelLink = isFullHeight ? (
        <TextLink label="Cancel" variant="button" isTrailing onPress={onClose} />
    ) : null;

    return (
        <>
            <Animated.View exiting={BACKDROP_EXIT} style={styles.backdrop}>
                <Animated.View style={[styles.scrim, backdropStyle]} />
                <Pressable
                    role="button"
                    aria-label="Close sheet"
                    onPress={handleBackdropPress}
                    style={styles.backdrop}
                />
            </Animated.View>
            <KeyboardAvoidingContainer bottomInset={bottom}>
                <Animated.View
                    exiting={SHEET_EXIT}
                    pointerEvents="box-none"
                    style={[
                        styles.viewport,
                        { marginTop: top, marginLeft: left, marginRight: right },
                    ]}
                >
                    <Animated.View
                        role="dialog"
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        onLayout={handleSheetLayout}
                        style={[
                            styles.sheet,
                            !isScrollable && styles.fill,
                            { paddingBottom: bottom },
                            sheetStyle,
                        ]}
                    >
                        <SheetHeader
                            title={title}
                            subtitle={subtitle}
                            action={headerAction ?? cancelLink}
                            dragGesture={dragGesture}
                            hasDivider={isScrolled}
                        />
                        {isScrollable ? (
                            <FormScrollView
                                alwaysBounceVertical={false}
                                onChangeOffset={(offsetY) => setIsScrolled(offsetY > 0)}
                                contentContainerStyle={styles.body}
                            >
                                {children}
                            </FormScrollView>
                        ) : (
                            <View style={styles.fill}>{children}</View>
                        )}
                        {footer ? <View style={styles.footer}>{footer}</View> : null}
                    </Animated.View>
                </Animated.View>
            </KeyboardAvoidingContainer>
        </>
    );
};

const createStyles = ({ colors, radii, sizes, spacing }) => ({
    fill: { flex: 1 },
    backdrop: { position: 'absolute', inset: 0 },
    scrim: { flex: 1, backgroundColor: colors.backdrop },
    viewport: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        overflow: 'hidden',
        paddingTop: spacing.sm,
    },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    body: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.lg,
    },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderColor: colors.border,
    },
});

export default SheetLayout;
