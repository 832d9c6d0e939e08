import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText, IconButton } from '../common';

/** Below this height, the torch moves beside the hint to leave the frame its space. */
const MIN_STACKED_HEIGHT = 320;
/** A frame that shrinks below this height no longer helps to aim, and is hidden. */
const MIN_FRAME_HEIGHT = 72;

/** The frame, hint and torch over the camera image. `frameShape` is 'square' or 'wide'. */
const ScannerOverlay = ({ hint, frameShape, isTorchOn, onToggleTorch }) => {
    const styles = useStyles(createStyles);
    const [isCompact, setIsCompact] = useState(false);
    const [isFrameHidden, setIsFrameHidden] = useState(false);
    return (
        <View
            style={styles.overlay}
            onLayout={(event) => setIsCompact(event.nativeEvent.layout.height < MIN_STACKED_HEIGHT)}
        >
            <View
                style={[styles.frame, styles[frameShape], isFrameHidden && styles.hidden]}
                testID="scanner-frame"
                onLayout={(event) =>
                    setIsFrameHidden(event.nativeEvent.layout.height < MIN_FRAME_HEIGHT)
                }
            />
            <View style={[styles.controls, isCompact && styles.compactControls]}>
                <View style={styles.hint}>
                    <AppText tone="onFill" isCentered>
                        {hint}
                    </AppText>
                </View>
                <IconButton
                    icon="flashlight"
                    label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
                    variant="filled"
                    onPress={onToggleTorch}
                    style={!isTorchOn && styles.inactiveTorch}
                />
            </View>
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    overlay: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        pointerEvents: 'box-none',
    },
    frame: {
        flexShrink: 1,
        maxWidth: '100%',
        borderWidth: 3,
        borderRadius: radii.sheet,
        borderColor: colors.textOnFill,
        pointerEvents: 'none',
    },
    hidden: { opacity: 0 },
    square: { width: 200, height: 200 },
    wide: { width: 280, height: 170 },
    controls: {
        alignItems: 'center',
        gap: spacing.md,
        maxWidth: '100%',
        pointerEvents: 'box-none',
    },
    compactControls: { flexDirection: 'row' },
    hint: {
        flexShrink: 1,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.sheet,
        backgroundColor: colors.cameraScrim,
        pointerEvents: 'none',
    },
    inactiveTorch: {
        borderWidth: 1,
        borderColor: colors.textOnInverseSecondary,
        backgroundColor: colors.cameraScrim,
    },
});

export default ScannerOverlay;
