/** A draft's collaborator. It shows only for an account that has an accepted collaboration. */
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useState } from 'react';
import updateDraft from '../../../backend/drafts/updateDraft.js';
import { getOwnCollaborationsQuery } from '../../../backend/gyms/collaborationQueries.js';
import usePagedList from '../../hooks/usePagedList.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import LinkRow from '../LinkRow.js';
import PagedSheetList from '../PagedSheetList.js';
import PickerRow from '../pickers/PickerRow.js';
import Sheet from '../Sheet.js';

export default function CollaboratorField({ draft }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const list = usePagedList(getOwnCollaborationsQuery('accepted'));
    const isSelected = (member) => member.id === draft.collaborator?.id;
    if (list.items.length === 0 && !draft.collaborator) return null;

    function selectCollaborator(collaborator) {
        updateDraft(draft.id, { collaborator });
        setIsPickerOpen(false);
    }

    return (
        <>
            <LinkRow
                icon={Profile2User}
                label="Collaborator"
                value={draft.collaborator?.handle}
                onPress={() => setIsPickerOpen(true)}
            />
            <Sheet
                isOpen={isPickerOpen}
                title="Post together with"
                size="tall"
                tallHeight="60%"
                footer={
                    draft.collaborator && (
                        <Button
                            label="Remove collaborator"
                            variant="neutral"
                            onPress={() => selectCollaborator(null)}
                        />
                    )
                }
                onClose={() => setIsPickerOpen(false)}
            >
                <PagedSheetList
                    list={list}
                    renderItem={({ item: member }) => (
                        <PickerRow
                            role="radio"
                            member={member}
                            isSelected={isSelected(member)}
                            onPress={() => selectCollaborator(member)}
                        />
                    )}
                    emptyState={
                        <EmptyState icon={Profile2User} message="You have no collaborations." />
                    }
                />
            </Sheet>
        </>
    );
}
