/** GymPicker's search field and results. */
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import getGymSearchQuery from '../../../backend/search/getGymSearchQuery.js';
import useSearch from '../../hooks/useSearch.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import SearchField from '../SearchField.js';
import PickerRow from './PickerRow.js';

export default function GymPickerList({ selectedGymId, onSelect }) {
    const { fieldProps, list } = useSearch(getGymSearchQuery);
    return (
        <>
            <SearchField label="Search gyms" {...fieldProps} />
            <PagedSheetList
                list={list}
                renderItem={({ item: gym }) => (
                    <PickerRow
                        role="radio"
                        member={gym}
                        subtitle={gym.address}
                        isSelected={gym.id === selectedGymId}
                        onPress={() => onSelect(gym)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon={Buildings2}
                        title="No gyms found"
                        message="Check the spelling. A gym is listed once it has joined Liftfolk."
                    />
                }
            />
        </>
    );
}
