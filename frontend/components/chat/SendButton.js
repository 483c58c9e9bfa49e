/** The round button that sends what is in the field beside it. */
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import IconButton from '../IconButton.js';

export default function SendButton(buttonProps) {
    return (
        <IconButton
            icon={Send2}
            iconVariant="Bold"
            iconSize={20}
            variant="primary"
            {...buttonProps}
        />
    );
}
