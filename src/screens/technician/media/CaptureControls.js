import { View } from 'react-native';

import { ActionButton, IconButton, Touchable } from '../../../components/common';
import { useStyles } from '../../../theme';

const SHUTTER_SIZE = 80;
const PICK_BUTTON_PROPS = { icon: 'image-multiple-outline', label: 'Choose from your photos' };

/** The picker, shutter and torch buttons. Without a camera, picking is the main action. */
const CaptureControls = ({
    hasCamera,
    isDisabled,
    isTorchOn,
    onPick,
    onCapture,
    onToggleTorch,
}) => {
    const styles = useStyles(createStyles);
    const pickProps = { ...PICK_BUTTON_PROPS, variant: 'tonal', isDisabled, onPress: onPick };

    if (!hasCamera) {
        return <ActionButton {...pickProps} />;
    }
    return (
        <View style={styles.row}>
            <IconButton {...pickProps} size={52} />
            <Touchable
                label="Take photo"
                isDisabled={isDisabled}
                onPress={onCapture}
                style={[styles.shutter, isDisabled && styles.disabled]}
            >
                <View style={styles.shutterCenter} />
            </Touchable>
            <IconButton
                icon="flashlight"
                label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
                variant={isTorchOn ? 'filled' : 'tonal'}
                size={52}
                onPress={onToggleTorch}
            />
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
    shutter: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: 3,
        borderWidth: 3,
        borderRadius: radii.pill,
        borderColor: colors.textOnFill,
    },
    shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.textOnFill },
    disabled: { opacity: 0.4 },
});

export default CaptureControls;
