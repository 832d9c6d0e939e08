import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyView } from '../../../components/common';
import { useStyles, useTheme } from '../../../theme';

const HEADER_BORDER_WIDTH = 1;

/** The detail pane without a selection. Outside a tab, a blank header continues that of the list. */
const DetailPlaceholder = ({ emptyViewProps, isEmbedded }) => {
    const { sizes } = useTheme();
    const styles = useStyles(createStyles);
    const height = useSafeAreaInsets().top + sizes.headerHeight + HEADER_BORDER_WIDTH;
    return (
        <>
            {isEmbedded ? null : <View style={[styles.header, { height }]} />}
            {emptyViewProps ? <EmptyView variant="unavailable" {...emptyViewProps} /> : null}
        </>
    );
};

const createStyles = ({ colors }) => ({
    header: {
        borderBottomWidth: HEADER_BORDER_WIDTH,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
});

export default DetailPlaceholder;
