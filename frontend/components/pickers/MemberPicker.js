/** A sheet that selects several members. `onChange` gets the member summaries after each tap. */
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import MemberPickerList from './MemberPickerList.js';

export default function MemberPicker({ isOpen, title = 'Choose people', onClose, ...listProps }) {
    return (
        <Sheet
            isOpen={isOpen}
            title={title}
            size="tall"
            footer={<Button label="Done" size="large" onPress={onClose} />}
            onClose={onClose}
        >
            <MemberPickerList {...listProps} />
        </Sheet>
    );
}
