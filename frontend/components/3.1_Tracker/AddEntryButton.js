/** Opens EntrySheet on `date`. On a narrow phone it is an icon. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import useContentWidth from '../../hooks/useContentWidth.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import EntrySheet from './EntrySheet.js';

const MIN_WIDTH_FOR_LABEL = 360;

export default function AddEntryButton({ date, today, units }) {
    const [isOpen, setIsOpen] = useState(false);
    const isCompact = useContentWidth() < MIN_WIDTH_FOR_LABEL;
    const buttonProps = { label: 'Add entry', variant: 'tinted', onPress: () => setIsOpen(true) };
    return (
        <>
            {isCompact ? <IconButton icon={Add} {...buttonProps} /> : <Button {...buttonProps} />}
            {isOpen && (
                <EntrySheet
                    initial={{ metric: 'weightKg', date, value: null }}
                    units={units}
                    today={today}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
