/** One member in the story tray: their ring above a `title`. */
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import StoryRing from '../StoryRing.js';
import Touchable from '../Touchable.js';

export const TRAY_RING_SIZE = 64;

// "Your story" no longer fits the tile above this scale.
const MAX_TITLE_SCALE = 1.15;

export default function TrayTile({ member, group, title, label, onPress }) {
    const seenState = group?.isSeen ? 'seen' : 'new';
    return (
        <Touchable
            label={group ? `${label}, ${seenState}` : label}
            style={styles.tile}
            onPress={onPress}
        >
            <StoryRing member={member} group={group} size={TRAY_RING_SIZE} />
            <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={styles.title}
            >
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { width: 70, alignItems: 'center', gap: spacing.xs },
    title: { alignSelf: 'stretch', paddingHorizontal: 2, textAlign: 'center' },
});
