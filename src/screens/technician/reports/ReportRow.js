import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { View } from 'react-native';

import { AppText, ListRow } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import ReportBadges from './ReportBadges';
import { selectByline } from './reportText';

/** A report that opens on a press. `rowProps` go to ListRow. */
const ReportRow = ({ report, ...rowProps }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const assetName = useSelector((state) => state.assets.get(report.assetId)?.name);
    const byline = useSelector(selectByline, report.authorId, report.createdAt);
    return (
        <ListRow
            title={report.description}
            titleLineCount={2}
            subtitle={[assetName, upperFirst(byline)].filter(Boolean).join('\n')}
            onPress={() => navigation.push(RouteName.PROBLEM_REPORT, { reportId: report.id })}
            {...rowProps}
        >
            <View style={styles.details}>
                <ReportBadges report={report} />
                {report.dismissalReason ? (
                    <AppText variant="secondary" numberOfLines={2}>
                        {report.dismissalReason}
                    </AppText>
                ) : null}
            </View>
        </ListRow>
    );
};

const createStyles = ({ spacing }) => ({
    details: { gap: spacing.xs },
});

export default ReportRow;
