// Asset view: an asset's details, open tasks, meters and history.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { FlashList } from '@shopify/flash-list';

import {
    ActionButton,
    FooterActions,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectAssetHistory, selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectIsManager } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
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
            refreshing={reloadAction.isRunning}
            onRefresh={reloadAction.runAction}
            contentContainerStyle={styles.content}
        />
    );
};

const AssetScreen = ({ navigation, route }) => {
    const { assetId } = route.params;
    const asset = useSelector(selectCatalogRecord, Collection.ASSETS, assetId);
    const isManager = useSelector(selectIsManager);

    const footer = (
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
    return (
        <ScreenContainer
            header={<ScreenHeader title="Asset" onBack={navigation.goBack} />}
            footer={asset ? footer : null}
            isScrollable={asset === undefined}
        >
            {asset ? (
                <AssetDetails key={assetId} asset={asset} />
            ) : (
                <MissingRecordView collection={Collection.ASSETS} onBack={navigation.goBack} />
            )}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg },
});

export default AssetScreen;
