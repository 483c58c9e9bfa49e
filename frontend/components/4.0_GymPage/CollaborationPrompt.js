/** The state of the member's own collaboration with a gym, and the next step. */
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { getCollaborationQuery } from '../../../backend/gyms/collaborationQueries.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import CollaborationButtons from '../collaborations/CollaborationButtons.js';

const MESSAGES_BY_STATE = {
    none: 'Make posts together with this gym.',
    sent: 'You asked to collaborate.',
    received: 'This gym invited you to collaborate.',
    accepted: 'You collaborate with this gym.',
};

export default function CollaborationPrompt({ gym }) {
    const state = useQuery(getCollaborationQuery(gym.id)).data?.state;
    if (!state) return null;
    return (
        <Card style={styles.card}>
            <AppText variant="labelStrong" style={styles.message}>
                {MESSAGES_BY_STATE[state]}
            </AppText>
            <CollaborationButtons member={gym} state={state} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.sm,
        paddingRight: 12,
        backgroundColor: colors.tint,
    },
    message: { flex: 1 },
});
