import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Badge, TextLink } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectStepReport } from '../../../store/selectors/inspection';
import { useStyles } from '../../../theme';
import { describeProblem } from './checklistText';

/** Offers a prefilled problem report for a failed or out-of-range step, or opens the existing one. */
const StepProblemLink = ({ task, item, style }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const report = useSelector(selectStepReport, task.id, item.step);
    const label = report ? 'Problem reported' : 'Report this problem';

    const openReport = () => navigation.navigate(RouteName.PROBLEM_REPORT, { reportId: report.id });
    const openReportForm = () =>
        navigation.navigate(RouteName.NEW_PROBLEM_REPORT, {
            assetId: task.assetId,
            sourceTaskId: task.id,
            description: describeProblem(item),
        });

    return (
        <View style={[styles.row, style]}>
            <TextLink
                label={label}
                aria-label={`${label}: ${item.step.label}`}
                icon={report ? 'check' : 'alert-outline'}
                onPress={report ? openReport : openReportForm}
            />
            {item.isOutOfRange ? (
                <View style={styles.badge}>
                    <Badge label="Out of range" tone="danger" />
                </View>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    badge: { marginVertical: spacing.sm },
});

export default StepProblemLink;
