import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

/** The whole row is the control; the switch only displays its state. */
const SwitchRow = ({ isChecked, onChange, ...rowProps }) => (
    <ListRow
        role="switch"
        aria-checked={isChecked}
        hasChevron={false}
        onPress={() => onChange(!isChecked)}
        trailing={
            <View aria-hidden style={styles.indicator}>
                <Switch value={isChecked} disabled={rowProps.isDisabled} />
            </View>
        }
        {...rowProps}
    />
);

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
