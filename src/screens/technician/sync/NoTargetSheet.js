import { useNavigation } from '@react-navigation/native';

import { ActionButton, BottomSheet, EmptyView, FooterActions } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';

/** Replaces TargetTaskSheet when no task can take the entries. */
const NoTargetSheet = ({ onClose }) => {
    const navigation = useNavigation();

    function openQueue() {
        onClose();
        navigation.popTo(RouteName.MAIN_TABS, { screen: RouteName.QUEUE });
    }

    const footer = (
        <FooterActions>
            <ActionButton label="Close" variant="secondary" onPress={onClose} />
            <ActionButton label="Open queue" onPress={openQueue} />
        </FooterActions>
    );
    return (
        <BottomSheet title="Re-apply to" footer={footer} onClose={onClose}>
            <EmptyView
                icon="clipboard-text-off-outline"
                title="You have no other task"
                message="Take a task from the queue or ask your manager for one. Your work stays here until then."
            />
        </BottomSheet>
    );
};

export default NoTargetSheet;
