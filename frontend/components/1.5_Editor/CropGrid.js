/** Rule-of-thirds lines over the canvas. */
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

const THIRD = '33.33%';

export default function CropGrid() {
    return (
        <>
            <View style={[styles.band, styles.column]} />
            <View style={[styles.band, styles.row]} />
        </>
    );
}

const styles = StyleSheet.create({
    band: { position: 'absolute', borderColor: colors.onPhotoTrack, pointerEvents: 'none' },
    column: {
        top: 0,
        bottom: 0,
        left: THIRD,
        right: THIRD,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
    row: { left: 0, right: 0, top: THIRD, bottom: THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
});
