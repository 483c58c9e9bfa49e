/** The current and best streak, side by side. */
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import { StyleSheet, View } from 'react-native';
import { getCurrentStreak } from '../../../functions/domain/streak.js';
import { pluralize } from '../../helper/formatQuantity.js';
import { colors, spacing } from '../../theme.js';
import StatTile from '../StatTile.js';

export default function StreakTiles({ streak, today }) {
    const current = getCurrentStreak(streak, today);
    return (
        <View style={styles.tiles}>
            <StatTile
                icon={Flash}
                iconColor={colors.streak}
                label="Current streak"
                value={current}
                unit={pluralize(current, 'day')}
            />
            <StatTile
                icon={Cup}
                label="Best streak"
                value={streak.best}
                unit={pluralize(streak.best, 'day')}
            />
        </View>
    );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.md } });
