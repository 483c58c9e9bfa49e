/** An account to follow, with the reason it is suggested. */
import joinLabels from '../../helper/joinLabels.js';
import { ACCOUNT_TYPE_BADGES } from '../../helper/describeMember.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import MemberRow from '../MemberRow.js';
import FollowButton from './FollowButton.js';

function describeReason({ type, isFromHomeGym }) {
    if (!isFromHomeGym) return ACCOUNT_TYPE_BADGES[type];
    return type === 'gym' ? 'Your gym' : 'At your gym';
}

export default function SuggestedAccountRow({ member, onFollow }) {
    const openMember = useOpenMember();
    return (
        <MemberRow
            member={member}
            subtitle={joinLabels(describeReason(member), `@${member.handle}`)}
            right={<FollowButton member={member} onFollow={onFollow} />}
            role="link"
            onPress={() => openMember(member)}
        />
    );
}
