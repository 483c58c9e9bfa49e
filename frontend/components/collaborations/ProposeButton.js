/** Starts a collaboration: a gym picks a creator to invite, and a creator picks a gym to ask. */
import { useMutation } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import { proposeCollaboration } from '../../../backend/gyms/collaborationActions.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import Button from '../Button.js';
import GymPicker from '../pickers/GymPicker.js';
import Sheet from '../Sheet.js';
import CreatorList from './CreatorList.js';

export default function ProposeButton({ isGym, collaborations }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const closePicker = () => setIsPickerOpen(false);
    const { mutate, isPending } = useMutation({
        mutationFn: (account) => proposeCollaboration(account.id),
        onMutate: closePicker,
        onSuccess({ state }, { handle }) {
            if (state === 'accepted') showToast(`You collaborate with @${handle}.`);
            else showToast(isGym ? 'Invitation sent.' : 'Request sent.');
        },
        onError: showError,
    });
    const label = isGym ? 'Invite a creator' : 'Ask a gym';
    const pickerProps = { isOpen: isPickerOpen, title: label, onClose: closePicker };

    return (
        <>
            <Button
                icon={Add}
                label={label}
                variant="tinted"
                isLoading={isPending}
                onPress={() => setIsPickerOpen(true)}
            />
            {isGym ? (
                <Sheet size="tall" {...pickerProps}>
                    <CreatorList collaborations={collaborations} onInvite={mutate} />
                </Sheet>
            ) : (
                <GymPicker {...pickerProps} onSelect={mutate} />
            )}
        </>
    );
}
