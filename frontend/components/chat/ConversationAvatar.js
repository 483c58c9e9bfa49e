/** The other member's avatar, or two diagonal avatars for a group. */
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession.js';
import { colors, sizes } from '../../theme.js';
import Avatar from '../Avatar.js';

const GROUP_AVATAR_RATIO = 0.7;

export default function ConversationAvatar({ conversation, size = sizes.avatar }) {
    const { profile } = useSession();
    const [first, second] = [...conversation.members, profile];
    if (conversation.kind !== 'group' || !second) return <Avatar member={first} size={size} />;

    const avatarSize = Math.round(size * GROUP_AVATAR_RATIO);
    return (
        <View style={{ width: size, height: size }}>
            <Avatar member={first} size={avatarSize} />
            <Avatar member={second} size={avatarSize} style={styles.front} />
        </View>
    );
}

const styles = StyleSheet.create({
    front: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        borderWidth: 2,
        borderColor: colors.background,
    },
});
