/** The Editor's tools. The first one that applies to an item is its default. */
import Colorfilter from 'iconsax-react-nativejs/dist/esm/Colorfilter';
import Crop from 'iconsax-react-nativejs/dist/esm/Crop';
import Music from 'iconsax-react-nativejs/dist/esm/Music';
import Scissor from 'iconsax-react-nativejs/dist/esm/Scissor';
import Text from 'iconsax-react-nativejs/dist/esm/Text';
import CropPanel from './CropPanel.js';
import FilterPanel from './FilterPanel.js';
import MusicPanel from './MusicPanel.js';
import TextPanel from './TextPanel.js';
import TrimPanel from './TrimPanel.js';

const TRIM_TOOL = { id: 'trim', label: 'Trim', icon: Scissor, Panel: TrimPanel };
const PHOTO_TOOLS = [
    { id: 'filter', label: 'Filter', icon: Colorfilter, Panel: FilterPanel },
    { id: 'crop', label: 'Crop', icon: Crop, Panel: CropPanel },
    { id: 'text', label: 'Text', icon: Text, Panel: TextPanel },
    { id: 'music', label: 'Music', icon: Music, Panel: MusicPanel },
];

export const TOOLS_BY_KIND = { image: PHOTO_TOOLS, video: [TRIM_TOOL, ...PHOTO_TOOLS] };
