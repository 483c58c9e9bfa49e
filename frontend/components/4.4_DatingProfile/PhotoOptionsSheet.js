/** Moves or removes one dating photo. Mount it to open it. */
import ArrowLeft from 'iconsax-react-nativejs/dist/esm/ArrowLeft';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import OptionsSheet from '../OptionsSheet.js';

export default function PhotoOptionsSheet({ index, photoCount, onMove, onRemove, onClose }) {
    const isFirst = index === 0;
    const isLast = index === photoCount - 1;
    const options = [
        !isFirst && { icon: Star1, label: 'Make main photo', onPress: () => onMove(0) },
        !isFirst && { icon: ArrowLeft, label: 'Move earlier', onPress: () => onMove(index - 1) },
        !isLast && { icon: ArrowRight, label: 'Move later', onPress: () => onMove(index + 1) },
        { icon: Trash, label: 'Remove photo', isDestructive: true, onPress: onRemove },
    ];

    return <OptionsSheet isOpen title={`Photo ${index + 1}`} options={options} onClose={onClose} />;
}
