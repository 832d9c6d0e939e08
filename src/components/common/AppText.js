import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { preventValueBreaks } from '../../utils/lineBreaks';

const DEFAULT_TONE_BY_VARIANT = {
    label: 'secondary',
    secondary: 'secondary',
    caption: 'secondary',
};

/** `variant` is a key of `theme.typography`, and `tone` is a key of `theme.textColors`. */
const AppText = ({
    variant = 'body',
    tone,
    isCentered,
    isTabular,
    style,
    children,
    ...textProps
}) => {
    const { typography, textColors } = useTheme();
    const color = textColors[tone ?? DEFAULT_TONE_BY_VARIANT[variant] ?? 'primary'];
    // Selectable text is copied, so it keeps its characters.
    const isDisplayOnly = typeof children === 'string' && !textProps.selectable;
    return (
        <Text
            role={variant === 'heading' ? 'heading' : undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                typography[variant],
                { color },
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...textProps}
        >
            {isDisplayOnly ? preventValueBreaks(children) : children}
        </Text>
    );
};

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
