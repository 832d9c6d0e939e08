import { Priority } from '@shiftwrench/functions/shared/constants';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { getReportDraftId } from '../../../domain/problemReport';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntries } from '../../../store/selectors/entries';
import { selectIsOnline } from '../../../store/selectors/session';

/** The result of useFormSubmission, with `values` and `dialogProps`, for the route's parameters. */
export function useReportForm({ assetId = null, sourceTaskId = null, description = '' } = {}) {
    const { store, problemReportService } = useServices();
    const [newReportId] = useState(() => generateUuid());
    const routeParams = { assetId, sourceTaskId, description };
    const draftId = getReportDraftId(routeParams);
    const draft = useDraft(draftId, {
        // ReportDraftsSection reopens the form with these.
        routeParams,
        reportId: newReportId,
        draftSiteId: store.getState().profile.siteId,
        assetId,
        description,
        priority: Priority.NORMAL,
        hasAddedPhoto: false,
    });
    const { reportId, hasAddedPhoto } = draft.values;
    const hasPhotos = useSelector((state) => selectEntries(state, reportId).length > 0);

    // Photos are entries under `reportId`. This change stores the draft, and with it that id, so
    // that a form with only a photo also survives the app being killed and asks before closing.
    useEffect(() => {
        if (hasPhotos && !hasAddedPhoto) {
            draft.updateValues({ hasAddedPhoto: true });
        }
    }, [draft, hasAddedPhoto, hasPhotos]);

    const { dialogProps, closeSavedForm } = useScreenDiscardGuard({
        isDirty: draft.isDirty,
        discardDraft: () => problemReportService.discardReportDraft({ reportId, draftId }),
    });
    const submission = useFormSubmission(draft, async (values) => {
        await problemReportService.createReport({ ...values, sourceTaskId, draftId });
        closeSavedForm();
        displayToast({
            message: selectIsOnline(store.getState())
                ? 'Problem reported'
                : 'Report saved. It sends when you are back online.',
        });
    });

    return { ...submission, values: draft.values, dialogProps };
}
