import { View } from 'react-native';

import { AppText } from '../../../components/common';
import { useStyles } from '../../../theme';
import { formatQuantity } from '../../../utils/numberFormat';
import { describeBin, describeStock } from './partText';

/** A part's quantity on hand and its bin: a column for the end of a row, or else a line. */
const StockLevel = ({ part, isColumn }) => {
    const styles = useStyles(createStyles);
    const textStyle = isColumn && styles.columnText;
    return (
        <View style={isColumn ? styles.column : styles.line}>
            {part.qtyOnHand > 0 ? (
                <AppText aria-label={describeStock(part)} isTabular style={textStyle}>
                    {formatQuantity(part.qtyOnHand, part.unit)}
                </AppText>
            ) : (
                <AppText variant="label" tone="warning" style={[styles.warning, textStyle]}>
                    {describeStock(part)}
                </AppText>
            )}
            {part.binLocation ? (
                <AppText variant="secondary" style={textStyle}>
                    {describeBin(part)}
                </AppText>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing, typography }) => ({
    column: { maxWidth: '40%' },
    columnText: { textAlign: 'right' },
    warning: { lineHeight: typography.body.lineHeight },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});

export default StockLevel;
