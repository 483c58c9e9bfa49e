/** A photo in a bubble. Pressing it opens the viewer. */
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import useAttachmentUri from '../../hooks/chat/useAttachmentUri.js';
import { colors, spacing } from '../../theme.js';
import Touchable from '../Touchable.js';

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 1.8;

export default function PhotoAttachment({ message, onLongPress }) {
    const navigation = useNavigation();
    const uri = useAttachmentUri(message);
    const { id, media, vanish, replyToId, isQueued } = message;
    const aspectRatio = clamp(media.width / media.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

    return (
        <Touchable
            isWide
            label="Photo"
            disabled={isQueued}
            style={[styles.photo, { aspectRatio }, replyToId && styles.belowQuote]}
            onPress={() => navigation.navigate('ChatPhoto', { messageId: id })}
            onLongPress={onLongPress}
        >
            <Image
                source={uri}
                recyclingKey={id}
                cachePolicy={vanish ? 'memory' : 'disk'}
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    photo: { backgroundColor: colors.hairline },
    belowQuote: { marginTop: spacing.sm },
});
