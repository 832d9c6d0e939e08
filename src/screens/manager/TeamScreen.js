// Team: each person's load and tasks, for managers. On a tablet a task opens beside the list.
import { ActionButton, EmptyView, ScreenContainer, ScreenHeader } from '../../components/common';
import { useSelector } from '../../hooks/useSelector';
import { selectIsManager } from '../../store/selectors/session';
import ListDetailLayout from '../technician/lists/ListDetailLayout';
import TeamList from './team/TeamList';

const TeamScreen = ({ navigation }) => {
    // The CMMS can change the user's role while the screen is open.
    const isManager = useSelector(selectIsManager);
    const header = <ScreenHeader title="Team" onBack={navigation.goBack} />;

    if (!isManager) {
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="account-lock-outline"
                    tone="neutral"
                    title="For managers only"
                    message="Ask your administrator if you need to see the team's work."
                >
                    <ActionButton label="Go back" variant="secondary" onPress={navigation.goBack} />
                </EmptyView>
            </ScreenContainer>
        );
    }
    return (
        <ListDetailLayout
            isEmbedded={false}
            renderList={(selectionProps) => (
                <ScreenContainer header={header} isScrollable={false}>
                    <TeamList {...selectionProps} />
                </ScreenContainer>
            )}
        />
    );
};

export default TeamScreen;
