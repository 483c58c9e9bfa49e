/** The Report and Block rows of an OptionsSheet. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import confirmBlock from '../../helper/confirmBlock.js';
import ReportSheet from './ReportSheet.js';

export function createReportOption(sheetProps) {
    return {
        icon: Flag,
        label: 'Report',
        isDestructive: true,
        renderSheet: (onClose) => <ReportSheet {...sheetProps} onClose={onClose} />,
    };
}

export function createBlockOption(member, blockAction) {
    return {
        icon: Forbidden2,
        label: 'Block',
        isDestructive: true,
        onPress: () => confirmBlock(member, blockAction),
    };
}
