/** One reported target in the queue: whose it is, a preview of the copy, and why it was reported. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import formatQuantity from '../../helper/formatQuantity.js';
import joinLabels from '../../helper/joinLabels.js';
import { formatHandle, TARGET_LABELS } from '../../helper/moderationText.js';
import { sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import Card from '../Card.js';
import MediaTile from '../media/MediaTile.js';
import ReasonPill from './ReasonPill.js';

export default function CaseRow({ openCase }) {
    const navigation = useNavigation();
    const { id, targetType, member, content, reasons, reportCount, firstReportedAt } = openCase;
    const cover = content.media.find((item) => item.thumbnailId);

    return (
        <Card
            style={styles.card}
            onPress={() => navigation.navigate('ModerationReview', { kind: 'case', id })}
        >
            <View style={styles.header}>
                <Avatar member={member} />
                <View style={styles.titles}>
                    <AppText variant="name" numberOfLines={1}>
                        {joinLabels(TARGET_LABELS[targetType], formatHandle(member))}
                    </AppText>
                    <AppText variant="secondary">
                        {joinLabels(
                            formatQuantity(reportCount, 'report'),
                            formatElapsedTime(firstReportedAt),
                        )}
                    </AppText>
                </View>
                {cover && <MediaTile item={cover} width={sizes.avatar} aspectRatio={1} />}
            </View>
            {Boolean(content.text) && (
                <AppText numberOfLines={2}>{joinLabels(...content.text.split('\n'))}</AppText>
            )}
            <View style={styles.reasons}>
                {reasons.map((reason) => (
                    <ReasonPill key={reason} reason={reason} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, marginBottom: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
