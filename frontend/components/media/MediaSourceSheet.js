/** Asks where a photo or video should come from. `onSelect` receives 'camera' or 'gallery'. */
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import OptionsSheet from '../OptionsSheet.js';

export default function MediaSourceSheet({ onSelect, extraOptions = [], ...sheetProps }) {
    const options = [
        { icon: Camera, label: 'Camera', onPress: () => onSelect('camera') },
        { icon: Gallery, label: 'Gallery', onPress: () => onSelect('gallery') },
        ...extraOptions,
    ];
    return <OptionsSheet options={options} {...sheetProps} />;
}
