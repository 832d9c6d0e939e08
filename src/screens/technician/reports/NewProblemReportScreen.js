// Any user reports a problem. A report is a request to the managers and creates no task.
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
    ActionButton,
    InlineBanner,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import DiscardDialog from '../../../components/form/DiscardDialog';
import DescriptionAndPriorityFields from '../../../components/task/DescriptionAndPriorityFields';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import AssetField from '../asset/AssetField';
import PhotosSection from '../media/PhotosSection';
import OpenWorkSections from './OpenWorkSections';
import { useReportForm } from './useReportForm';

const NewProblemReportScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    const form = useReportForm(route.params);
    const { values, updateValues, getFieldError, invalidField, formError } = form;
    const isMotionReduced = useReducedMotion();
    const scrollRef = useRef(null);

    // The fields are above the asset's open work, which can be longer than the screen.
    useEffect(() => {
        if (invalidField !== null) {
            scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
        }
    }, [invalidField, isMotionReduced]);

    const footer = (
        <>
            {formError ? <InlineBanner tone="danger" message={formError} /> : null}
            <ActionButton label="Send report" onPress={form.submitForm} />
        </>
    );
    return (
        <ScreenContainer
            header={<ScreenHeader title="Report a problem" onClose={closeScreen} />}
            footer={footer}
            scrollRef={scrollRef}
        >
            <AssetField
                assetId={values.assetId}
                error={getFieldError('assetId')}
                onChange={(assetId) => updateValues({ assetId })}
            />
            <DescriptionAndPriorityFields
                label="What is wrong?"
                placeholder="What did you see, hear or smell, and where?"
                values={values}
                error={getFieldError('description')}
                onChange={updateValues}
            />
            <PhotosSection reportId={values.reportId} isEditable />
            {values.assetId ? (
                <OpenWorkSections assetId={values.assetId} reportId={values.reportId} />
            ) : null}
            <DiscardDialog {...form.dialogProps} />
        </ScreenContainer>
    );
};

export default NewProblemReportScreen;
