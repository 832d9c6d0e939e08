import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ListRow, ListSection } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectReportDrafts } from '../../../store/selectors/reports';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';

const ReportDraftRow = ({ values: { assetId, description, routeParams } }) => {
    const navigation = useNavigation();
    const assetName = useSelector((state) => state.assets.get(assetId)?.name);
    return (
        <ListRow
            icon="file-edit-outline"
            iconTone="warning"
            title={description.trim() || 'No description yet'}
            titleLineCount={2}
            subtitle={assetName}
            onPress={() => navigation.navigate(RouteName.NEW_PROBLEM_REPORT, routeParams)}
        />
    );
};

/** The reports that were being written when the app was killed or the user signed out. */
const ReportDraftsSection = () => {
    const styles = useStyles(createStyles);
    const drafts = useShallowSelector(selectReportDrafts);
    if (drafts.length === 0) {
        return null;
    }
    return (
        <View style={styles.section}>
            <ListSection title={`Unfinished · ${formatNumber(drafts.length)}`}>
                {drafts.map(({ id, values }) => (
                    <ReportDraftRow key={id} values={values} />
                ))}
            </ListSection>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    section: { paddingTop: spacing.sm },
});

export default ReportDraftsSection;
