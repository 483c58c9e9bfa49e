/** Returns `openChat(userId)`, which opens the one direct chat with a member. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { openDirectChat } from '../../../backend/chat/conversationActions.js';
import { findCachedConversation } from '../../../backend/chat/conversationQueries.js';
import { getDirectConversationId } from '../../../functions/domain/chat.js';
import showError from '../../helper/showError.js';
import useSession from '../useSession.js';

export default function useOpenDirectChat() {
    const navigation = useNavigation();
    const { userId } = useSession();

    const { mutate, isPending } = useMutation({
        mutationFn: async (otherUserId) =>
            findCachedConversation(getDirectConversationId(userId, otherUserId)) ??
            openDirectChat(otherUserId),
        onError: showError,
    });

    function showConversation({ id }) {
        // A chat is never stacked twice: closing one copy would report that the member had left.
        navigation.navigate('Conversation', { conversationId: id }, { pop: true });
    }

    return {
        openChat: (otherUserId) => mutate(otherUserId, { onSuccess: showConversation }),
        isOpening: isPending,
    };
}
