import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { MAX_FONT_SCALE, useTheme } from '../../theme';

/**
 * A decorative icon. The control or text beside it carries the accessible name. With
 * `allowFontScaling`, an icon at the top of a paragraph stays level with the first line.
 */
const AppIcon = ({
    name,
    size = 22,
    tone = 'secondary',
    color,
    allowFontScaling = false,
    style,
}) => {
    const { textColors } = useTheme();
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? textColors[tone]}
            allowFontScaling={allowFontScaling}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={style}
        />
    );
};

export default AppIcon;
