/** The composer while a voice note is recorded, then previewed. Recording starts on mount. */
import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import StopCircle from 'iconsax-react-nativejs/dist/esm/StopCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { StyleSheet, View } from 'react-native';
import { MAX_VOICE_NOTE_SEC } from '../../../functions/domain/chatSchemas.js';
import { WAVEFORM_BAR_COUNT } from '../../../functions/domain/waveform.js';
import formatPlaybackTime from '../../helper/formatPlaybackTime.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import useVoiceRecorder from '../../hooks/chat/useVoiceRecorder.js';
import useConfirmDiscard from '../../hooks/useConfirmDiscard.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import SendButton from '../chat/SendButton.js';
import IconButton from '../IconButton.js';
import { OTHER_PALETTE } from './bubblePalettes.js';
import VoiceNote from './VoiceNote.js';
import Waveform from './Waveform.js';

const MIN_DURATION_SEC = 0.5;
const SILENT_LEVELS = Array(WAVEFORM_BAR_COUNT).fill(0);

export default function VoiceRecorder({ onSend, onClose }) {
    // Auto-lock would end a long recording.
    useKeepAwake('voiceNote', { suppressDeactivateWarnings: true });
    const { levels, durationSec, recording, stop } = useVoiceRecorder({
        onError() {
            showToast("Recording didn't work. Check that no other app is using the microphone.");
            onClose();
        },
    });
    useConfirmDiscard(true);

    const sending = useMutation({
        async mutationFn() {
            const finishedRecording = await stop();
            if (finishedRecording) await onSend(finishedRecording);
        },
        onSuccess: onClose,
        onError: showError,
    });
    const isTooShort = durationSec < MIN_DURATION_SEC;

    return (
        <>
            {durationSec >= MAX_VOICE_NOTE_SEC && (
                <AppText variant="caption" role="status" style={styles.limit}>
                    Recording stopped at the {MAX_VOICE_NOTE_SEC / 60}-minute limit.
                </AppText>
            )}
            <View style={styles.row}>
                <IconButton
                    icon={Trash}
                    label="Cancel recording"
                    color={colors.danger}
                    onPress={onClose}
                />
                <View style={styles.pill}>
                    {recording ? (
                        <VoiceNote note={recording} palette={OTHER_PALETTE} />
                    ) : (
                        <View style={styles.meter}>
                            <AppText
                                variant="labelStrong"
                                role="timer"
                                color={colors.danger}
                                style={styles.time}
                            >
                                {formatPlaybackTime(Math.floor(durationSec))}
                            </AppText>
                            <Waveform
                                levels={[...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)}
                                progress={1}
                                palette={OTHER_PALETTE}
                            />
                            <IconButton
                                icon={StopCircle}
                                iconVariant="Bold"
                                iconSize={26}
                                label="Stop recording"
                                color={colors.danger}
                                disabled={isTooShort}
                                onPress={stop}
                            />
                        </View>
                    )}
                </View>
                <SendButton
                    label="Send voice note"
                    disabled={isTooShort || sending.isPending}
                    onPress={() => sending.mutate()}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    limit: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    pill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surface },
    meter: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
    time: { minWidth: 38, fontVariant: ['tabular-nums'] },
});
