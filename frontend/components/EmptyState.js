/** What a list shows when it has nothing: an icon, a message and the next step. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Button from './Button.js';

const ICON_TILE_SIZE = 72;

export default function EmptyState({ icon: Icon, title, message, actionLabel, onAction, style }) {
    return (
        <View style={[styles.state, style]}>
            {Icon && (
                <View style={styles.iconTile}>
                    <Icon size={34} variant="Bulk" color={colors.action} />
                </View>
            )}
            <View style={styles.textColumn}>
                {Boolean(title) && (
                    <AppText variant="heading" role="heading" style={styles.centered}>
                        {title}
                    </AppText>
                )}
                <AppText variant={title ? 'secondary' : 'bodyMedium'} style={styles.centered}>
                    {message}
                </AppText>
            </View>
            {Boolean(actionLabel) && (
                <Button label={actionLabel} style={styles.action} onPress={() => onAction()} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        padding: spacing.xxl,
    },
    iconTile: {
        width: ICON_TILE_SIZE,
        height: ICON_TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: ICON_TILE_SIZE * radii.avatarRatio,
        backgroundColor: colors.tint,
    },
    textColumn: { maxWidth: 290, gap: spacing.xs },
    action: { minWidth: 132 },
    centered: { textAlign: 'center' },
});
