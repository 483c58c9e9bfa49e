/** A match in the list. Pressing it opens the chat. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import useNow from '../../hooks/useNow.js';
import { colors, radii, spacing } from '../../theme.js';
import MemberRow from '../MemberRow.js';
import MatchOptionsButton from './MatchOptionsButton.js';

export default function MatchRow({ match }) {
    const navigation = useNavigation();
    const { member, card, conversationId, createdAt } = match;
    const elapsedTime = formatElapsedTime(createdAt, useNow());

    return (
        <MemberRow
            member={{ ...member, photo: card?.photos[0] ?? member.photo }}
            label={`Chat with ${member.name}`}
            subtitle={joinLabels(`@${member.handle}`, elapsedTime)}
            right={<MatchOptionsButton match={match} />}
            style={styles.row}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 76,
        marginBottom: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
});
