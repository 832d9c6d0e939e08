import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../theme';
import { AppIcon, AppText } from '../common';

/** Labels a control. `error` replaces `hint` under it, and `counter` is a node beside them. */
const FormField = ({ label, hint, error, counter, children, style }) => {
    const styles = useStyles(createStyles);
    useAnnouncement(error);
    return (
        <View style={[styles.field, style]}>
            {label ? (
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
            ) : null}
            {children}
            {error || hint || counter ? (
                <View style={styles.footer}>
                    {error ? (
                        <AppIcon
                            name="alert-circle-outline"
                            size={18}
                            tone="danger"
                            allowFontScaling
                        />
                    ) : null}
                    <AppText
                        variant="secondary"
                        tone={error ? 'danger' : 'secondary'}
                        role={error ? 'alert' : undefined}
                        style={styles.message}
                    >
                        {error || hint}
                    </AppText>
                    {counter}
                </View>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    field: { gap: 6 },
    label: { paddingTop: spacing.sm },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'flex-end',
        columnGap: 6,
    },
    // The counter wraps under a message that would get less than its flex basis.
    message: { flexGrow: 1, flexBasis: '50%' },
});

export default FormField;
