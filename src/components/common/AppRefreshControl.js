import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/** A themed RefreshControl. On Android, ScrollView adds `style` and `children` to `controlProps`. */
const AppRefreshControl = (controlProps) => {
    const { colors } = useTheme();
    return (
        <RefreshControl
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            {...controlProps}
        />
    );
};

export default AppRefreshControl;
