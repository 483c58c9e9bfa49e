/** Replaces the composer until the member accepts, deletes or blocks a message request. */
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { acceptRequest, deleteRequest } from '../../../backend/chat/conversationActions.js';
import confirmBlock from '../../helper/confirmBlock.js';
import { isolateText } from '../../helper/joinLabels.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showError from '../../helper/showError.js';
import useGoBack from '../../hooks/useGoBack.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

export default function RequestBar({ conversation: { id, members } }) {
    const goBack = useGoBack();
    const acceptance = useMutation({ mutationFn: () => acceptRequest(id), onError: showError });
    const [sender] = members;

    async function blockSender() {
        if (await confirmBlock(sender)) goBack();
    }

    async function confirmDelete() {
        const isDeleted = await runConfirmedAction({
            title: 'Delete this request?',
            message: "Its messages are removed for you. They won't be told.",
            confirmLabel: 'Delete',
            action: () => deleteRequest(id),
        });
        if (isDeleted) goBack();
    }

    return (
        <View style={styles.bar}>
            <AppText variant="secondary" style={styles.explanation}>
                {`Let ${isolateText(sender.name)} message you? They won't know you've seen this until you accept.`}
            </AppText>
            <View style={styles.buttons}>
                <Button
                    label="Block"
                    variant="danger"
                    style={styles.button}
                    onPress={blockSender}
                />
                <Button
                    label="Delete"
                    variant="neutral"
                    style={styles.button}
                    onPress={confirmDelete}
                />
                <Button
                    label="Accept"
                    isLoading={acceptance.isPending}
                    style={styles.button}
                    onPress={() => acceptance.mutate()}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.md, padding: spacing.gutter },
    explanation: { textAlign: 'center' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
});
