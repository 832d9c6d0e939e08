import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';

/** A row of buttons, with the main action last. They stack when the row is too narrow. */
const FooterActions = ({ children }) => {
    const styles = useStyles(createStyles);
    const buttons = Children.toArray(children);
    return (
        <View style={styles.row}>
            {buttons.map((button, index) => (
                <View
                    key={button.key}
                    style={[styles.cell, index === buttons.length - 1 && styles.mainCell]}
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
