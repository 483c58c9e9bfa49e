/** The loading state of a list of MemberRows. */
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme.js';
import Skeleton from './Skeleton.js';
import SkeletonGroup from './SkeletonGroup.js';

export default function RowSkeletons({ count = 6, style }) {
    return (
        <SkeletonGroup style={style}>
            {range(count).map((index) => (
                <View key={index} style={styles.row}>
                    <Skeleton style={styles.avatar} />
                    <View style={styles.lines}>
                        <Skeleton style={styles.name} />
                        <Skeleton style={styles.subtitle} />
                    </View>
                </View>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.sm },
    avatar: {
        width: sizes.avatar,
        height: sizes.avatar,
        borderRadius: sizes.avatar * radii.avatarRatio,
    },
    lines: { flex: 1, gap: spacing.sm },
    name: { width: '45%', height: 12 },
    subtitle: { width: '70%', height: 10 },
});
