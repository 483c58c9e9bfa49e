/** The "more" button on another member's profile: copy link, remove follower, report and block. */
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { getMemberPath } from '../../../functions/domain/paths.js';
import confirmRemoveFollower from '../../helper/confirmRemoveFollower.js';
import copyLink from '../../helper/copyLink.js';
import OptionsButton from '../OptionsButton.js';
import { createBlockOption, createReportOption } from '../report/safetyOptions.js';

export default function MemberOptionsButton({ profile }) {
    const options = [
        { icon: Link21, label: 'Copy link', onPress: () => copyLink(getMemberPath(profile)) },
        profile.followerStatus === 'active' && {
            icon: UserRemove,
            label: 'Remove follower',
            onPress: () => confirmRemoveFollower(profile),
        },
        createReportOption({
            title: 'Report account',
            targetType: 'user',
            targetId: profile.id,
            member: profile,
        }),
        createBlockOption(profile),
    ];
    return <OptionsButton label="Profile options" title={profile.handle} options={options} />;
}
