/** One ended challenge: its length, dates and outcome. */
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import { StyleSheet, View } from 'react-native';
import formatChallengeDates from '../../helper/formatChallengeDates.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

const OUTCOMES = {
    completed: { label: 'Completed', Icon: Cup, color: colors.success },
    failed: { label: 'Failed', Icon: CloseCircle, color: colors.streak },
    abandoned: { label: 'Abandoned', Icon: Flag, color: colors.secondaryText },
};

export default function PastChallengeRow({ challenge }) {
    const { label, Icon, color } = OUTCOMES[challenge.state];
    const title = `${challenge.lengthDays}-day challenge`;
    const progress = `${challenge.daysMet} of ${challenge.lengthDays}`;
    const dates = formatChallengeDates(challenge);
    return (
        <Card
            accessible
            role="group"
            aria-label={[title, label, progress, dates].join(', ')}
            style={styles.row}
        >
            <Icon size={24} variant="Bold" color={color} />
            <View style={styles.title}>
                <AppText variant="name">{title}</AppText>
                <AppText variant="caption">{dates}</AppText>
            </View>
            <View style={styles.outcome}>
                <AppText variant="labelStrong" color={color}>
                    {label}
                </AppText>
                <AppText variant="caption">{progress}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
    title: { flex: 1 },
    outcome: { alignItems: 'flex-end', gap: 2 },
});
