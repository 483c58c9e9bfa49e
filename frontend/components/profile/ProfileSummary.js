/** The top of a profile: the counts beside the avatar, then the name, account type and bio. */
import { StyleSheet, View } from 'react-native';
import { ACCOUNT_TYPE_BADGES } from '../../helper/describeMember.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import StoryAvatar from '../StoryAvatar.js';
import ConnectionCount from './ConnectionCount.js';
import TrainerDetails from './TrainerDetails.js';

export const PROFILE_AVATAR_SIZE = 92;

export default function ProfileSummary({ profile, isLocked }) {
    const countProps = { userId: profile.id, disabled: isLocked };
    const badge = ACCOUNT_TYPE_BADGES[profile.type];
    return (
        <View style={styles.summary}>
            <View style={styles.counts}>
                <ConnectionCount
                    {...countProps}
                    kind="followers"
                    label="Followers"
                    count={profile.followerCount}
                />
                <StoryAvatar member={profile} size={PROFILE_AVATAR_SIZE} />
                <ConnectionCount
                    {...countProps}
                    kind="following"
                    label="Following"
                    count={profile.followingCount}
                />
            </View>
            <AppText variant="heading" style={styles.centered}>
                {profile.name}
            </AppText>
            {badge && (
                <AppText variant="labelStrong" color={colors.action} style={styles.centered}>
                    {badge}
                </AppText>
            )}
            {Boolean(profile.bio) && (
                <AppText variant="secondary" style={styles.centered}>
                    {profile.bio}
                </AppText>
            )}
            {profile.type === 'trainer' && <TrainerDetails profile={profile} />}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 2 },
    counts: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
    centered: { textAlign: 'center' },
});
