/** What a chat shows before it has messages: a skeleton, an error, or an invitation to write. */
import Messages1 from 'iconsax-react-nativejs/dist/esm/Messages1';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import QueryState from '../QueryState.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';

export default function EmptyConversation({ conversation, list }) {
    const skeleton = (
        <SkeletonGroup style={styles.skeleton}>
            <Skeleton style={styles.bubble} />
            <Skeleton style={[styles.bubble, styles.ownBubble]} />
            <Skeleton style={styles.bubble} />
        </SkeletonGroup>
    );
    const message = conversation.isTextOnly
        ? "They don't follow you, so your message will arrive as a request."
        : 'Say hello, or plan your next session.';

    return (
        <View style={styles.container}>
            <QueryState query={list} skeleton={skeleton}>
                <EmptyState icon={Messages1} title="No messages yet" message={message} />
            </QueryState>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.gutter },
    bubble: {
        width: '55%',
        height: 44,
        borderRadius: radii.bubble,
        backgroundColor: colors.hairline,
    },
    ownBubble: { width: '40%', alignSelf: 'flex-end' },
});
