/** A member who is training now. Their message button, or "Needs a spot", opens a chat. */
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat.js';
import useNow from '../../hooks/useNow.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import MessageIconButton from '../chat/MessageIconButton.js';
import MemberRow from '../MemberRow.js';
import Tag from '../Tag.js';
import Touchable from '../Touchable.js';

export default function TrainingNowRow({ member }) {
    const isOwn = useSession().userId === member.id;
    const openMember = useOpenMember();
    const { openChat } = useOpenDirectChat();
    const elapsedTime = formatElapsedTime(member.at, useNow());

    function renderAction() {
        if (!member.needsSpot) return !isOwn && <MessageIconButton member={member} />;
        const tag = <Tag label="Needs a spot" variant="warning" />;
        if (isOwn) return <View style={styles.spotTag}>{tag}</View>;
        return (
            <Touchable
                label={`Needs a spot. Message ${member.handle}`}
                style={styles.spotTag}
                onPress={() => openChat(member.id)}
            >
                {tag}
            </Touchable>
        );
    }

    return (
        <MemberRow
            member={member}
            role="link"
            subtitle={joinLabels(isOwn && 'You', CATEGORY_LABELS[member.category], elapsedTime)}
            right={renderAction()}
            onPress={() => openMember(member)}
        />
    );
}

const styles = StyleSheet.create({ spotTag: { marginRight: spacing.md } });
