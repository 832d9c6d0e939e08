// Follows sign-in until the site's data is on the device, or the user starts without the rest.
import { useEffect } from 'react';
import { ActionButton, AppText, FooterActions, InlineBanner } from '../../components/common';
import { getUserSentence } from '../../config/userMessages';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelector } from '../../hooks/useSelector';
import {
    selectHasWorkingSet,
    selectIsFirstDownloadComplete,
} from '../../store/selectors/firstDownload';
import {
    selectIsOnline,
    selectProfile,
    selectSessionErrorCode,
} from '../../store/selectors/session';
import AuthLayout from './AuthLayout';
import DownloadStepList from './DownloadStepList';
import SessionRenewalView from './SessionRenewalView';
import SignOutLink from './SignOutLink';

const PauseBanner = ({ isOnline, syncError }) =>
    isOnline ? (
        <InlineBanner
            tone="danger"
            title="The download stopped"
            message={getUserSentence(syncError)}
        />
    ) : (
        <InlineBanner
            tone="warning"
            icon="cloud-off-outline"
            title="No connection"
            message="The download continues when you are back online."
        />
    );

const FirstDownloadScreen = () => {
    const { syncService, workingSetService } = useServices();
    const { siteName } = useSelector(selectProfile);
    const hasWorkingSet = useSelector(selectHasWorkingSet);
    const isComplete = useSelector(selectIsFirstDownloadComplete);
    const isOnline = useSelector(selectIsOnline);
    const sessionErrorCode = useSelector(selectSessionErrorCode);
    const syncError = useSelector((state) => state.syncError);
    const { runAction: startWorking } = useAsyncAction(() => workingSetService.startWorking());
    const retryAction = useAsyncAction(() => syncService.refreshTasks());

    useEffect(() => {
        if (isComplete) {
            startWorking();
        }
    }, [isComplete, startWorking]);

    if (sessionErrorCode !== null) {
        return <SessionRenewalView subtitle="Sign in to finish the download." />;
    }

    const isPaused = !isOnline || syncError !== null;
    const footer = isPaused ? (
        <FooterActions>
            <ActionButton
                label="Try again"
                variant={hasWorkingSet ? 'secondary' : 'primary'}
                isBusy={retryAction.isRunning}
                onPress={retryAction.runAction}
            />
            {hasWorkingSet ? <ActionButton label="Start working" onPress={startWorking} /> : null}
        </FooterActions>
    ) : (
        <>
            <ActionButton
                label="Start working"
                isDisabled={!hasWorkingSet}
                onPress={startWorking}
            />
            <AppText variant="secondary" isCentered>
                {hasWorkingSet
                    ? 'The rest downloads while you work.'
                    : 'You can start once your tasks are in.'}
            </AppText>
        </>
    );
    return (
        <AuthLayout
            title="Getting ready for offline"
            subtitle={siteName}
            footer={footer}
            isFooterPlain={false}
            isContentTall={isPaused}
        >
            {isPaused ? <PauseBanner isOnline={isOnline} syncError={syncError} /> : null}
            <DownloadStepList isPaused={isPaused} />
            {isPaused ? <SignOutLink /> : null}
        </AuthLayout>
    );
};

export default FirstDownloadScreen;
