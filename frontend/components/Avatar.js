/** A member's photo in a rounded square, or their initial. Decorative: a name is always beside it. */
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import getMediaUrl from '../../backend/media/getMediaUrl.js';
import { colors, radii, sizes } from '../theme.js';
import AppText from './AppText.js';

const INITIAL_SIZE_RATIO = 0.42;

function getInitial(name) {
    const [initial = ''] = splitGraphemes(name.trim());
    return initial.toUpperCase();
}

export default function Avatar({ member, size = sizes.avatar, style }) {
    const photoId = member?.photo?.thumbnailId;
    const [failedPhotoId, setFailedPhotoId] = useState(null);
    const shape = { width: size, height: size, borderRadius: size * radii.avatarRatio };
    return (
        <View aria-hidden style={[styles.avatar, shape, style]}>
            {photoId && photoId !== failedPhotoId ? (
                <Image
                    source={getMediaUrl(photoId)}
                    recyclingKey={photoId}
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                    onError={() => setFailedPhotoId(photoId)}
                />
            ) : (
                <AppText
                    variant="name"
                    color={colors.action}
                    allowFontScaling={false}
                    style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
                >
                    {getInitial(member?.name ?? '')}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.tint,
    },
});
