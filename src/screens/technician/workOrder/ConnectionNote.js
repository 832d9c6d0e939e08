import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { View } from 'react-native';

import { AppIcon, AppText } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useStyles } from '../../../theme';

/** Says why a control beside it is disabled offline. */
const ConnectionNote = ({ text, style }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.note, style]}>
            <AppIcon name="cloud-off-outline" size={16} />
            <AppText variant="secondary">
                {text ?? getUserMessage({ code: ErrorCode.CONNECTION_REQUIRED })}
            </AppText>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});

export default ConnectionNote;
