/** A reported photo or video, uncropped. A video plays only when the moderator starts it. */
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { colors, radii, spacing } from '../../theme.js';
import IconButton from '../IconButton.js';
import MediaView from '../media/MediaView.js';
import MuteButton from '../media/MuteButton.js';

export default function ReportedMedia({ item }) {
    const [isPlaying, setIsPlaying] = useState(false);
    const isFocused = useIsFocused();
    const isVideo = item.kind === 'video';
    const aspectRatio = item.width >= item.height ? 1 : CARD_ASPECT_RATIO;
    const label = isVideo ? 'Reported video' : 'Reported photo';

    return (
        <View style={[styles.frame, { aspectRatio }]}>
            {item.width ? (
                <MediaView
                    isPreloaded
                    item={item}
                    fit="contain"
                    label={label}
                    isActive={isPlaying && isFocused}
                />
            ) : (
                // A chat photo's copy has no size, and may be view-once, so it is not cached.
                <Image
                    accessible
                    source={getMediaUrl(item.id)}
                    accessibilityLabel={label}
                    cachePolicy="none"
                    contentFit="contain"
                    style={StyleSheet.absoluteFill}
                />
            )}
            {isVideo && (
                <View style={styles.controls}>
                    <IconButton
                        icon={isPlaying ? Pause : Play}
                        iconVariant="Bold"
                        label={isPlaying ? 'Pause' : 'Play'}
                        variant="onPhoto"
                        onPress={() => setIsPlaying(!isPlaying)}
                    />
                    <MuteButton />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        overflow: 'hidden',
        borderRadius: radii.bubble,
        backgroundColor: colors.mediaBackground,
    },
    controls: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
