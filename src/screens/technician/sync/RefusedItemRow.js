import { useNavigation } from '@react-navigation/native';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import { View } from 'react-native';

import {
    ActionButton,
    AppText,
    ConfirmDialog,
    FooterActions,
    ListRow,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserSentence } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { Operation } from '../../../domain/outbox';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShallowSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import { describeDiscardEffect, describeOutboxItem } from './changeText';

const RefusedItemRow = ({ item }) => {
    const navigation = useNavigation();
    const { conflictService } = useServices();
    const styles = useStyles(createStyles);
    const { title, detail, caption } = useShallowSelector(describeOutboxItem, item);
    // An id, not a boolean: the list reuses this component for other items.
    const [confirmingItemId, setConfirmingItemId] = useState(null);
    const retryAction = useAsyncAction(() => conflictService.retryItem(item.id));
    const discardAction = useAsyncAction(() => conflictService.discardItem(confirmingItemId));
    const isTaskCreation = item.entity === Collection.TASKS && item.op === Operation.CREATE;
    const correctTask = () =>
        navigation.navigate(RouteName.NEW_TASK, { refusedTaskId: item.entityId });

    return (
        <>
            <ListRow
                accessible
                icon="alert-circle"
                iconTone="danger"
                title={title}
                subtitle={caption}
            >
                {detail ? <AppText variant="secondary">{detail}</AppText> : null}
                <AppText variant="secondary" tone="danger">
                    {getUserSentence(item.lastError)}
                </AppText>
            </ListRow>
            <View style={styles.actions}>
                <FooterActions>
                    <ActionButton
                        label="Discard"
                        aria-label={`Discard: ${title}`}
                        variant="danger"
                        onPress={() => setConfirmingItemId(item.id)}
                    />
                    <ActionButton
                        label="Try again"
                        aria-label={`Try again: ${title}`}
                        variant={isTaskCreation ? 'secondary' : 'tonal'}
                        onPress={retryAction.runAction}
                    />
                    {isTaskCreation ? (
                        <ActionButton
                            label="Correct task"
                            aria-label={`Correct task: ${caption}`}
                            variant="tonal"
                            onPress={correctTask}
                        />
                    ) : null}
                </FooterActions>
            </View>
            <ConfirmDialog
                isVisible={confirmingItemId === item.id}
                title="Discard this change?"
                message={describeDiscardEffect(item)}
                confirmLabel="Discard change"
                cancelLabel="Keep"
                isDestructive
                onConfirm={discardAction.runAction}
                onCancel={() => setConfirmingItemId(null)}
            />
        </>
    );
};

const createStyles = ({ spacing }) => ({
    actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default RefusedItemRow;
