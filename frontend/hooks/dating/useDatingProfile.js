/** The live query of the signed-in member's dating profile. */
import getDatingProfileQuery from '../../../backend/dating/getDatingProfileQuery.js';
import useLiveQuery from '../useLiveQuery.js';
import useSession from '../useSession.js';

export default function useDatingProfile() {
    return useLiveQuery(getDatingProfileQuery(useSession().userId));
}
