/** Plays or pauses a reported voice note. */
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { useContext } from 'react';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import { VoicePlayerContext } from '../1.2_Conversation/VoicePlayerProvider.js';
import Button from '../Button.js';

export default function VoiceNoteButton({ mediaId }) {
    const { isPlaying, play, pause } = useContext(VoicePlayerContext);
    return (
        <Button
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause voice note' : 'Play voice note'}
            onPress={isPlaying ? pause : () => play(getMediaUrl(mediaId))}
        />
    );
}
