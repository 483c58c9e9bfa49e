/** A sheet that searches gyms. It closes, then calls `onSelect` with `{ id, name, address, … }`. */
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import GymPickerList from './GymPickerList.js';

/** While `selectedGymId` is set, "Remove gym" calls `onSelect(null)`. */
export default function GymPicker({
    isOpen,
    title = 'Choose a gym',
    selectedGymId,
    onSelect,
    onClose,
}) {
    function selectGym(gym) {
        onClose();
        onSelect(gym);
    }

    const removeButton = (
        <Button label="Remove gym" variant="neutral" onPress={() => selectGym(null)} />
    );
    return (
        <Sheet
            isOpen={isOpen}
            title={title}
            size="tall"
            footer={selectedGymId ? removeButton : null}
            onClose={onClose}
        >
            <GymPickerList selectedGymId={selectedGymId} onSelect={selectGym} />
        </Sheet>
    );
}
