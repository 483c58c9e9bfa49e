/** The before or after photo of a transformation, or the button that adds it. */
import { capitalize } from 'es-toolkit/string';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, radii, spacing } from '../../theme.js';
import SourceTile from '../1.4_Create/SourceTile.js';
import MediaPill from '../media/MediaPill.js';
import MediaView from '../media/MediaView.js';
import Touchable from '../Touchable.js';

export default function PhotoSlot({ slot, item, isLoading, ...touchableProps }) {
    return (
        <View style={styles.slot}>
            {item && !isLoading ? (
                <Touchable
                    isWide
                    label={`Change ${slot} photo`}
                    style={styles.button}
                    {...touchableProps}
                >
                    <MediaView item={item} />
                    <MediaPill icon={Edit2} label={capitalize(slot)} style={styles.pill} />
                </Touchable>
            ) : (
                <SourceTile
                    icon={GalleryAdd}
                    label={`${capitalize(slot)} photo`}
                    description="Tap to add"
                    isLoading={isLoading}
                    style={styles.button}
                    {...touchableProps}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    slot: { flex: 1, aspectRatio: CARD_ASPECT_RATIO },
    button: {
        flex: 1,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    pill: { position: 'absolute', bottom: spacing.md },
});
