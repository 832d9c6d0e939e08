import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';

/** A row of buttons that stack when it is too narrow. With `hasMainAction` the last is the widest. */
const FooterActions = ({ children, hasMainAction = true, style }) => {
    const styles = useStyles(createStyles);
    const buttons = Children.toArray(children);
    const mainIndex = hasMainAction ? buttons.length - 1 : null;
    return (
        <View style={[styles.row, style]}>
            {buttons.map((button, index) => (
                <View
                    key={button.key}
                    style={[styles.cell, index === mainIndex && styles.mainCell]}
                >
                    {button}
                </View>
            ))}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
    mainCell: { flexGrow: 4 },
});

export default FooterActions;
