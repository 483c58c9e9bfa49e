/** Editor: crop, trim, filter, text and music. The route's `itemId` and `toolId` are the selection. */
import { capitalize } from 'es-toolkit/string';
import { StyleSheet, View } from 'react-native';
import { POST_TYPES } from '../components/1.4_Create/postTypeOptions.js';
import EditorCanvas from '../components/1.5_Editor/EditorCanvas.js';
import PhotoStrip from '../components/1.5_Editor/PhotoStrip.js';
import { TOOLS_BY_KIND } from '../components/1.5_Editor/tools.js';
import ToolTabs from '../components/1.5_Editor/ToolTabs.js';
import withDraft from '../components/1.5_Editor/withDraft.js';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SegmentedControl from '../components/SegmentedControl.js';
import showError from '../helper/showError.js';
import useItemEditor from '../hooks/useItemEditor.js';
import usePublishDraft from '../hooks/usePublishDraft.js';
import { spacing } from '../theme.js';

// Fits every photo tool, so that the canvas keeps its size when the tool changes.
const PANEL_HEIGHT = 104;

function Editor({ draft, navigation, route }) {
    const editor = useItemEditor(draft, route.params.itemId);
    const publishing = usePublishDraft(draft);
    const tools = TOOLS_BY_KIND[editor.item.kind];
    const tool = tools.find(({ id }) => id === route.params.toolId) ?? tools[0];

    const selectItem = (itemId) => navigation.setParams({ itemId });
    const selectTool = (toolId) => navigation.setParams({ toolId });
    const openDetails = () => navigation.navigate('PostDetails', { draftId: draft.id });

    function handlePublishError(error) {
        showError(error);
        if (error.field === 'trim') selectTool('trim');
        if (error.field === 'caption') openDetails();
    }

    const headerActions = (
        <View style={styles.headerActions}>
            {draft.type === 'story' ? (
                <>
                    <Button
                        label="Details"
                        variant="tinted"
                        size="small"
                        disabled={publishing.isPending}
                        onPress={openDetails}
                    />
                    <Button
                        label="Publish"
                        size="small"
                        isLoading={publishing.isPending}
                        onPress={() =>
                            publishing.mutate(undefined, { onError: handlePublishError })
                        }
                    />
                </>
            ) : (
                <Button label="Next" size="small" onPress={openDetails} />
            )}
        </View>
    );

    return (
        <Screen>
            <ScreenHeader title={POST_TYPES[draft.type].title} right={headerActions} />
            <View style={[styles.body, publishing.isPending && styles.locked]}>
                <EditorCanvas
                    draft={draft}
                    editor={editor}
                    toolId={tool.id}
                    onTextTouch={() => selectTool('text')}
                />
                {draft.type === 'photo' && (
                    <PhotoStrip draft={draft} selectedItem={editor.item} onSelect={selectItem} />
                )}
                {draft.type === 'transformation' && (
                    <SegmentedControl
                        label="Part to edit"
                        options={draft.items.map(({ id, slot }) => ({
                            value: id,
                            label: capitalize(slot),
                        }))}
                        value={editor.item.id}
                        style={styles.slots}
                        onChange={selectItem}
                    />
                )}
                <View style={styles.panel}>
                    <tool.Panel key={editor.item.id} draft={draft} editor={editor} />
                </View>
                <ToolTabs tools={tools} value={tool.id} onChange={selectTool} />
            </View>
        </Screen>
    );
}

export default withDraft(Editor);

const styles = StyleSheet.create({
    headerActions: { flexDirection: 'row', gap: 6, paddingRight: spacing.xs },
    body: { flex: 1, gap: spacing.sm },
    locked: { pointerEvents: 'none' },
    slots: { marginHorizontal: spacing.sm },
    panel: { minHeight: PANEL_HEIGHT, justifyContent: 'center', gap: 6 },
});
