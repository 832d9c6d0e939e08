// Everything on Asset view that stands above the history rows.
import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { View } from 'react-native';

import LaborChart from '../../../components/asset/LaborChart';
import { MetricBar, PageHeading, SectionHeader } from '../../../components/common';
import { isLaborChartComplete } from '../../../domain/assetHistory';
import { buildLaborChart } from '../../../domain/laborChart';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { toDateString } from '../../../utils/calendarDate';
import { formatDayMonth, formatTimestamp } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatNumber } from '../../../utils/numberFormat';
import MetersSection from '../inspection/MetersSection';
import { selectAssetServices } from './historySelectors';
import OpenTasksSection from './OpenTasksSection';

function buildMetrics({ history, services, download, today }) {
    // While older pages are missing, the sums are lower bounds.
    const suffix = download.olderHistoryCursor === null ? '' : '+';
    const laborMinutes = sumBy(history, (item) => item.laborMinutes);
    const lastServiceText = services.length > 0 ? formatDayMonth(services[0].date, today) : 'None';
    return [
        { label: 'Services', value: `${formatNumber(services.length)}${suffix}` },
        { label: 'Labor', value: `${formatMinutes(laborMinutes)}${suffix}` },
        { label: 'Last service', value: lastServiceText },
    ];
}

function describeSavedAt(savedAt, today) {
    const preposition = toDateString(savedAt) === today ? 'at' : 'on';
    return `saved ${preposition} ${formatTimestamp(savedAt, today)}`;
}

const AssetOverview = ({ asset, history, download }) => {
    const styles = useStyles(createStyles);
    const today = useSelector(selectToday);
    const services = useShallowSelector(selectAssetServices, asset.id);
    const { bars, totalMinutes } = useMemo(() => buildLaborChart(history, today), [history, today]);
    const hasHistory = download !== undefined && history.length > 0;
    return (
        <View style={styles.overview}>
            <PageHeading title={asset.name} subtitle={joinDetails([asset.code, asset.location])} />
            {hasHistory ? (
                <MetricBar metrics={buildMetrics({ history, services, download, today })} />
            ) : null}
            <OpenTasksSection assetId={asset.id} />
            <MetersSection assetId={asset.id} />
            {hasHistory && totalMinutes > 0 ? (
                <View>
                    <SectionHeader
                        title={`Labor, last 12 months · ${formatMinutes(totalMinutes)}`}
                    />
                    <LaborChart
                        bars={bars}
                        note={
                            isLaborChartComplete(download, today)
                                ? null
                                : 'The earlier months are not fully downloaded yet.'
                        }
                    />
                </View>
            ) : null}
            <SectionHeader
                title={joinDetails([
                    'History',
                    download && describeSavedAt(download.savedAt, today),
                ])}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    overview: { gap: spacing.sm },
});

export default AssetOverview;
