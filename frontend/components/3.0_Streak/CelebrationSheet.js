/** The trophy and confetti for a completed challenge. Mount it to open it. */
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import { StyleSheet } from 'react-native';
import formatChallengeDates from '../../helper/formatChallengeDates.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Sheet from '../Sheet.js';
import Confetti from './Confetti.js';
import ProgressRing from './ProgressRing.js';

export default function CelebrationSheet({ challenge, onClose }) {
    return (
        <Sheet isOpen title="You filled the ring" onClose={onClose}>
            <Card style={styles.card}>
                <ProgressRing
                    aria-hidden
                    size={132}
                    progress={1}
                    color={colors.sky}
                    trackColor={colors.darkSurface}
                >
                    <Confetti />
                    <Cup size={60} variant="Bold" color={colors.onDarkAccent} />
                </ProgressRing>
                <AppText variant="headline" color={colors.onDark} style={styles.headline}>
                    {challenge.lengthDays} days straight
                </AppText>
                <AppText color={colors.onDarkMuted}>{formatChallengeDates(challenge)}</AppText>
            </Card>
            <Button label="Keep it going" size="large" onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        gap: 2,
        paddingVertical: spacing.xxl,
        overflow: 'hidden',
        backgroundColor: colors.dark,
    },
    headline: { marginTop: spacing.xl, textAlign: 'center' },
});
