/** An unread count in a small pill. Renders nothing for 0. */
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '../theme.js';
import AppText from './AppText.js';

const MAX_COUNT = 99;

export default function Badge({ count, style }) {
    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, style]}>
            <AppText variant="tiny" maxFontSizeMultiplier={1.2} style={styles.count}>
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 18,
        minHeight: 18,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 5,
        borderRadius: radii.pill,
        backgroundColor: colors.action,
    },
    count: { fontFamily: fonts.semiBold, color: colors.onAction },
});
