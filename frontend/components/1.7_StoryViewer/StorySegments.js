/** One bar for each of an author's stories. The one at `index` fills with `progress`. */
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import PlaybackBar from '../media/PlaybackBar.js';

const DENSE_SEGMENT_COUNT = 20;

export default function StorySegments({ count, index, progress }) {
    return (
        <View
            accessible
            role="img"
            aria-label={`Story ${index + 1} of ${count}`}
            style={[styles.segments, count > DENSE_SEGMENT_COUNT && styles.dense]}
        >
            {range(count).map((segmentIndex) =>
                segmentIndex === index ? (
                    <PlaybackBar key={segmentIndex} progress={progress} style={styles.segment} />
                ) : (
                    <View
                        key={segmentIndex}
                        style={[styles.segment, segmentIndex < index && styles.played]}
                    />
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    segments: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: spacing.gutter },
    dense: { gap: 1 },
    segment: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onPhotoTrack },
    played: { backgroundColor: colors.onPhoto },
});
