/** One comment. `comment.entry` is its outbox entry while it is unsent. */
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import FailedWriteActions from '../FailedWriteActions.js';
import Touchable from '../Touchable.js';

function describeStatus({ entry, createdAt }) {
    if (!entry) return formatElapsedTime(createdAt);
    return entry.state === 'failed' ? 'Failed' : 'Pending';
}

export default function CommentRow({ comment, right }) {
    const openMember = useOpenMember();
    const { author, text, entry } = comment;

    return (
        <View style={styles.row}>
            <Touchable role="link" label={author.handle} onPress={() => openMember(author)}>
                <Avatar member={author} size={38} />
            </Touchable>
            <View style={styles.body}>
                <AppText variant="label">
                    {joinLabels(`@${author.handle}`, describeStatus(comment))}
                </AppText>
                <AppText selectable>{text}</AppText>
                {entry?.state === 'failed' && (
                    <>
                        <AppText variant="error">{entry.errorMessage}</AppText>
                        <FailedWriteActions entry={entry} />
                    </>
                )}
            </View>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingVertical: 6 },
    body: { flex: 1, paddingTop: spacing.xs },
});
