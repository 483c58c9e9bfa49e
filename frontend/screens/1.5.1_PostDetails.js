/** The Editor's last step: caption, category, tags and Publish. */
import { StyleSheet, View } from 'react-native';
import updateDraft from '../../backend/drafts/updateDraft.js';
import validateDraft from '../../backend/drafts/validateDraft.js';
import { MAX_CAPTION_GRAPHEMES } from '../../functions/domain/postSchemas.js';
import { POST_TYPES } from '../components/1.4_Create/postTypeOptions.js';
import DraftPreview from '../components/1.5.1_PostDetails/DraftPreview.js';
import TagFields from '../components/1.5.1_PostDetails/TagFields.js';
import withDraft from '../components/1.5_Editor/withDraft.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import FormScreen from '../components/FormScreen.js';
import TextField from '../components/TextField.js';
import describeError from '../helper/describeError.js';
import useBottomInset from '../hooks/useBottomInset.js';
import usePublishDraft from '../hooks/usePublishDraft.js';
import useToday from '../hooks/useToday.js';
import { colors, spacing } from '../theme.js';

function PostDetails({ draft, navigation }) {
    const paddingBottom = useBottomInset();
    const { mutate: publish, isPending, error } = usePublishDraft(draft);
    const fieldErrors = validateDraft(draft, useToday());
    const isErrorCurrent = error && (!error.field || error.field in fieldErrors);

    function editItem(item, toolId) {
        navigation.popTo('Editor', { draftId: draft.id, itemId: item.id, toolId });
    }

    const openTrimmer = () =>
        editItem(
            draft.items.find(({ kind }) => kind === 'video'),
            'trim',
        );

    return (
        <View style={[styles.screen, isPending && styles.locked]}>
            <FormScreen title={POST_TYPES[draft.type].title}>
                <DraftPreview draft={draft} onItemPress={editItem} />
                <TextField
                    multiline
                    label="Caption"
                    placeholder="How did it go?"
                    value={draft.caption}
                    error={fieldErrors.caption}
                    maxGraphemes={MAX_CAPTION_GRAPHEMES}
                    onChangeText={(caption) => updateDraft(draft.id, { caption })}
                />
                <TagFields draft={draft} />
            </FormScreen>
            <View style={[styles.footer, { paddingBottom }]}>
                {isErrorCurrent && (
                    <Banner
                        variant="danger"
                        message={describeError(error)}
                        actionLabel={error.field === 'trim' ? 'Trim' : undefined}
                        onAction={openTrimmer}
                    />
                )}
                <Button
                    label="Publish"
                    size="large"
                    isLoading={isPending}
                    onPress={() => publish()}
                />
            </View>
        </View>
    );
}

export default withDraft(PostDetails);

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    locked: { pointerEvents: 'none' },
    footer: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.hairline,
    },
});
