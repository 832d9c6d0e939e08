import { View } from 'react-native';

import { useStyles } from '../../theme';

const Panel = ({ isPadded = true, style, ...viewProps }) => {
    const styles = useStyles(createStyles);
    return <View style={[styles.panel, isPadded && styles.padded, style]} {...viewProps} />;
};

const createStyles = ({ colors, radii, spacing }) => ({
    panel: {
        overflow: 'hidden',
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default Panel;
