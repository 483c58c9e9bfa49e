/** Under the member's own story: who has seen it, and Delete. Both pause the story. */
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { StyleSheet, View } from 'react-native';
import deleteOwnPost from '../../../backend/posts/deleteOwnPost.js';
import formatCount from '../../helper/formatCount.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

const DELETE_PROMPT = {
    title: 'Delete this story?',
    message: 'It will be gone for everyone. Your streak stays.',
    confirmLabel: 'Delete',
    successMessage: 'Story deleted.',
};

export default function OwnStoryActions({ story, onOpenViewers, onPauseChange, onDeleted }) {
    async function deleteStory() {
        onPauseChange(true);
        const isDeleted = await runConfirmedAction({
            ...DELETE_PROMPT,
            action: () => deleteOwnPost(story.id),
        });
        onPauseChange(false);
        if (isDeleted) onDeleted();
    }

    return (
        <View style={styles.actions}>
            <Touchable style={styles.viewers} onPress={onOpenViewers}>
                <Eye size={20} variant="Bold" color={colors.onDark} />
                <AppText variant="onPhotoStrong">
                    {story.viewCount > 0
                        ? `Seen by ${formatCount(story.viewCount)}`
                        : 'No views yet'}
                </AppText>
            </Touchable>
            <IconButton
                icon={Trash}
                iconSize={22}
                iconVariant="Bold"
                color={colors.onDark}
                label="Delete story"
                style={styles.delete}
                onPress={deleteStory}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
    viewers: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: colors.darkSurface,
    },
    delete: { backgroundColor: colors.darkSurface },
});
