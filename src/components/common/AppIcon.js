import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../../theme';

/** A decorative icon. The control or text beside it carries the accessible name. */
const AppIcon = ({ name, size = 22, tone = 'secondary', color, style }) => {
    const { textColors } = useTheme();
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? textColors[tone]}
            style={style}
        />
    );
};

export default AppIcon;
