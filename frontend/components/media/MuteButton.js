/** Toggles the app's mute switch. It is drawn over a photo or video. */
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import useIsMuted, { setIsMuted } from '../../hooks/useIsMuted.js';
import Touchable from '../Touchable.js';
import MediaPill from './MediaPill.js';

export default function MuteButton({ style }) {
    const isMuted = useIsMuted();
    return (
        <Touchable
            label={isMuted ? 'Unmute' : 'Mute'}
            style={style}
            onPress={() => setIsMuted(!isMuted)}
        >
            <MediaPill icon={isMuted ? VolumeSlash : VolumeHigh} />
        </Touchable>
    );
}
