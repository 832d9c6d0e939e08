// A photo or signature at full size.
import { useState } from 'react';

import { ActionButton, EmptyView, ScreenContainer, ScreenHeader } from '../../../components/common';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { ThemeProvider } from '../../../theme';
import MediaViewer from './MediaViewer';

const MediaViewerScreen = ({ route }) => {
    const [entryId, setEntryId] = useState(route.params.entryId);
    const entry = useSelector((state) => state.taskEntries.get(entryId));
    const closeScreen = useCloseScreen();

    return (
        <ThemeProvider colorScheme="dark">
            {entry && !entry.isDeleted ? (
                <MediaViewer entry={entry} onSelectEntry={setEntryId} onClose={closeScreen} />
            ) : (
                <ScreenContainer header={<ScreenHeader title="Image" onClose={closeScreen} />}>
                    <EmptyView
                        icon="image-off-outline"
                        variant="unavailable"
                        title="This image was deleted"
                    >
                        <ActionButton label="Go back" variant="secondary" onPress={closeScreen} />
                    </EmptyView>
                </ScreenContainer>
            )}
        </ThemeProvider>
    );
};

export default MediaViewerScreen;
