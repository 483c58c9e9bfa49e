/** Holds the audio player of one looping track. */
import { useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import castIron from '../../../assets/music/cast-iron.m4a';
import chalkDust from '../../../assets/music/chalk-dust.m4a';
import coolDown from '../../../assets/music/cool-down.m4a';
import heavySingle from '../../../assets/music/heavy-single.m4a';
import lastRep from '../../../assets/music/last-rep.m4a';
import nightRun from '../../../assets/music/night-run.m4a';
import warmUp from '../../../assets/music/warm-up.m4a';
import { AUDIO_PLAYER_OPTIONS } from '../../helper/audioSession.js';

const TRACK_ASSETS = {
    'warm-up': warmUp,
    'heavy-single': heavySingle,
    'night-run': nightRun,
    'chalk-dust': chalkDust,
    'last-rep': lastRep,
    'cast-iron': castIron,
    'cool-down': coolDown,
};

function playLooped(player) {
    player.loop = true;
    player.play();
}

export default function MusicLoop({ trackId, isPlaying }) {
    const player = useAudioPlayer(TRACK_ASSETS[trackId], AUDIO_PLAYER_OPTIONS);
    useEffect(() => {
        if (isPlaying) playLooped(player);
        else player.pause();
    }, [player, isPlaying]);
    return null;
}
