/** While the member's discovery is off: shows `message` and offers to turn it on. */
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import updateSettings from '../../backend/accounts/updateSettings.js';
import showError from '../helper/showError.js';
import useSession from '../hooks/useSession.js';
import Banner from './Banner.js';

export default function DiscoveryBanner({ message, style }) {
    const { user } = useSession();
    if (user.discoverable || user.type === 'gym') return null;
    return (
        <Banner
            icon={EyeSlash}
            message={message}
            actionLabel="Turn on"
            style={style}
            onAction={() => updateSettings({ discoverable: true }).catch(showError)}
        />
    );
}
