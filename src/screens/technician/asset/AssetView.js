// Asset view, as a screen or a detail pane: an asset's details, open tasks, meters and history.
import { useNavigation } from '@react-navigation/native';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { FlashList } from '@shopify/flash-list';

import { ActionButton, AppRefreshControl, FooterActions } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectAssetHistory, selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectIsManager } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import DetailContainer from '../lists/DetailContainer';
import MissingRecordView from '../scan/MissingRecordView';
import AssetOverview from './AssetOverview';
import HistoryFooter from './HistoryFooter';
import HistoryRow from './HistoryRow';
import { useAssetDownload } from './useAssetDownload';

const AssetDetails = ({ asset }) => {
    const styles = useStyles(createStyles);
    const history = useSelector(selectAssetHistory, asset.id);
    const assetDownload = useAssetDownload(asset.id);
    const { download, reloadAction } = assetDownload;
    return (
        <FlashList
            data={history}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
                <HistoryRow
                    historyItem={item}
                    isFirst={index === 0}
                    isLast={index === history.length - 1}
                />
            )}
            ListHeaderComponent={
                <AssetOverview asset={asset} history={history} download={download} />
            }
            ListFooterComponent={
                <HistoryFooter assetDownload={assetDownload} hasHistory={history.length > 0} />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={
                <AppRefreshControl
                    refreshing={reloadAction.isRunning}
                    onRefresh={reloadAction.runAction}
                />
            }
            contentContainerStyle={styles.content}
        />
    );
};

const AssetActions = ({ assetId }) => {
    const navigation = useNavigation();
    const isManager = useSelector(selectIsManager);
    return (
        <FooterActions>
            <ActionButton
                label="Report a problem"
                icon={isManager ? undefined : 'alert-outline'}
                variant="secondary"
                onPress={() => navigation.navigate(RouteName.NEW_PROBLEM_REPORT, { assetId })}
            />
            {isManager ? (
                <ActionButton
                    label="New task"
                    icon="plus"
                    onPress={() => navigation.navigate(RouteName.NEW_TASK, { assetId })}
                />
            ) : null}
        </FooterActions>
    );
};

const AssetView = ({ assetId, isEmbedded, onClose }) => {
    const asset = useSelector(selectCatalogRecord, Collection.ASSETS, assetId);
    return (
        <DetailContainer
            title="Asset"
            isEmbedded={isEmbedded}
            onClose={onClose}
            footer={asset ? <AssetActions assetId={assetId} /> : null}
            isScrollable={asset === undefined}
        >
            {asset ? (
                <AssetDetails key={assetId} asset={asset} />
            ) : (
                <MissingRecordView collection={Collection.ASSETS} onBack={onClose} />
            )}
        </DetailContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg },
});

export default AssetView;
