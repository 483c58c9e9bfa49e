/** Play, a seekable waveform and the time of a note: `{ uri, durationSec, waveform }`. */
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import formatPlaybackTime from '../../helper/formatPlaybackTime.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { VoicePlayerContext } from './VoicePlayerProvider.js';
import WaveformSlider from './WaveformSlider.js';

export default function VoiceNote({ note: { uri, durationSec, waveform }, palette, onLongPress }) {
    const player = useContext(VoicePlayerContext);
    const isActive = uri === player.activeUri;
    const isPlaying = isActive && player.isPlaying;
    const positionSec = isActive ? Math.min(player.positionSec, durationSec) : 0;

    return (
        <View style={styles.note}>
            <IconButton
                icon={isPlaying ? Pause : Play}
                iconVariant="Bold"
                iconSize={20}
                label={isPlaying ? 'Pause voice note' : 'Play voice note'}
                color={palette.accent}
                disabled={!uri}
                onPress={isPlaying ? player.pause : () => player.play(uri)}
                onLongPress={onLongPress}
            />
            <WaveformSlider
                levels={waveform}
                positionSec={positionSec}
                durationSec={durationSec}
                palette={palette}
                onSeek={(targetSec) => uri && player.seek(uri, targetSec)}
            />
            <AppText variant="label" color={palette.text} style={styles.time}>
                {formatPlaybackTime(positionSec || durationSec)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', paddingRight: 13 },
    time: {
        minWidth: 30,
        marginLeft: spacing.sm,
        textAlign: 'right',
        fontVariant: ['tabular-nums'],
    },
});
