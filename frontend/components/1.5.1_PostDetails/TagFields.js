/** A draft's category, its gym and people tags, and its collaborator. */
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import TagUser from 'iconsax-react-nativejs/dist/esm/TagUser';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import updateDraft from '../../../backend/drafts/updateDraft.js';
import { MAX_TAGGED_MEMBERS } from '../../../functions/domain/postSchemas.js';
import { spacing } from '../../theme.js';
import CategoryChips from '../CategoryChips.js';
import CollaboratorField from '../collaborations/CollaboratorField.js';
import LinkRow from '../LinkRow.js';
import GymPicker from '../pickers/GymPicker.js';
import MemberPicker from '../pickers/MemberPicker.js';

function describeMembers(members) {
    return members.length > 1 ? `${members.length} people` : members[0]?.handle;
}

export default function TagFields({ draft }) {
    const [openPicker, setOpenPicker] = useState(null);
    const closePicker = () => setOpenPicker(null);

    return (
        <>
            <CategoryChips
                title="Category in Explore"
                value={draft.category}
                onChange={(category) => updateDraft(draft.id, { category })}
            />
            <View style={styles.rows}>
                <LinkRow
                    icon={Location}
                    label="Tag a gym"
                    value={draft.gym?.name}
                    onPress={() => setOpenPicker('gym')}
                />
                <LinkRow
                    icon={TagUser}
                    label="Tag people"
                    value={describeMembers(draft.taggedMembers)}
                    onPress={() => setOpenPicker('members')}
                />
                {draft.type !== 'story' && <CollaboratorField draft={draft} />}
            </View>
            <GymPicker
                isOpen={openPicker === 'gym'}
                title="Tag a gym"
                selectedGymId={draft.gym?.id}
                onSelect={(gym) => updateDraft(draft.id, { gym })}
                onClose={closePicker}
            />
            <MemberPicker
                isOpen={openPicker === 'members'}
                title="Tag people"
                selectedMembers={draft.taggedMembers}
                maxCount={MAX_TAGGED_MEMBERS}
                onChange={(taggedMembers) => updateDraft(draft.id, { taggedMembers })}
                onClose={closePicker}
            />
        </>
    );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
