import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common';
import { formatQuantity } from '../../../utils/numberFormat';
import { describeBin, describeStock } from './partText';

/** A part's quantity on hand over its bin, for the end of a row. */
const StockLevel = ({ part }) => (
    <View style={styles.column}>
        {part.qtyOnHand > 0 ? (
            <AppText aria-label={describeStock(part)} isTabular style={styles.text}>
                {formatQuantity(part.qtyOnHand, part.unit)}
            </AppText>
        ) : (
            <AppText variant="label" tone="warning" style={styles.text}>
                {describeStock(part)}
            </AppText>
        )}
        {part.binLocation ? (
            <AppText variant="secondary" style={styles.text}>
                {describeBin(part)}
            </AppText>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    column: { maxWidth: '40%' },
    text: { textAlign: 'right' },
});

export default StockLevel;
