/** Follow, Requested or Following. `member` is a summary with the viewer's `followStatus`. */
import { StyleSheet } from 'react-native';
import setFollowing from '../../../backend/follows/setFollowing.js';
import confirmUnfollow from '../../helper/confirmUnfollow.js';
import showError from '../../helper/showError.js';
import useFollowStatus from '../../hooks/useFollowStatus.js';
import useSession from '../../hooks/useSession.js';
import Button from '../Button.js';

const PROPS_BY_STATUS = {
    none: { label: 'Follow', variant: 'primary' },
    requested: { label: 'Requested', variant: 'neutral', accessibilityHint: 'Cancels the request' },
    active: { label: 'Following', variant: 'tinted', accessibilityHint: 'Unfollows' },
};

export default function FollowButton({ member, size = 'small', style, onFollow, ...buttonProps }) {
    const { userId } = useSession();
    const followStatus = useFollowStatus(member);
    if (member.id === userId) return null;

    function changeFollow() {
        if (followStatus === 'none') onFollow?.();
        if (followStatus === 'active') confirmUnfollow(member);
        else setFollowing(member.id, followStatus === 'none').catch(showError);
    }

    const statusProps = PROPS_BY_STATUS[followStatus];
    return (
        <Button
            {...statusProps}
            accessibilityLabel={`${statusProps.label} ${member.handle}`}
            size={size}
            style={[styles.button, style]}
            onPress={changeFollow}
            {...buttonProps}
        />
    );
}

// The width fits the longest label, so that a row does not shift when the status changes.
const styles = StyleSheet.create({ button: { minWidth: 92 } });
