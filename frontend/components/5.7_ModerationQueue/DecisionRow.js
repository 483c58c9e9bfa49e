/** One decision in the log. It opens the decision's reports and Undo. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import Card from '../Card.js';
import DecisionSummary from './DecisionSummary.js';

export default function DecisionRow({ decision }) {
    const navigation = useNavigation();
    const params = { kind: 'decision', id: decision.id };
    return (
        <Card style={styles.card} onPress={() => navigation.navigate('ModerationReview', params)}>
            <DecisionSummary decision={decision} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.sm, paddingVertical: 12 },
});
