import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';

const PageHeading = ({ title, subtitle }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.heading}>
            <AppText variant="heading">{title}</AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

export default PageHeading;
