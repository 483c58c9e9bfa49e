/** A "more" button that opens an OptionsSheet. */
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useState } from 'react';
import IconButton from './IconButton.js';
import OptionsSheet from './OptionsSheet.js';

export default function OptionsButton({ label, title = label, options, ...buttonProps }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={More}
                label={label}
                onPress={() => setIsOpen(true)}
                {...buttonProps}
            />
            <OptionsSheet
                isOpen={isOpen}
                title={title}
                options={options}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
