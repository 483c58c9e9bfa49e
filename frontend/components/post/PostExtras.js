/** The pills over a post: its highlight reel, tagged people and music, and the mute button. */
import Music from 'iconsax-react-nativejs/dist/esm/Music';
import VideoPlay from 'iconsax-react-nativejs/dist/esm/VideoPlay';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MUSIC_TRACKS } from '../../../functions/domain/musicTracks.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import MediaPill from '../media/MediaPill.js';
import MuteButton from '../media/MuteButton.js';
import Sheet from '../Sheet.js';
import Touchable from '../Touchable.js';
import HighlightReel from './HighlightReel.js';
import TaggedMemberList from './TaggedMemberList.js';

export default function PostExtras({ post, onSheetOpenChange }) {
    const [openSheet, setOpenSheet] = useState(null);
    const openMember = useOpenMember();
    const track = MUSIC_TRACKS[post.musicTrackId];
    const tagCount = post.taggedUserIds.length;
    const highlight = post.type === 'transformation' ? post.media[2] : undefined;
    const hasSound = Boolean(track) || post.media[0].kind === 'video';
    if (!hasSound && !highlight && tagCount === 0) return null;

    function changeSheet(sheetName) {
        setOpenSheet(sheetName);
        onSheetOpenChange?.(sheetName !== null);
    }

    return (
        <View style={styles.extras}>
            {highlight && (
                <Touchable label="Watch highlight reel" onPress={() => changeSheet('highlight')}>
                    <MediaPill icon={VideoPlay} label="Highlight" />
                </Touchable>
            )}
            {tagCount > 0 && (
                <Touchable label={`${tagCount} tagged`} onPress={() => changeSheet('tags')}>
                    <MediaPill
                        icon={Profile}
                        label={highlight ? String(tagCount) : `${tagCount} tagged`}
                    />
                </Touchable>
            )}
            {track && <MediaPill icon={Music} label={track.title} />}
            {hasSound && <MuteButton style={styles.muteButton} />}
            <Sheet
                isOpen={openSheet === 'tags'}
                title="Tagged people"
                onClose={() => changeSheet(null)}
            >
                <TaggedMemberList post={post} onMemberPress={openMember} />
            </Sheet>
            <Sheet
                isOpen={openSheet === 'highlight'}
                title="Highlight reel"
                onClose={() => changeSheet(null)}
            >
                <HighlightReel post={post} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    extras: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        marginBottom: -spacing.sm,
        pointerEvents: 'box-none',
    },
    muteButton: { marginLeft: 'auto' },
});
