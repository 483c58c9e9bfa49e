/** A transformation's before photo over its after photo, split by a divider that can be dragged. */
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import formatTimeBetween from '../../helper/formatTimeBetween.js';
import joinLabels from '../../helper/joinLabels.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import { colors, motion, spacing } from '../../theme.js';
import MediaPill from '../media/MediaPill.js';
import MediaView from '../media/MediaView.js';
import Touchable from '../Touchable.js';
import CompareHandle from './CompareHandle.js';
import MediaPressable from './MediaPressable.js';

const CENTER = 0.5;

const formatDate = (date) => dayjs(date).format('D MMM YYYY');

export default function CompareSlider({ post: { media, author }, onPress }) {
    const [before, after] = media;
    const width = useContentWidth();
    // The fraction of the card that shows the before photo.
    const split = useSharedValue(CENTER);

    // The clip moves left and its content moves right by as much, so a drag needs no layout.
    const clipStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (split.get() - 1) * width }],
    }));
    const contentStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (1 - split.get()) * width }],
    }));

    function toggleSplit(target) {
        split.set(
            withTiming(split.get() === target ? CENTER : target, { duration: motion.moveMs }),
        );
    }

    const sides = [
        { name: 'Before', date: formatDate(before.date), target: 1 },
        { name: 'After', date: formatDate(after.date), target: 0 },
    ];

    return (
        <>
            <MediaPressable onPress={onPress}>
                <MediaView item={after} label={`After photo by ${author.handle}`} />
                <Animated.View style={[styles.clip, clipStyle]}>
                    <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                        <MediaView item={before} label={`Before photo by ${author.handle}`} />
                    </Animated.View>
                    <View style={styles.divider} />
                </Animated.View>
            </MediaPressable>
            <CompareHandle
                split={split}
                trackWidth={width}
                label={formatTimeBetween(before.date, after.date)}
            />
            <View style={styles.dates}>
                {sides.map(({ name, date, target }) => (
                    <Touchable
                        key={name}
                        label={`${name}, ${date}`}
                        accessibilityHint="Shows the whole photo"
                        style={styles.date}
                        onPress={() => toggleSplit(target)}
                    >
                        <MediaPill label={joinLabels(name, date)} numberOfLines={2} />
                    </Touchable>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
    divider: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        width: 2,
        backgroundColor: colors.onPhoto,
    },
    dates: {
        position: 'absolute',
        top: 60,
        left: spacing.gutter,
        right: spacing.gutter,
        zIndex: 1,
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: spacing.xs,
        pointerEvents: 'box-none',
    },
    date: { flexShrink: 1 },
});
