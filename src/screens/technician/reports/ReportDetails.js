import { useNavigation } from '@react-navigation/native';

import { AppText, ListRow, ListSection, Panel } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { isReportOpen } from '../../../domain/problemReport';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectTask } from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import AssetLinkRow from '../asset/AssetLinkRow';
import PhotosSection from '../media/PhotosSection';
import OpenWorkSections from './OpenWorkSections';
import ReportBadges from './ReportBadges';
import ReportOutcome from './ReportOutcome';
import { selectByline } from './reportText';

/** A longer description is a paragraph, and is set as body text. */
const MAX_TITLE_LENGTH = 100;

function selectSourceTaskCaption(state, taskId) {
    return selectTask(state, taskId) ? selectTaskCaption(state, taskId) : null;
}

const ReportDetails = ({ report }) => {
    const { assetId, description, sourceTaskId } = report;
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const byline = useSelector(selectByline, report.authorId, report.createdAt);
    const sourceTaskCaption = useSelector(selectSourceTaskCaption, sourceTaskId);
    const isOpen = isReportOpen(report);
    return (
        <>
            <Panel style={styles.summary}>
                <ReportBadges report={report} />
                <AppText
                    variant={description.length > MAX_TITLE_LENGTH ? 'body' : 'title'}
                    selectable
                >
                    {description}
                </AppText>
                <AppText variant="secondary">{`Reported ${byline}`}</AppText>
            </Panel>
            <ListSection>
                <AssetLinkRow assetId={assetId} />
                {sourceTaskCaption ? (
                    <ListRow
                        icon="clipboard-text-outline"
                        title="Found during a task"
                        subtitle={sourceTaskCaption}
                        onPress={() =>
                            navigation.navigate(RouteName.TASK_DETAIL, { taskId: sourceTaskId })
                        }
                    />
                ) : null}
            </ListSection>
            {isOpen ? null : <ReportOutcome report={report} />}
            <PhotosSection reportId={report.id} isEditable={false} />
            {isOpen ? <OpenWorkSections assetId={assetId} reportId={report.id} /> : null}
        </>
    );
};

const createStyles = ({ spacing }) => ({
    summary: { gap: spacing.sm },
});

export default ReportDetails;
