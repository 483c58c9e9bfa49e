/** A setting that is on or off. The whole row is the switch, so its target is the row's size. */
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radii } from '../theme.js';
import LinkRow from './LinkRow.js';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

export default function SwitchRow({ value, onChange, ...rowProps }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fadeMs }) },
        ],
    }));
    return (
        <LinkRow
            role="switch"
            isSelected={Boolean(value)}
            hasChevron={false}
            right={
                <View style={[styles.track, value && styles.activeTrack]}>
                    <Animated.View style={[styles.thumb, thumbStyle]} />
                </View>
            }
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.idleIcon,
    },
    activeTrack: { backgroundColor: colors.action },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
    },
});
