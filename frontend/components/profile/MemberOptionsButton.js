/** The "more" button on another member's profile: copy link, remove follower, report and block. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { useState } from 'react';
import { getMemberPath } from '../../../functions/domain/paths.js';
import confirmBlock from '../../helper/confirmBlock.js';
import confirmRemoveFollower from '../../helper/confirmRemoveFollower.js';
import copyLink from '../../helper/copyLink.js';
import IconButton from '../IconButton.js';
import OptionsSheet from '../OptionsSheet.js';
import ReportSheet from '../report/ReportSheet.js';

export default function MemberOptionsButton({ profile }) {
    const [sheetName, setSheetName] = useState(null);
    const closeSheet = () => setSheetName(null);

    const options = [
        { icon: Link21, label: 'Copy link', onPress: () => copyLink(getMemberPath(profile)) },
        profile.followerStatus === 'active' && {
            icon: UserRemove,
            label: 'Remove follower',
            onPress: () => confirmRemoveFollower(profile),
        },
        { icon: Flag, label: 'Report', isDestructive: true, onPress: () => setSheetName('report') },
        { icon: Slash, label: 'Block', isDestructive: true, onPress: () => confirmBlock(profile) },
    ];
    return (
        <>
            <IconButton
                icon={More}
                label="Profile options"
                onPress={() => setSheetName('options')}
            />
            <OptionsSheet
                isOpen={sheetName === 'options'}
                title={profile.handle}
                options={options}
                onClose={closeSheet}
            />
            {sheetName === 'report' && (
                <ReportSheet
                    title="Report account"
                    targetType="user"
                    targetId={profile.id}
                    member={profile}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
