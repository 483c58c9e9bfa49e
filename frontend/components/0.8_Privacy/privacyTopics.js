/** The text of the privacy page. docs/privacy.md names the code behind each statement. */
import Cloud from 'iconsax-react-nativejs/dist/esm/Cloud';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Judge from 'iconsax-react-nativejs/dist/esm/Judge';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import ProfileCircle from 'iconsax-react-nativejs/dist/esm/ProfileCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { MODERATION_RETENTION_DAYS } from '../../../functions/domain/moderation.js';

export default [
    {
        icon: ProfileCircle,
        title: 'What we store',
        text: 'Your email or phone number, birth date, time zone and settings, which other members never see. Your profile, and what you post, like, save, follow, watch in stories and send. Your streak, and a notification token for each phone.',
    },
    {
        icon: Eye,
        title: 'Who sees what you post',
        text: 'Members can see your profile. They can see your posts too, unless your account is private. An author sees who watched their story. Location tags are removed from photos and videos. Each file has a link that cannot be guessed, but anyone who is given the link can open it.',
    },
    {
        icon: Health,
        title: 'Health stays on your phone',
        text: "Tracker numbers, whether synced or typed, are never sent to us, shown to anyone or used for matching. They're left out of phone backups and crash reports.",
    },
    {
        icon: Location,
        title: 'Location',
        text: 'We read it only while the app is open. With discovery or dating on, we store the square of about 1 km that you were last in, and others see only a distance band. Turning both off deletes it. A check-in stores the gym and the time, not your position. With discovery on, it shows on the Gym Page for up to two hours.',
    },
    {
        icon: Heart,
        title: 'Dating',
        text: "It's off until you turn it on. Your card shows your first name, age, distance band, what you're looking for, bio and dating photos. We store your swipes. Nobody learns of a like unless you match.",
    },
    {
        icon: Messages2,
        title: 'Chats',
        text: "Messages are stored on our servers and aren't end-to-end encrypted. View-once photos and vanishing messages are deleted after they're seen, but we can't stop a screenshot. Moderators see a message only if someone reports it.",
    },
    {
        icon: Judge,
        title: 'Moderation records',
        text: `A report holds a copy of the content and the account behind it. The reported member never learns who sent it. We keep reports for ${MODERATION_RETENTION_DAYS} days, and each moderator's decision for ${MODERATION_RETENTION_DAYS} days after it's made, even if the account is deleted. A ban is kept while it stands. If a banned account is deleted, the ban and a scrambled form of its email or number are kept ${MODERATION_RETENTION_DAYS} more days, so it can't rejoin.`,
    },
    {
        icon: Cloud,
        title: 'Who else handles it',
        text: 'Liftfolk runs on Google Firebase. Other providers store media and deliver codes and notifications. There are no ads or analytics. A crash report says where in the code the app failed, and nothing about you. Our servers see your IP address and use it to limit abuse.',
    },
    {
        icon: DocumentDownload,
        title: 'Get a copy',
        text: 'Export my data, in Settings, gives you one file of what we hold about you, with links to your photos, videos and voice notes.',
    },
    {
        icon: Trash,
        title: 'Delete your account',
        text: 'Delete account, in Settings, hides you and signs you out at once, and wipes your data from that phone. We erase the rest within a day, apart from the moderation records above. Any other phone wipes your data, Tracker included, the next time Liftfolk is open on it with a connection.',
    },
];
