/** Dating Profile: the form, once the stored profile is known. */
import Building from 'iconsax-react-nativejs/dist/esm/Building';
import { GYM_ACCOUNT_MESSAGE } from '../../functions/domain/dating.js';
import DatingProfileForm from '../components/4.4_DatingProfile/DatingProfileForm.js';
import EmptyState from '../components/EmptyState.js';
import FormScreen from '../components/FormScreen.js';
import QueryState from '../components/QueryState.js';
import useDatingProfile from '../hooks/dating/useDatingProfile.js';
import useSession from '../hooks/useSession.js';

export default function DatingProfile() {
    const { user } = useSession();
    const query = useDatingProfile();

    function renderContents() {
        if (user.type === 'gym') {
            return <EmptyState icon={Building} message={GYM_ACCOUNT_MESSAGE} />;
        }
        if (query.data === undefined) return <QueryState query={query} />;
        return <DatingProfileForm datingProfile={query.data} />;
    }

    return <FormScreen title="Dating Profile">{renderContents()}</FormScreen>;
}
