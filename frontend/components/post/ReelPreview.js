/** A reel playing in its card, with a button that opens it full screen. */
import { StackActions, useNavigation } from '@react-navigation/native';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import MediaPill from '../media/MediaPill.js';
import MediaView from '../media/MediaView.js';
import Touchable from '../Touchable.js';
import MediaPressable from './MediaPressable.js';

export default function ReelPreview({ post, isActive, onPress }) {
    const navigation = useNavigation();
    const openReels = () => navigation.dispatch(StackActions.push('Reels', { postId: post.id }));
    return (
        <>
            <MediaPressable onPress={onPress}>
                <MediaView
                    item={post.media[0]}
                    label={`Reel by ${post.author.handle}`}
                    isActive={isActive}
                    isSilent={Boolean(post.musicTrackId)}
                />
            </MediaPressable>
            <Touchable
                label="Watch full screen"
                style={styles.fullScreenButton}
                onPress={openReels}
            >
                <MediaPill icon={Maximize4} />
            </Touchable>
        </>
    );
}

const styles = StyleSheet.create({
    fullScreenButton: { position: 'absolute', top: 60, right: spacing.md, zIndex: 1 },
});
