/** The buttons on another member's profile, under their follow request if they sent one. */
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import MessageButton from '../chat/MessageButton.js';
import FollowButton from '../follows/FollowButton.js';
import FollowRequestButtons from '../follows/FollowRequestButtons.js';

export default function MemberActions({ profile }) {
    const isViewerPrivate = useSession().profile?.isPrivate;
    return (
        <>
            {isViewerPrivate && profile.followerStatus === 'requested' && (
                <Card style={styles.request}>
                    <AppText variant="labelStrong" style={styles.fill}>
                        Asked to follow you
                    </AppText>
                    <FollowRequestButtons member={profile} />
                </Card>
            )}
            <View style={styles.buttons}>
                <FollowButton member={profile} size="medium" style={styles.fill} />
                <MessageButton member={profile} style={styles.fill} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    request: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.xs,
        paddingRight: spacing.xs,
    },
    buttons: { flexDirection: 'row', gap: spacing.md },
    fill: { flex: 1 },
});
