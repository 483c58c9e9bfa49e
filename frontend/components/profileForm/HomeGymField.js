/** The form field `homeGymId`, chosen in the GymPicker. */
import { useQuery } from '@tanstack/react-query';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import getGymNameQuery from '../../../backend/accounts/getGymNameQuery.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FieldFrame from '../FieldFrame.js';
import GymPicker from '../pickers/GymPicker.js';
import Touchable from '../Touchable.js';

const LABEL = 'Home gym';

export default function HomeGymField({ control }) {
    const {
        field: { value: gymId, onChange },
        fieldState: { error },
    } = useController({ control, name: 'homeGymId' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [pickedGym, setPickedGym] = useState(null);
    const { data: storedName } = useQuery({
        ...getGymNameQuery(gymId),
        enabled: gymId !== null && pickedGym === null,
    });

    function selectGym(gym) {
        setPickedGym(gym);
        onChange(gym?.id ?? null);
    }

    const text = gymId ? (pickedGym?.name ?? storedName ?? 'Your gym') : 'Find your gym';
    return (
        <FieldFrame label={LABEL} hint="Optional. Other members can see it." error={error?.message}>
            <Touchable
                isWide
                label={`${LABEL}, ${text}`}
                style={styles.button}
                onPress={() => setIsPickerOpen(true)}
            >
                <AppText
                    color={gymId ? colors.text : colors.secondaryText}
                    numberOfLines={1}
                    style={styles.text}
                >
                    {text}
                </AppText>
                <SearchNormal1 size={18} color={colors.secondaryText} />
            </Touchable>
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

const styles = StyleSheet.create({
    button: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14 },
    text: { flex: 1, fontSize: 16 },
});
