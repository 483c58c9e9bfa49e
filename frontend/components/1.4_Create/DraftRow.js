/** One saved draft, with buttons to continue and to delete it. */
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { StyleSheet, View } from 'react-native';
import deleteDraft from '../../../backend/drafts/deleteDraft.js';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import MediaTile from '../media/MediaTile.js';
import Touchable from '../Touchable.js';
import { POST_TYPES } from './postTypeOptions.js';

export default function DraftRow({ draft, onPress }) {
    const title = POST_TYPES[draft.type]?.label ?? 'Draft';

    function confirmDeletion() {
        runConfirmedAction({
            title: 'Delete this draft?',
            message:
                'Its edits, its caption and anything you shot for it in Liftfolk will be lost.',
            confirmLabel: 'Delete',
            action: () => deleteDraft(draft),
        });
    }

    return (
        <View style={styles.row}>
            <Touchable
                isWide
                label={`Continue ${title.toLowerCase()}`}
                accessibilityHint={draft.caption}
                style={styles.summary}
                onPress={onPress}
            >
                <MediaTile item={draft.items[0]} width={48} />
                <View style={styles.labels}>
                    <AppText variant="name">
                        {joinLabels(title, formatElapsedTime(draft.updatedAt))}
                    </AppText>
                    <AppText variant="secondary" numberOfLines={1}>
                        {draft.caption.trim() || 'No caption yet'}
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                icon={Trash}
                iconSize={20}
                label="Delete draft"
                color={colors.secondaryText}
                onPress={confirmDeletion}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.md,
        paddingLeft: 14,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    summary: { flex: 1, flexDirection: 'row', gap: 12 },
    labels: { flex: 1 },
});
