import { View } from 'react-native';

import { AppText } from '../../../components/common';

/** A step's label over its `details`, one a line. Empty ones are skipped. */
const StepLabel = ({ step, details, style }) => {
    const detailText = details.filter(Boolean).join('\n');
    return (
        <View style={style}>
            <AppText variant="bodyStrong">{step.label}</AppText>
            {detailText ? <AppText variant="secondary">{detailText}</AppText> : null}
        </View>
    );
};

export default StepLabel;
