/** One end of a trim, with buttons that move it: `onStep(-1)` earlier, `onStep(1)` later. */
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { StyleSheet, View } from 'react-native';
import formatPlaybackTime from '../../helper/formatPlaybackTime.js';
import { colors, radii } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

const ICON_SIZE = 18;

export default function TrimStepper({ label, timeSec, onStep }) {
    return (
        <View style={styles.stepper}>
            <IconButton
                icon={ArrowLeft2}
                iconSize={ICON_SIZE}

                label={`${label} earlier`}
                onPress={() => onStep(-1)}
            />
            <View accessible aria-live="polite" style={styles.value}>
                <AppText variant="tiny">{label}</AppText>
                <AppText variant="labelStrong">{formatPlaybackTime(timeSec)}</AppText>
            </View>
            <IconButton
                icon={ArrowRight2}
                iconSize={ICON_SIZE}

                label={`${label} later`}
                onPress={() => onStep(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.button,
        backgroundColor: colors.surface,
    },
    value: { flex: 1, alignItems: 'center' },
});
