/** A gym's photo, name, address, follower count and bio. */
import { StyleSheet, View } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import { pluralize } from '../../helper/formatQuantity.js';
import joinLabels from '../../helper/joinLabels.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import StoryAvatar from '../StoryAvatar.js';

export const GYM_AVATAR_SIZE = 68;

export default function GymSummary({ gym }) {
    const { name, address, followerCount, bio } = gym;
    const followers = `${formatCount(followerCount)}\u00a0${pluralize(followerCount, 'follower')}`;
    return (
        <>
            <View style={styles.identity}>
                <StoryAvatar member={gym} size={GYM_AVATAR_SIZE} />
                <View style={styles.labels}>
                    <AppText variant="title" role="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="secondary">{joinLabels(address, followers)}</AppText>
                </View>
            </View>
            {Boolean(bio) && (
                <AppText variant="secondary" color={colors.text}>
                    {bio}
                </AppText>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    labels: { flex: 1, gap: 2 },
});
