/** The form field `homeGymId`, chosen in the GymPicker. */
import { useQuery } from '@tanstack/react-query';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { getGymQuery } from '../../../backend/gyms/gymQueries.js';
import FieldButton from '../FieldButton.js';
import FieldFrame from '../FieldFrame.js';
import GymPicker from '../pickers/GymPicker.js';

const LABEL = 'Home gym';

export default function HomeGymField({ control }) {
    const {
        field: { value: gymId, onChange },
        fieldState: { error },
    } = useController({ control, name: 'homeGymId' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [pickedGym, setPickedGym] = useState(null);
    const { data: storedGym } = useQuery({
        ...getGymQuery(gymId),
        enabled: gymId !== null && pickedGym === null,
    });

    function selectGym(gym) {
        setPickedGym(gym);
        onChange(gym?.id ?? null);
    }

    const text = gymId ? (pickedGym?.name ?? storedGym?.name ?? 'Your gym') : 'Find your gym';
    return (
        <FieldFrame label={LABEL} hint="Optional. Other members can see it." error={error?.message}>
            <FieldButton
                icon={SearchNormal1}
                label={`${LABEL}, ${text}`}
                text={text}
                hasValue={Boolean(gymId)}
                onPress={() => setIsPickerOpen(true)}
            />
            <GymPicker
                isOpen={isPickerOpen}
                title={LABEL}
                selectedGymId={gymId}
                onSelect={selectGym}
                onClose={() => setIsPickerOpen(false)}
            />
        </FieldFrame>
    );
}
