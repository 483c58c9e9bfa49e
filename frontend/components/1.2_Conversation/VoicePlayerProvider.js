/** A chat's one audio player: one voice note plays at a time, and it survives list recycling. */
import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { createContext, useEffect, useState } from 'react';
import { AUDIO_PLAYER_OPTIONS } from '../../helper/audioSession.js';
import showToast from '../../helper/showToast.js';

const PLAYER_OPTIONS = { ...AUDIO_PLAYER_OPTIONS, updateInterval: 100 };
const END_TOLERANCE_SEC = 0.1;

export const VoicePlayerContext = createContext(null);

export default function VoicePlayerProvider({ children }) {
    const player = useAudioPlayer(null, PLAYER_OPTIONS);
    const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
    const isFocused = useIsFocused();
    const [activeUri, setActiveUri] = useState(null);
    const hasEnded = !playing && duration > 0 && currentTime >= duration - END_TOLERANCE_SEC;

    useEffect(() => {
        if (!isFocused) player.pause();
    }, [isFocused, player]);

    useEffect(() => {
        if (error) showToast("That voice note couldn't be played. Check your connection.");
    }, [error]);

    function loadNote(uri) {
        if (uri === activeUri && !error) return;
        player.replace(uri);
        setActiveUri(uri);
    }

    async function play(uri) {
        loadNote(uri);
        if (hasEnded) await player.seekTo(0);
        player.play();
    }

    async function seek(uri, positionSec) {
        loadNote(uri);
        await player.seekTo(positionSec);
    }

    const value = {
        activeUri,
        isPlaying: playing,
        positionSec: hasEnded ? 0 : currentTime,
        play,
        seek,
        pause: () => player.pause(),
    };
    return <VoicePlayerContext value={value}>{children}</VoicePlayerContext>;
}
