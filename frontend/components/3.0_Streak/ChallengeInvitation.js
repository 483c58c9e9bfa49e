/** Stands in for the ring while the member has no challenge. */
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ProgressRing from './ProgressRing.js';

export default function ChallengeInvitation({ onChooseLength }) {
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <ProgressRing
                    aria-hidden
                    size={84}
                    progress={0.7}
                    color={colors.sky}
                    trackColor={colors.darkSurface}
                >
                    <Cup size={34} variant="Bold" color={colors.onDarkAccent} />
                </ProgressRing>
                <View style={styles.textColumn}>
                    <AppText variant="title" role="heading" color={colors.onDark}>
                        Fill the ring
                    </AppText>
                    <AppText variant="secondary" color={colors.onDarkMuted}>
                        Post every day for 30 to 365 days. Rest day stories count.
                    </AppText>
                </View>
            </View>
            <Button isWide label="Start a challenge" variant="tinted" onPress={onChooseLength} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg, marginTop: spacing.xs, padding: 20, backgroundColor: colors.dark },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    textColumn: { flex: 1, gap: 2 },
});
