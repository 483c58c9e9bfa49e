/** One choice of music. */
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function TrackTile({ icon: Icon, title, description, isSelected, onPress }) {
    const selectedColor = isSelected ? colors.onAction : undefined;
    return (
        <Touchable
            role="radio"
            label={title}
            accessibilityHint={description}
            isSelected={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            onPress={onPress}
        >
            <Icon size={22} variant="Bold" color={selectedColor ?? colors.action} />
            <AppText variant="labelStrong" color={selectedColor} style={styles.title}>
                {title}
            </AppText>
            <AppText variant="tiny" color={selectedColor}>
                {description}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        minWidth: 96,
        padding: 12,
        borderRadius: radii.bubble,
        backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.action },
    title: { marginTop: spacing.md },
});
