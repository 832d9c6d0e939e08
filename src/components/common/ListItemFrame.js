import { View } from 'react-native';

import { useStyles } from '../../theme';
import ListDivider from './ListDivider';

/** Frames one item of a virtualized list, so that consecutive items look like a ListSection. */
const ListItemFrame = ({ isFirst, isLast, children }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
            {isFirst ? null : <ListDivider />}
            {children}
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    frame: {
        overflow: 'hidden',
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    first: {
        borderTopWidth: 1,
        borderTopLeftRadius: radii.panel,
        borderTopRightRadius: radii.panel,
    },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.panel,
        borderBottomRightRadius: radii.panel,
    },
});

export default ListItemFrame;
