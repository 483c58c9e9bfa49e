/** Edit gym. It waits for a fresh copy, so that saving cannot restore a cached address. */
import { useQuery } from '@tanstack/react-query';
import { getGymQuery } from '../../backend/gyms/gymQueries.js';
import GymForm from '../components/5.5_GymAdmin/GymForm.js';
import withGymAccount from '../components/5.5_GymAdmin/withGymAccount.js';
import FormScreen from '../components/FormScreen.js';
import QueryState from '../components/QueryState.js';
import useSession from '../hooks/useSession.js';

function EditGym() {
    const { userId } = useSession();
    const query = useQuery(getGymQuery(userId));
    const isLoaded = query.isFetchedAfterMount;
    return (
        <FormScreen title="Edit gym">
            {isLoaded && query.data ? (
                <GymForm gym={query.data} />
            ) : (
                <QueryState query={{ ...query, isPending: !isLoaded }} />
            )}
        </FormScreen>
    );
}

export default withGymAccount(EditGym);
