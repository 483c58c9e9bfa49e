/** Chooses friends and matches to add to a group. Mount it to open it. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { addGroupMembers } from '../../../backend/chat/groupActions.js';
import describeError from '../../helper/describeError.js';
import Button from '../Button.js';
import ContactPickerList from '../chat/ContactPickerList.js';
import FormError from '../FormError.js';
import Sheet from '../Sheet.js';

export default function AddMembersSheet({ group, maxCount, onClose }) {
    const [selectedMembers, setSelectedMembers] = useState([]);
    const selectedIds = selectedMembers.map(({ id }) => id);
    const addition = useMutation({
        mutationFn: () => addGroupMembers(group.id, selectedIds),
        onSuccess: onClose,
    });

    const addButton = (
        <Button
            label="Add"
            size="large"
            disabled={selectedIds.length === 0}
            isLoading={addition.isPending}
            onPress={() => addition.mutate()}
        />
    );

    return (
        <Sheet isOpen title="Add people" size="tall" footer={addButton} onClose={onClose}>
            <ContactPickerList
                excludedIds={group.members.map(({ id }) => id)}
                selectedMembers={selectedMembers}
                maxCount={maxCount}
                onChange={setSelectedMembers}
            />
            <FormError message={addition.error && describeError(addition.error)} />
        </Sheet>
    );
}
