import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { AppIcon, AppText, Panel, Touchable } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useStyles } from '../../../theme';
import { TaskSheetName } from './taskSheetNames';

/** At a font scale of 1. In a narrower window, the labels of one row would touch. */
const MIN_SINGLE_ROW_WIDTH = 240;
/** Each action opens either a sheet or a route. */
const ACTIONS = [
    { label: 'Time', icon: 'clock-plus-outline', sheetName: TaskSheetName.TIME },
    { label: 'Part', icon: 'barcode-scan', routeName: RouteName.ADD_PART },
    { label: 'Photo', icon: 'camera-outline', routeName: RouteName.PHOTO_CAPTURE },
    { label: 'Comment', icon: 'comment-text-outline', sheetName: TaskSheetName.COMMENT },
    { label: 'Sign', icon: 'draw-pen', routeName: RouteName.SIGNATURE },
];

const QuickActions = ({ taskId, onOpenSheet }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const hasTwoRows = width < MIN_SINGLE_ROW_WIDTH * fontScale;
    // Five labels of equal width do not fit in a row with larger text.
    const labelStyle = [styles.label, fontScale <= 1 && styles.equalWidth];
    return (
        <Panel isPadded={false} role="toolbar" aria-label="Add to this task" style={styles.panel}>
            {ACTIONS.map(({ label, icon, sheetName, routeName }) => (
                <Touchable
                    key={label}
                    label={label}
                    feedback="highlight"
                    onPress={() =>
                        sheetName
                            ? onOpenSheet(sheetName)
                            : navigation.navigate(routeName, { taskId })
                    }
                    style={[styles.action, hasTwoRows && styles.thirdWidth]}
                >
                    <AppIcon name={icon} size={24} tone="accent" />
                    <AppText variant="caption" tone="primary" style={labelStyle}>
                        {label}
                    </AppText>
                </Touchable>
            ))}
        </Panel>
    );
};

const createStyles = ({ spacing }) => ({
    panel: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    action: {
        flexGrow: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 2,
        paddingVertical: 10,
    },
    thirdWidth: { flexGrow: 0, minWidth: '33%' },
    label: { fontWeight: '500' },
    equalWidth: { minWidth: 50, textAlign: 'center' },
});

export default QuickActions;
