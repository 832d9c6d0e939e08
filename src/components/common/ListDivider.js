import { View } from 'react-native';

import { useStyles } from '../../theme';

const ListDivider = () => {
    const styles = useStyles(createStyles);
    return <View style={styles.divider} />;
};

const createStyles = ({ colors, spacing }) => ({
    divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
});

export default ListDivider;
