import { useState } from 'react';
import { BottomSheet, ListRow, ListSection, RadioRow } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectPreference } from '../../../store/selectors/preferences';

const OPTION_BY_APPEARANCE = {
    system: { title: 'System', subtitle: 'Follows this device' },
    light: { title: 'Light' },
    dark: { title: 'Dark' },
};

const AppearanceRow = () => {
    const { preferenceService } = useServices();
    const currentAppearance = useSelector(selectPreference, 'appearance');
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const { runAction: saveAppearance } = useAsyncAction(async (appearance) => {
        await preferenceService.updatePreferences({ appearance });
        setIsSheetVisible(false);
    });
    return (
        <>
            <ListRow
                title="Appearance"
                icon="theme-light-dark"
                value={OPTION_BY_APPEARANCE[currentAppearance].title}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible ? (
                <BottomSheet title="Appearance" onClose={() => setIsSheetVisible(false)}>
                    <ListSection>
                        {Object.entries(OPTION_BY_APPEARANCE).map(([appearance, option]) => (
                            <RadioRow
                                key={appearance}
                                {...option}
                                isChecked={appearance === currentAppearance}
                                onPress={() => saveAppearance(appearance)}
                            />
                        ))}
                    </ListSection>
                </BottomSheet>
            ) : null}
        </>
    );
};

export default AppearanceRow;
