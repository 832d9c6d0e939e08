// One problem report with its outcome. A manager turns it into a task or dismisses it here.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionButton, FooterActions, InlineBanner } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserSentence } from '../../../config/userMessages';
import { isReportOpen } from '../../../domain/problemReport';
import { useSelector } from '../../../hooks/useSelector';
import { selectReport } from '../../../store/selectors/reports';
import { selectIsManager } from '../../../store/selectors/session';
import { selectReportConversion } from '../../../store/selectors/taskCreations';
import DetailContainer from '../lists/DetailContainer';
import DismissReportSheet from './DismissReportSheet';
import MissingReportView from './MissingReportView';
import ReportDetails from './ReportDetails';
import { useReportDownload } from './useReportDownload';

const ProblemReportView = ({ reportId, onClose }) => {
    const navigation = useNavigation();
    const report = useSelector(selectReport, reportId);
    const conversion = useSelector(selectReportConversion, reportId);
    const isManager = useSelector(selectIsManager);
    const isDownloading = useReportDownload(reportId);
    const [isDismissing, setIsDismissing] = useState(false);

    const containerProps = { title: 'Problem report', onClose };
    if (report === undefined) {
        return (
            <DetailContainer {...containerProps}>
                <MissingReportView isDownloading={isDownloading} onBack={onClose} />
            </DetailContainer>
        );
    }

    // A refused task is corrected and not created again, so that a report never has two.
    const isConversionRefused = conversion?.isRefused === true;
    const formParams = isConversionRefused
        ? { refusedTaskId: conversion.entityId }
        : { problemReportId: reportId };
    const footer = (
        <FooterActions>
            <ActionButton
                label="Dismiss"
                variant="secondary"
                onPress={() => setIsDismissing(true)}
            />
            <ActionButton
                label={isConversionRefused ? 'Correct task' : 'Create task'}
                icon={isConversionRefused ? 'pencil-outline' : 'plus'}
                onPress={() => navigation.navigate(RouteName.NEW_TASK, formParams)}
            />
        </FooterActions>
    );
    return (
        <DetailContainer
            {...containerProps}
            footer={isManager && isReportOpen(report) ? footer : null}
        >
            {isConversionRefused ? (
                <InlineBanner
                    tone="danger"
                    title="Your task for this report was not created"
                    message={getUserSentence(conversion.lastError)}
                    actionLabel="Review"
                    onAction={() => navigation.navigate(RouteName.SYNC_STATUS)}
                />
            ) : null}
            <ReportDetails report={report} />
            {isDismissing ? (
                <DismissReportSheet reportId={reportId} onClose={() => setIsDismissing(false)} />
            ) : null}
        </DetailContainer>
    );
};

export default ProblemReportView;
