/** The buttons beside a story's author. Options shows only if `onOpenOptions` is given. */
import More from 'iconsax-react-nativejs/dist/esm/More';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';
import CloseStoryButton from './CloseStoryButton.js';

export default function StoryControls({ isPaused, onPauseChange, onOpenOptions }) {
    return (
        <>
            <IconButton
                icon={isPaused ? Play : Pause}
                iconVariant="Bold"
                iconSize={18}
                color={colors.onPhoto}
                label={isPaused ? 'Play' : 'Pause'}
                onPress={() => onPauseChange(!isPaused)}
            />
            {onOpenOptions && (
                <IconButton
                    icon={More}
                    color={colors.onPhoto}
                    label="Story options"
                    onPress={onOpenOptions}
                />
            )}
            <CloseStoryButton />
        </>
    );
}
