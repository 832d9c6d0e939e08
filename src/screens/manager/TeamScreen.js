// Team: each person's load and tasks, for managers. On a tablet a task opens beside the list.
import {
    ActionButton,
    EmptyView,
    LIST_EDGES,
    ScreenContainer,
    ScreenHeader,
} from '../../components/common';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSelector } from '../../hooks/useSelector';
import { selectIsManager } from '../../store/selectors/session';
import ListDetailLayout from '../technician/lists/ListDetailLayout';
import TeamList from './team/TeamList';

const TeamScreen = () => {
    const closeScreen = useCloseScreen();
    // The CMMS can change the user's role while the screen is open.
    const isManager = useSelector(selectIsManager);
    const header = <ScreenHeader title="Team" onBack={closeScreen} />;

    if (!isManager) {
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="account-lock-outline"
                    variant="unavailable"
                    title="For managers only"
                    message="Ask your administrator if you need access."
                >
                    <ActionButton label="Go back" variant="secondary" onPress={closeScreen} />
                </EmptyView>
            </ScreenContainer>
        );
    }
    return (
        <ListDetailLayout
            isEmbedded={false}
            renderList={(selectionProps) => (
                <ScreenContainer header={header} edges={LIST_EDGES} isScrollable={false}>
                    <TeamList {...selectionProps} />
                </ScreenContainer>
            )}
        />
    );
};

export default TeamScreen;
