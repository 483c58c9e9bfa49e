/** An empty slot in the photo grid. The next one to fill is highlighted. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import Touchable from '../Touchable.js';

export default function EmptyPhotoTile({ index, isNext, isBusy, onPress }) {
    return (
        <Touchable
            label={`Add photo ${index + 1}`}
            disabled={isBusy}
            style={[styles.tile, isNext && styles.nextTile]}
            onPress={onPress}
        >
            {isNext && isBusy ? (
                <ActivityIndicator aria-hidden color={colors.action} />
            ) : (
                <Add size={32} color={isNext ? colors.action : colors.idleIcon} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: 'center',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    nextTile: { backgroundColor: colors.tint },
});
