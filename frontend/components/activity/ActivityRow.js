/** One row of Activity. It opens its subject; a follow or a request has its buttons beside it. */
import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import { colors, fonts, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import FollowButton from '../follows/FollowButton.js';
import FollowRequestButtons from '../follows/FollowRequestButtons.js';
import MediaView from '../media/MediaView.js';
import Touchable from '../Touchable.js';

export default function ActivityRow({ activity }) {
    const linkTo = useLinkTo();
    const { actor, kind, description, post, path, isUnread, createdAt } = activity;

    return (
        <View style={styles.row}>
            <Touchable isWide role="link" style={styles.subject} onPress={() => linkTo(path)}>
                <Avatar member={actor} />
                <View style={styles.textColumn}>
                    <AppText variant="secondary" color={colors.text} numberOfLines={4}>
                        <AppText variant="link" color={colors.text}>
                            {actor.handle}
                        </AppText>{' '}
                        {description}
                    </AppText>
                    <AppText variant="caption">
                        {isUnread && (
                            <AppText variant="caption" style={styles.unread}>
                                New ·{' '}
                            </AppText>
                        )}
                        {formatElapsedTime(createdAt)}
                    </AppText>
                </View>
                {post && (
                    <View aria-hidden style={styles.thumbnail}>
                        <MediaView isThumbnail item={post.media[0]} />
                    </View>
                )}
            </Touchable>
            {kind === 'follow' && <FollowButton member={actor} />}
            {kind === 'followRequest' && <FollowRequestButtons member={actor} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    subject: { flex: 1, flexDirection: 'row', gap: 12, paddingVertical: spacing.sm },
    textColumn: { flex: 1 },
    unread: { fontFamily: fonts.semiBold, color: colors.action },
    thumbnail: {
        width: sizes.avatar,
        height: sizes.avatar,
        overflow: 'hidden',
        borderRadius: radii.tile,
    },
});
