/** Two lines beside a bar: who is quoted and what they sent. */
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function Quote({ title, text, palette, style }) {
    return (
        <View style={[styles.quote, style]}>
            <View style={[styles.bar, { backgroundColor: palette.accent }]} />
            <View style={styles.lines}>
                <AppText variant="labelStrong" color={palette.text} numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="label" color={palette.mutedText} numberOfLines={1}>
                    {text}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    quote: { flexDirection: 'row', gap: spacing.sm },
    bar: { width: 3, borderRadius: radii.pill },
    lines: { flexShrink: 1 },
});
