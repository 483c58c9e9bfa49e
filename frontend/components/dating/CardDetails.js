/** The text on the bottom of a dating card. A long bio expands when pressed. */
import { StyleSheet, View } from 'react-native';
import { getBandLabel } from '../../../functions/domain/distanceBands.js';
import { getIntentLabel } from '../../helper/dating/datingLabels.js';
import { isolateText } from '../../helper/joinLabels.js';
import { colors, fonts, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import PhotoGradient from '../post/PhotoGradient.js';
import Touchable from '../Touchable.js';

const MAX_SHORT_BIO_LENGTH = 100;
const COLLAPSED_LINE_COUNT = 2;

export default function CardDetails({ card, isBioExpanded, onToggleBio }) {
    const labels = [getIntentLabel(card.intent), card.band && getBandLabel(card.band)];
    // Line breaks could push the name off the card.
    const bio = card.bio.trim().replace(/\s+/g, ' ');
    const isBioLong = bio.length > MAX_SHORT_BIO_LENGTH;

    return (
        <PhotoGradient edge="bottom" style={styles.details}>
            <AppText variant="headline" role="heading" numberOfLines={2} style={styles.name}>
                {isolateText(card.name)}, {card.age}
            </AppText>
            <View style={styles.pills}>
                {labels.filter(Boolean).map((label) => (
                    <View key={label} style={styles.pill}>
                        <AppText variant="labelStrong" color={colors.onPhoto}>
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
            {isBioLong ? (
                <Touchable isWide aria-expanded={isBioExpanded} onPress={onToggleBio}>
                    <AppText
                        color={colors.onPhoto}
                        numberOfLines={isBioExpanded ? undefined : COLLAPSED_LINE_COUNT}
                    >
                        {bio}
                    </AppText>
                </Touchable>
            ) : (
                Boolean(bio) && <AppText color={colors.onPhoto}>{bio}</AppText>
            )}
        </PhotoGradient>
    );
}

const styles = StyleSheet.create({
    details: { gap: spacing.sm, padding: 22, paddingTop: 110 },
    name: { fontFamily: fonts.semiBold, color: colors.onPhoto },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    pill: {
        paddingVertical: 6,
        paddingHorizontal: 12,
        borderRadius: radii.pill,
        backgroundColor: colors.lightPill,
    },
});
