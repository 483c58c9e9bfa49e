/** Chooses the part of a video to publish. `video` is the result of probeVideo. */
import { StyleSheet, View } from 'react-native';
import { MAX_VIDEO_SEC } from '../../../functions/domain/videoLimits.js';
import {
    getTrimDuration,
    getTrimError,
    limitTrim,
    moveTrimEnd,
    stepTrimStart,
} from '../../../functions/domain/videoTrim.js';
import { colors, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Filmstrip from './Filmstrip.js';
import TrimStepper from './TrimStepper.js';

const END_STEP_SEC = 1;

export default function VideoTrimmer({ uri, video, trim, onChange }) {
    const error = getTrimError(trim);
    return (
        <View role="group" aria-label="Trim" style={styles.trimmer}>
            <View style={styles.summary}>
                <View style={styles.labels}>
                    <AppText variant="name">{getTrimDuration(trim).toFixed(1)} s selected</AppText>
                    {error && (
                        <AppText role="alert" variant="error">
                            {error}
                        </AppText>
                    )}
                </View>
                {error && (
                    <Button
                        label={`Keep ${MAX_VIDEO_SEC} seconds`}
                        variant="tinted"
                        size="small"
                        onPress={() => onChange(limitTrim(trim))}
                    />
                )}
            </View>
            <Filmstrip
                uri={uri}
                video={video}
                trim={trim}
                color={error ? colors.liked : colors.sky}
                onChange={onChange}
            />
            <View style={styles.steppers}>
                <TrimStepper
                    label="Start"
                    timeSec={trim.startSec}

                    onStep={(direction) => onChange(stepTrimStart(trim, direction, video))}
                />
                <TrimStepper
                    label="End"
                    timeSec={trim.endSec}

                    onStep={(direction) =>
                        onChange(moveTrimEnd(trim, trim.endSec + direction * END_STEP_SEC, video))
                    }
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    trimmer: { gap: spacing.sm },
    summary: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
    labels: { flex: 1 },
    steppers: { flexDirection: 'row', gap: spacing.sm },
});
