/** The one audio session that music, videos and voice notes share on a phone. */
import { setAudioModeAsync } from 'expo-audio';

/** By default, pausing a player on iOS ends the session, which stops any video or recording. */
export const AUDIO_PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** Sound starts only on a tap, so it ignores the silent switch. The member's own music plays on. */
export function configureAudioSession({ allowsRecording }) {
    return setAudioModeAsync({
        allowsRecording,
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
    });
}
