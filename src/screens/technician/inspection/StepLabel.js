import { View } from 'react-native';

import { AppText } from '../../../components/common';
import { joinDetails } from '../../../utils/labelFormat';

/** A step's label over its `details`, of which the empty ones are skipped. */
const StepLabel = ({ step, details, style }) => {
    const detailText = joinDetails(details);
    return (
        <View style={style}>
            <AppText variant="bodyStrong">{step.label}</AppText>
            {detailText ? <AppText variant="secondary">{detailText}</AppText> : null}
        </View>
    );
};

export default StepLabel;
