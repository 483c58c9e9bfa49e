/** Leaves the story viewer. */
import useGoBack from '../../hooks/useGoBack.js';
import { colors } from '../../theme.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';

export default function CloseStoryButton({ style }) {
    const goBack = useGoBack();
    return (
        <IconButton
            icon={CloseIcon}
            iconSize={28}
            color={colors.onPhoto}
            label="Close story"
            style={style}
            onPress={goBack}
        />
    );
}
