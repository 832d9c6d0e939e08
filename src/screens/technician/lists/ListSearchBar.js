import { View } from 'react-native';

import { TextLink } from '../../../components/common';
import { SearchBar } from '../../../components/form';
import { useStyles } from '../../../theme';
import { MAX_QUERY_LENGTH } from '../../../utils/textSearch';

/** With `onClose`, the user opened the bar: it takes the focus and has a "Done" link. */
const ListSearchBar = ({ list, onClose }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.row}>
            <SearchBar
                placeholder="Task, work order or asset"
                value={list.query}
                onChangeText={list.setQuery}
                maxLength={MAX_QUERY_LENGTH}
                autoFocus={Boolean(onClose)}
                style={styles.searchBar}
            />
            {onClose ? (
                <TextLink label="Done" variant="button" isTrailing onPress={onClose} />
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    searchBar: { flex: 1 },
});

export default ListSearchBar;
