/** A follower, a followed account or a request, with the button that fits the list. */
import { StyleSheet } from 'react-native';
import confirmRemoveFollower from '../../helper/confirmRemoveFollower.js';
import describeMember from '../../helper/describeMember.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { colors, spacing } from '../../theme.js';
import CloseIcon from '../CloseIcon.js';
import FollowButton from '../follows/FollowButton.js';
import FollowRequestButtons from '../follows/FollowRequestButtons.js';
import IconButton from '../IconButton.js';
import MemberRow from '../MemberRow.js';

export default function ConnectionRow({ member, kind, isOwnList }) {
    const openMember = useOpenMember();

    function renderButton() {
        // The key resets the answered state when the list recycles this row.
        if (kind === 'requests') return <FollowRequestButtons key={member.id} member={member} />;
        if (kind === 'following' || !isOwnList) return <FollowButton member={member} />;
        return (
            <>
                <FollowButton member={member} />
                <IconButton
                    icon={CloseIcon}
                    label={`Remove ${member.handle}`}
                    color={colors.secondaryText}
                    style={styles.removeButton}
                    onPress={() => confirmRemoveFollower(member)}
                />
            </>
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

const styles = StyleSheet.create({ removeButton: { marginHorizontal: -spacing.sm } });
