/** A gym's photo, name, address, follower count and bio. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import { pluralize } from '../../helper/formatQuantity.js';
import joinLabels from '../../helper/joinLabels.js';
import useSession from '../../hooks/useSession.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import StoryAvatar from '../StoryAvatar.js';
import Touchable from '../Touchable.js';

export const GYM_AVATAR_SIZE = 68;

export default function GymSummary({ gym }) {
    const navigation = useNavigation();
    const isOwn = useSession().userId === gym.id;
    const isLocked = !isOwn && gym.isPrivate && gym.followStatus !== 'active';
    const { name, address, followerCount, bio } = gym;
    const followers = `${formatCount(followerCount)}\u00a0${pluralize(followerCount, 'follower')}`;

    function openFollowers() {
        navigation.dispatch(
            StackActions.push('Connections', { userId: gym.id, kind: 'followers' }),
        );
    }

    return (
        <>
            <View style={styles.identity}>
                <StoryAvatar member={gym} size={GYM_AVATAR_SIZE} />
                <View style={styles.labels}>
                    <AppText variant="title" role="heading">
                        {name}
                    </AppText>
                    <Touchable
                        isWide
                        role="link"
                        accessibilityHint="Opens the followers"
                        disabled={isLocked}
                        style={styles.details}
                        onPress={openFollowers}
                    >
                        <AppText variant="secondary">{joinLabels(address, followers)}</AppText>
                    </Touchable>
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
    details: { marginVertical: -12, paddingVertical: 12 },
});
