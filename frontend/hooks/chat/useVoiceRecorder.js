/** Records from mount until `stop()`, the time limit or leaving the screen, whichever is first. */
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { MAX_VOICE_NOTE_SEC } from '../../../functions/domain/chatSchemas.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { buildWaveform, toWaveformLevel } from '../../../functions/domain/waveform.js';
import { configureAudioSession } from '../../helper/audioSession.js';
import useIsForeground from '../useIsForeground.js';

const RECORDING_OPTIONS = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 100;

export default function useVoiceRecorder({ onError }) {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    const isForeground = useIsForeground();
    const isOnScreen = useIsFocused() && isForeground;
    const [{ levels, durationSec }, setProgress] = useState({ levels: [], durationSec: 0 });
    const [recording, setRecording] = useState(null);
    const stopPromiseRef = useRef(null);

    async function finishRecording() {
        await recorder.stop();
        const finished = { uri: recorder.uri, durationSec, waveform: buildWaveform(levels) };
        await configureAudioSession({ allowsRecording: false });
        setRecording(finished);
        return finished;
    }

    /** Resolves with `{ uri, durationSec, waveform }`, or with undefined after calling `onError`. */
    function stop() {
        stopPromiseRef.current ??= finishRecording().catch(onError);
        return stopPromiseRef.current;
    }

    const sampleRecorder = useEffectEvent(() => {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        if (!isRecording || stopPromiseRef.current) return;
        setProgress({
            levels: [...levels, toWaveformLevel(metering)],
            durationSec: Math.min(durationMillis / SECOND_MS, MAX_VOICE_NOTE_SEC),
        });
    });
    const handleError = useEffectEvent(onError);

    // A layout effect's cleanup runs before useAudioRecorder releases the native recorder.
    useLayoutEffect(() => {
        let isMounted = true;
        async function startRecording() {
            await configureAudioSession({ allowsRecording: true });
            await recorder.prepareToRecordAsync();
            recorder.record();
            if (!isMounted) await recorder.stop();
        }
        startRecording().catch((error) => isMounted && handleError(error));
        const timer = setInterval(() => sampleRecorder(), METERING_INTERVAL_MS);

        return () => {
            isMounted = false;
            clearInterval(timer);
            if (recorder.isRecording) recorder.stop().catch(noop);
            configureAudioSession({ allowsRecording: false }).catch(noop);
        };
    }, [recorder]);

    const mustStop = durationSec >= MAX_VOICE_NOTE_SEC || (durationSec > 0 && !isOnScreen);
    const stopAutomatically = useEffectEvent(stop);
    useEffect(() => {
        if (mustStop) stopAutomatically();
    }, [mustStop]);

    return { levels, durationSec, recording, stop };
}
