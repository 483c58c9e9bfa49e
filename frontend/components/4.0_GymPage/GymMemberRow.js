/** A gym's trainer or collaborator. `right` defaults to Follow. */
import describeMember from '../../helper/describeMember.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import FollowButton from '../follows/FollowButton.js';
import MemberRow from '../MemberRow.js';

export default function GymMemberRow({ member, right = <FollowButton member={member} />, style }) {
    const openMember = useOpenMember();
    const { specialties = [] } = member;
    return (
        <MemberRow
            member={member}
            role="link"
            subtitle={specialties.length > 0 ? joinLabels(...specialties) : describeMember(member)}
            subtitleLineCount={2}
            right={right}
            style={style}
            onPress={() => openMember(member)}
        />
    );
}
