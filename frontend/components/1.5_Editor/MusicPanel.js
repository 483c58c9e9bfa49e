/** The Music tool. Choosing a track plays it; a video can also keep or drop its own sound. */
import Microphone2 from 'iconsax-react-nativejs/dist/esm/Microphone2';
import Music from 'iconsax-react-nativejs/dist/esm/Music';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import updateDraft from '../../../backend/drafts/updateDraft.js';
import { MUSIC_TRACKS } from '../../../functions/domain/musicTracks.js';
import joinLabels from '../../helper/joinLabels.js';
import { setIsMuted } from '../../hooks/useIsMuted.js';
import OptionScroller from './OptionScroller.js';
import TrackTile from './TrackTile.js';

export default function MusicPanel({ draft, editor }) {
    const { hasAudio, isMuted } = editor.item;
    const keepsOwnSound = Boolean(hasAudio) && !isMuted;

    function previewTrack(musicTrackId) {
        updateDraft(draft.id, { musicTrackId });
        setIsMuted(false);
    }

    function removeMusic(itemChanges) {
        updateDraft(draft.id, { musicTrackId: null });
        if (hasAudio) editor.updateItem(() => itemChanges);
    }

    return (
        <OptionScroller label="Music">
            {hasAudio && (
                <TrackTile
                    icon={Microphone2}
                    title="Original sound"
                    description="As recorded"
                    isSelected={!draft.musicTrackId && keepsOwnSound}
                    onPress={() => removeMusic({ isMuted: false })}
                />
            )}
            <TrackTile
                icon={VolumeSlash}
                title="No sound"
                description="Silent"
                isSelected={!draft.musicTrackId && !keepsOwnSound}
                onPress={() => removeMusic({ isMuted: true })}
            />
            {Object.entries(MUSIC_TRACKS).map(([trackId, { title, genre, bpm }]) => (
                <TrackTile
                    key={trackId}
                    icon={Music}
                    title={title}
                    description={joinLabels(genre, `${bpm} bpm`)}
                    isSelected={trackId === draft.musicTrackId}
                    onPress={() => previewTrack(trackId)}
                />
            ))}
        </OptionScroller>
    );
}
