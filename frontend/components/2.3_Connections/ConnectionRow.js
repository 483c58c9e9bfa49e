/** A follower, a followed account or a request, with the button that fits the list. */
import confirmRemoveFollower from '../../helper/confirmRemoveFollower.js';
import describeMember from '../../helper/describeMember.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import Button from '../Button.js';
import FollowButton from '../follows/FollowButton.js';
import FollowRequestButtons from '../follows/FollowRequestButtons.js';
import MemberRow from '../MemberRow.js';

export default function ConnectionRow({ member, kind, isOwnList }) {
    const openMember = useOpenMember();

    function renderButton() {
        // The key resets the answered state when the list recycles this row.
        if (kind === 'requests') return <FollowRequestButtons key={member.id} member={member} />;
        if (kind === 'following' || !isOwnList) return <FollowButton member={member} />;
        return (
            <Button
                label="Remove"
                accessibilityLabel={`Remove ${member.handle}`}
                variant="neutral"
                size="small"
                onPress={() => confirmRemoveFollower(member)}
            />
        );
    }

    return (
        <MemberRow
            member={member}
            subtitle={describeMember(member)}
            right={renderButton()}
            role="link"
            onPress={() => openMember(member)}
        />
    );
}
