/** What My gym shows without a home gym: a picker that saves the choice to the profile. */
import { useMutation } from '@tanstack/react-query';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { useState } from 'react';
import updateProfile from '../../../backend/accounts/updateProfile.js';
import showError from '../../helper/showError.js';
import useBottomInset from '../../hooks/useBottomInset.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import GymPicker from '../pickers/GymPicker.js';
import GymSkeleton from './GymSkeleton.js';

export default function ChooseHomeGym({ title }) {
    const { handle, name, bio, photo } = useSession().profile;
    const paddingBottom = useBottomInset();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const saving = useMutation({
        mutationFn: (gym) => updateProfile({ handle, name, bio, photo, homeGymId: gym.id }),
        onError: showError,
    });
    if (saving.isPending) return <GymSkeleton />;
    return (
        <>
            <EmptyState
                icon={Weight}
                title={title}
                message="Choose your home gym to check in and see who's training. Other members can see your choice."
                actionLabel="Find your gym"
                style={{ paddingBottom }}
                onAction={() => setIsPickerOpen(true)}
            />
            <GymPicker
                isOpen={isPickerOpen}
                title="Home gym"
                onSelect={saving.mutate}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}
