/** A post's picture, filling its card. */
import { Image } from 'expo-image';
import { Pressable, StyleSheet } from 'react-native';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';

export default function PostMedia({ post, onPress }) {
    const [photo] = post.media;
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onPress}
        >
            <Image
                source={getMediaUrl(photo.id)}
                recyclingKey={photo.id}
                accessible
                accessibilityLabel={`Photo by ${post.author.handle}`}
                style={StyleSheet.absoluteFill}
            />
        </Pressable>
    );
}
