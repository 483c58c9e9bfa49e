/** A member nearby, with Message and Follow. The first row of a band has the band above it. */
import { StyleSheet, View } from 'react-native';
import { getBandLabel } from '../../../functions/domain/distanceBands.js';
import describeMember from '../../helper/describeMember.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import MessageIconButton from '../chat/MessageIconButton.js';
import FollowButton from '../follows/FollowButton.js';
import MemberRow from '../MemberRow.js';
import SectionTitle from '../SectionTitle.js';

export default function NearbyRow({ member, isFirstInBand }) {
    const openMember = useOpenMember();
    const buttons = (
        <View style={styles.buttons}>
            <MessageIconButton member={member} />
            <FollowButton member={member} />
        </View>
    );
    return (
        <View>
            {isFirstInBand && (
                <SectionTitle style={styles.band}>{getBandLabel(member.band)}</SectionTitle>
            )}
            <MemberRow
                member={member}
                role="link"
                subtitle={describeMember(member)}
                right={buttons}
                onPress={() => openMember(member)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    band: { paddingTop: 12, paddingBottom: 2 },
    buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
