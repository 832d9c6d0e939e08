import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common';
import { formatQuantity } from '../../../utils/numberFormat';
import { describeBin, describeStock } from './partText';

/** A part's quantity on hand over its bin, for the end of a row. */
const StockLevel = ({ part }) => (
    <View style={styles.column}>
        {part.qtyOnHand > 0 ? (
            <AppText aria-label={describeStock(part)} isTabular>
                {formatQuantity(part.qtyOnHand, part.unit)}
            </AppText>
        ) : (
            <AppText variant="label" tone="warning">
                {describeStock(part)}
            </AppText>
        )}
        {part.binLocation ? <AppText variant="secondary">{describeBin(part)}</AppText> : null}
    </View>
);

const styles = StyleSheet.create({
    column: { flexShrink: 1, alignItems: 'flex-end' },
});

export default StockLevel;
