/** Renders `children(conversation)`, or a screen that says why the conversation cannot be shown. */
import { useNavigation } from '@react-navigation/native';
import Messages1 from 'iconsax-react-nativejs/dist/esm/Messages1';
import { StyleSheet, View } from 'react-native';
import {
    findCachedConversation,
    getConversationQuery,
} from '../../../backend/chat/conversationQueries.js';
import { CHAT_UNAVAILABLE_MESSAGE } from '../../../functions/domain/chatSchemas.js';
import useLiveList from '../../hooks/useLiveList.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import QueryState from '../QueryState.js';
import Screen from '../Screen.js';
import ScreenHeader from '../ScreenHeader.js';

export default function ConversationLoader({ conversationId, children }) {
    const navigation = useNavigation();
    const list = useLiveList(getConversationQuery(useSession().userId, conversationId));
    const conversation = list.isLive ? list.items[0] : findCachedConversation(conversationId);
    if (conversation) return children(conversation);

    return (
        <Screen>
            <ScreenHeader />
            <View style={styles.state}>
                <QueryState query={{ ...list, isPending: !list.isLive }}>
                    <EmptyState
                        icon={Messages1}
                        message={CHAT_UNAVAILABLE_MESSAGE}
                        actionLabel="Open Inbox"
                        onAction={() => navigation.popTo('Inbox')}
                    />
                </QueryState>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    state: { flex: 1, paddingHorizontal: spacing.gutter },
});
