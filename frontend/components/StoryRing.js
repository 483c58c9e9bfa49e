/** An avatar in a ring of `size`: blue if `group` has an unseen story, grey once all are seen. */
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme.js';
import Avatar from './Avatar.js';

const RING_INSET = 5;

export default function StoryRing({ member, group, size }) {
    const shape = { width: size, height: size, borderRadius: size * radii.avatarRatio };
    return (
        <View style={[styles.ring, shape, group && (group.isSeen ? styles.seen : styles.unseen)]}>
            <Avatar member={member} size={size - 2 * RING_INSET} />
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    unseen: { borderWidth: 2.5, borderColor: colors.sky },
    seen: { borderWidth: 2, borderColor: colors.hairline },
});
