/** A blur of a media item, which fills the space that the fitted item leaves empty. */
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';

const BLUR_RADIUS = 30;

export default function ReelBackdrop({ item }) {
    return (
        <Image
            source={getMediaUrl(item.thumbnailId)}
            blurRadius={BLUR_RADIUS}
            accessibilityLabel=""
            style={styles.backdrop}
        />
    );
}

const styles = StyleSheet.create({
    // It overflows its parent, because a blur fades out at the image's edges.
    backdrop: { position: 'absolute', inset: -2 * BLUR_RADIUS },
});
