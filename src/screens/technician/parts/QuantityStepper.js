import { MAX_PART_QUANTITY } from '@shiftwrench/functions/shared/limits';
import { View } from 'react-native';

import { AppText, IconButton } from '../../../components/common';
import { AppTextInput, FormField } from '../../../components/form';
import FieldFrame from '../../../components/form/FieldFrame';
import { sumQuantities } from '../../../domain/quantity';
import { useStyles } from '../../../theme';
import { formatNumberInput } from '../../../utils/numberFormat';

/** `quantity` is the value of `text`, or null when that is not a valid quantity. */
const QuantityStepper = ({ text, quantity, unit, error, onChangeText }) => {
    const styles = useStyles(createStyles);
    const smallerQuantity = sumQuantities([quantity ?? 0, -1]);
    const largerQuantity = sumQuantities([quantity ?? 0, 1]);
    return (
        <FormField error={error} style={styles.container}>
            <View style={styles.row}>
                <IconButton
                    icon="minus"
                    label="One less"
                    variant="tonal"
                    size={56}
                    isDisabled={smallerQuantity <= 0}
                    onPress={() => onChangeText(formatNumberInput(smallerQuantity))}
                />
                <View style={styles.field}>
                    <FieldFrame isInvalid={Boolean(error)}>
                        <View style={styles.fieldContent}>
                            <AppTextInput
                                aria-label="Quantity"
                                accessibilityHint={error || unit}
                                value={text}
                                onChangeText={onChangeText}
                                inputMode="decimal"
                                selectTextOnFocus
                                disableFullscreenUI
                                style={styles.input}
                            />
                            {unit ? (
                                <AppText variant="secondary" isCentered style={styles.unit}>
                                    {unit}
                                </AppText>
                            ) : null}
                        </View>
                    </FieldFrame>
                </View>
                <IconButton
                    icon="plus"
                    label="One more"
                    variant="tonal"
                    size={56}
                    isDisabled={largerQuantity > MAX_PART_QUANTITY}
                    onPress={() => onChangeText(formatNumberInput(largerQuantity))}
                />
            </View>
        </FormField>
    );
};

const createStyles = ({ sizes, spacing, typography }) => ({
    // Keeps the error under the centered field in a wide sheet.
    container: { alignSelf: 'center', width: '100%', maxWidth: 312 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingVertical: spacing.sm,
    },
    field: { flex: 1 },
    fieldContent: { flex: 1, justifyContent: 'center', minHeight: 58 },
    input: {
        minHeight: sizes.touchTarget,
        padding: spacing.sm,
        fontSize: typography.heading.fontSize,
        fontWeight: typography.heading.fontWeight,
        textAlign: 'center',
    },
    unit: {
        marginTop: -10,
        paddingHorizontal: spacing.xs,
        paddingBottom: 6,
        pointerEvents: 'none',
    },
});

export default QuantityStepper;
