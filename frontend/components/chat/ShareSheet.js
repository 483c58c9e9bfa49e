/** Sends a post, with an optional note, to several chats at once. Mount it to open it. */
import { useMutation } from '@tanstack/react-query';
import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { enqueueMessage } from '../../../backend/chat/messageActions.js';
import showSentToast from '../../helper/chat/showSentToast.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppTextInput from '../AppTextInput.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import ShareDestinationList from './ShareDestinationList.js';

const MAX_DESTINATIONS = 20;

export default function ShareSheet({ postId, onClose }) {
    const [destinations, setDestinations] = useState([]);
    const [note, setNote] = useUnsentText(`share:${postId}`);

    const sharing = useMutation({
        mutationFn() {
            const message = { kind: 'reel_share', postId, body: note };
            return Promise.all(
                destinations.map((destination) => enqueueMessage(destination, message)),
            );
        },
        onSuccess() {
            setNote('');
            onClose();
            showSentToast();
        },
        onError: showError,
    });

    function toggleDestination(destination) {
        const toggled = xorBy(destinations, [destination], ({ id }) => id);
        if (toggled.length <= MAX_DESTINATIONS) setDestinations(toggled);
        else showToast(`You can share to up to ${MAX_DESTINATIONS} chats at once.`);
    }

    const footer = (
        <View style={styles.footer}>
            <AppTextInput
                aria-label="Add a message"
                placeholder="Add a message"
                value={note}
                style={styles.note}
                onChangeText={setNote}
            />
            <Button
                label={destinations.length > 1 ? `Send to ${destinations.length}` : 'Send'}
                disabled={destinations.length === 0}
                isLoading={sharing.isPending}
                onPress={() => sharing.mutate()}
            />
        </View>
    );

    return (
        <Sheet isOpen title="Share to chat" size="tall" footer={footer} onClose={onClose}>
            <ShareDestinationList
                selectedIds={destinations.map(({ id }) => id)}
                onToggle={toggleDestination}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: spacing.sm },
    note: {
        flex: 1,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
});
