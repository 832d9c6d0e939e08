import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SectionHeader } from '../../../components/common';
import { FormField } from '../../../components/form';
import { useServices } from '../../../context/ServicesContext';
import { useStyles, useTheme } from '../../../theme';
import { fitStrokes } from './signatureStrokes';

/** A tablet has a larger pad, so its lines need more width to stay visible in a thumbnail. */
const PEN_WIDTH = { phone: 4, tablet: 6 };
const MIN_TABLET_SIZE = 600;

/**
 * Dark ink on white in both themes. `ref` is the SignatureCanvas. `onDrawingChange(isDrawing)` tells
 * the screen when it must not scroll.
 */
const SignatureField = ({
    ref,
    height,
    strokes,
    error,
    onDrawingChange,
    onStrokesChange,
    style,
}) => {
    const { views } = useServices();
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    const windowSize = useWindowDimensions();
    const isTablet = Math.min(windowSize.width, windowSize.height) >= MIN_TABLET_SIZE;
    const [errorHeight, setErrorHeight] = useState(0);
    const [canvasKey, setCanvasKey] = useState(0);
    /** `strokes` scaled to the pad. They stay unscaled in the draft until the next stroke. */
    const [fittedStrokes, setFittedStrokes] = useState(null);
    const displayedStrokes = fittedStrokes ?? strokes;
    const startDrawing = () => onDrawingChange(true);
    const stopDrawing = () => onDrawingChange(false);

    // A cleared error keeps its space, so that a scrolled pad does not move between two strokes.
    function storeErrorHeight({ nativeEvent: { layout } }) {
        if (error) {
            setErrorHeight(Math.floor(layout.height - height));
        }
    }

    // A rotation would otherwise crop the signature. A new canvas draws the scaled strokes.
    function fitStrokesToPad({ nativeEvent: { layout } }) {
        const nextStrokes = fitStrokes(strokes, layout);
        if (layout.width > 0 && nextStrokes !== displayedStrokes) {
            setFittedStrokes(nextStrokes);
            setCanvasKey(canvasKey + 1);
        }
    }

    function changeStrokes(nextStrokes) {
        setFittedStrokes(null);
        onStrokesChange(nextStrokes);
    }

    return (
        <View style={style}>
            <SectionHeader
                title="Sign below"
                actionLabel="Clear"
                onAction={strokes.length > 0 ? () => changeStrokes([]) : undefined}
                style={styles.header}
            />
            <View onLayout={storeErrorHeight} style={!error && { marginBottom: errorHeight }}>
                <FormField error={error}>
                    {/* Touch events arrive before the canvas, a WebView, can report its stroke. */}
                    <View
                        aria-label="Signature pad"
                        onLayout={fitStrokesToPad}
                        onTouchStart={startDrawing}
                        onTouchEnd={stopDrawing}
                        onTouchCancel={stopDrawing}
                        style={[styles.pad, { height }, error && styles.invalidPad]}
                    >
                        <views.SignatureCanvas
                            key={canvasKey}
                            ref={ref}
                            penColor={colors.signatureInk}
                            penWidth={isTablet ? PEN_WIDTH.tablet : PEN_WIDTH.phone}
                            backgroundColor={colors.signaturePaper}
                            strokes={displayedStrokes}
                            onStrokesChange={changeStrokes}
                            onStrokeStart={startDrawing}
                            onStrokeEnd={stopDrawing}
                        />
                        <View style={styles.baseline}>
                            <Svg width="100%" height={2}>
                                <Line
                                    x2="100%"
                                    y1={1}
                                    y2={1}
                                    stroke={colors.signatureInk}
                                    strokeOpacity={0.35}
                                    strokeDasharray="4 4"
                                />
                            </Svg>
                        </View>
                    </View>
                </FormField>
            </View>
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    header: { paddingHorizontal: 0 },
    pad: {
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: radii.panel,
        borderColor: colors.controlBorder,
        backgroundColor: colors.signaturePaper,
    },
    // An outline, unlike a wider border, does not resize the canvas.
    invalidPad: {
        borderColor: colors.danger,
        outlineColor: colors.danger,
        outlineStyle: 'solid',
        outlineWidth: 1,
    },
    baseline: {
        position: 'absolute',
        left: spacing.xl,
        right: spacing.xl,
        bottom: '22%',
        pointerEvents: 'none',
    },
});

export default SignatureField;
