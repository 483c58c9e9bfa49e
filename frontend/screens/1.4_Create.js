/** Create: pick from the camera or gallery and choose a type of post, or continue a draft. */
import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import createDraft from '../../backend/drafts/createDraft.js';
import { applyDraftType, DRAFT_TYPES, MAX_DRAFTS } from '../../backend/drafts/draftTypes.js';
import updateDraft from '../../backend/drafts/updateDraft.js';
import { MAX_PHOTOS_PER_POST } from '../../functions/domain/postSchemas.js';
import DraftRow from '../components/1.4_Create/DraftRow.js';
import PostTypeSheet from '../components/1.4_Create/PostTypeSheet.js';
import { POST_TYPES } from '../components/1.4_Create/postTypeOptions.js';
import SourceTiles from '../components/1.4_Create/SourceTiles.js';
import Banner from '../components/Banner.js';
import FormError from '../components/FormError.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SectionTitle from '../components/SectionTitle.js';
import useBottomInset from '../hooks/useBottomInset.js';
import useDrafts from '../hooks/useDrafts.js';
import useMediaImport from '../hooks/useMediaImport.js';
import useSession from '../hooks/useSession.js';
import { spacing } from '../theme.js';

const DRAFT_LIMIT_MESSAGE = `You can keep up to ${MAX_DRAFTS} drafts. Publish or delete one to start another.`;
const ANY_TYPE = {
    title: 'Create',
    description: `Up to ${MAX_PHOTOS_PER_POST} photos, or a video`,
    kinds: ['image', 'video'],
    maxCount: MAX_PHOTOS_PER_POST,
};

export default function Create({ navigation, route }) {
    const presetType = Object.keys(POST_TYPES).find((type) => type === route.params?.type);
    const { title, description, kinds, maxCount } = presetType
        ? { ...POST_TYPES[presetType], ...DRAFT_TYPES[presetType] }
        : ANY_TYPE;
    const { userId } = useSession();
    const paddingBottom = useBottomInset();
    const drafts = orderBy(Object.values(useDrafts() ?? {}), ['updatedAt'], ['desc']);
    const [untypedDraft, setUntypedDraft] = useState(null);
    const { startImport, pendingOptions, errorMessage } = useMediaImport((assets) =>
        createDraft(userId, assets),
    );

    function openDraft(draft, type = draft.type) {
        setUntypedDraft(type ? null : draft);
        if (!type) return;
        if (!draft.type) updateDraft(draft.id, applyDraftType(draft, type));
        const routeName = type === 'transformation' ? 'TransformationComposer' : 'Editor';
        navigation.navigate(routeName, { draftId: draft.id });
    }

    function startDraft(pickerOptions) {
        startImport(pickerOptions, { onSuccess: (draft) => draft && openDraft(draft, presetType) });
    }

    return (
        <Screen>
            <ScreenHeader title={title} />
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
                <FormError message={errorMessage} />
                {/* The limit applies before the picker opens, so that it never refuses a shot. */}
                {drafts.length < MAX_DRAFTS ? (
                    <SourceTiles
                        kinds={kinds}
                        maxCount={maxCount}
                        description={description}
                        pendingOptions={pendingOptions}
                        onSelect={startDraft}
                    />
                ) : (
                    <Banner variant="warning" message={DRAFT_LIMIT_MESSAGE} />
                )}
                {drafts.length > 0 && <SectionTitle>Drafts</SectionTitle>}
                {drafts.map((draft) => (
                    <DraftRow key={draft.id} draft={draft} onPress={() => openDraft(draft)} />
                ))}
            </ScrollView>
            {untypedDraft && (
                <PostTypeSheet
                    draft={untypedDraft}
                    onSelect={(type) => openDraft(untypedDraft, type)}
                    onClose={() => setUntypedDraft(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
