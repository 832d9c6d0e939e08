// Everything that has not reached the server, why, and what the user can do about it.
import { FlashList } from '@shopify/flash-list';

import {
    EmptyView,
    ListItemFrame,
    ScreenContainer,
    ScreenHeader,
    SectionHeader,
} from '../../../components/common';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectCompletedTasks } from '../../../store/selectors/tasks';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numberFormat';
import UploadRow from '../summary/UploadRow';
import ConflictRow from './ConflictRow';
import DownloadRow from './DownloadRow';
import DurationQuestionRow from './DurationQuestionRow';
import RefusedItemRow from './RefusedItemRow';
import SyncButton from './SyncButton';
import SyncOverview from './SyncOverview';
import { RowType, useSyncRows } from './useSyncRows';
import WaitingItemRow from './WaitingItemRow';

const RENDERER_BY_ROW_TYPE = {
    [RowType.CONFLICT]: (taskId) => <ConflictRow taskId={taskId} />,
    [RowType.QUESTION]: (question) => <DurationQuestionRow question={question} />,
    [RowType.REFUSED_ITEM]: (item) => <RefusedItemRow item={item} />,
    [RowType.UPLOAD]: ({ request }) => (
        <UploadRow
            taskId={request.taskId}
            detail="Not confirmed yet"
            icon="clock"
            iconTone="warning"
        />
    ),
    [RowType.DOWNLOAD]: (collection) => <DownloadRow collection={collection} />,
    [RowType.WAITING_ITEM]: (item) => <WaitingItemRow item={item} />,
};

const NothingWaitingView = () => {
    const completedCount = useSelector(selectCompletedTasks).length;
    const message =
        completedCount > 0
            ? `You still have ${formatCount(completedCount, 'completed task')} to upload from Summary.`
            : 'Changes you make without a connection wait here until they are sent.';
    return <EmptyView icon="check-all" title="Nothing waiting to send" message={message} />;
};

const SyncStatusScreen = () => {
    const closeScreen = useCloseScreen();
    const styles = useStyles(createStyles);
    const rows = useSyncRows();
    const isEmpty = rows.length === 0;

    const renderRow = ({ item: { type, value, isFirst, isLast } }) =>
        type === RowType.HEADER ? (
            <SectionHeader title={value} style={styles.sectionHeader} />
        ) : (
            <ListItemFrame isFirst={isFirst} isLast={isLast}>
                {RENDERER_BY_ROW_TYPE[type](value)}
            </ListItemFrame>
        );

    return (
        <ScreenContainer
            header={<ScreenHeader title="Sync" onBack={closeScreen} />}
            footer={<SyncButton />}
            isScrollable={isEmpty}
        >
            {isEmpty ? (
                <>
                    <SyncOverview />
                    <NothingWaitingView />
                </>
            ) : (
                <FlashList
                    data={rows}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.type}
                    renderItem={renderRow}
                    ListHeaderComponent={SyncOverview}
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={styles.content}
                />
            )}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg },
    sectionHeader: { marginTop: spacing.sm },
});

export default SyncStatusScreen;
