/** Gyms: their pages, check-ins, trainers and collaborations. */
import cancelSpotRequest from './checkIns/cancelSpotRequest.js';
import checkIn from './checkIns/checkIn.js';
import checkOut from './checkIns/checkOut.js';
import closeExpiredCheckIns from './checkIns/closeExpiredCheckIns.js';
import editCheckIn from './checkIns/editCheckIn.js';
import getCheckInTotals from './checkIns/getCheckInTotals.js';
import listTrainingNow from './checkIns/listTrainingNow.js';
import requestSpot from './checkIns/requestSpot.js';
import syncRosterWithUser from './checkIns/syncRosterWithUser.js';
import acceptCollaboration from './collaborations/acceptCollaboration.js';
import endCollaboration from './collaborations/endCollaboration.js';
import getCollaboration from './collaborations/getCollaboration.js';
import leavePost from './collaborations/leavePost.js';
import listCollaborators from './collaborations/listCollaborators.js';
import listOwnCollaborations from './collaborations/listOwnCollaborations.js';
import proposeCollaboration from './collaborations/proposeCollaboration.js';
import findSimilarGyms from './findSimilarGyms.js';
import moveGym from './moveGym.js';
import listGymPosts from './posts/listGymPosts.js';
import listHiddenPosts from './posts/listHiddenPosts.js';
import setPostHidden from './posts/setPostHidden.js';
import syncNamesOnPosts from './posts/syncNamesOnPosts.js';
import deleteTrainerProfile from './trainers/deleteTrainerProfile.js';
import listTrainers from './trainers/listTrainers.js';
import removeTrainer from './trainers/removeTrainer.js';
import saveTrainerProfile from './trainers/saveTrainerProfile.js';
import unlinkBlockedGym from './unlinkBlockedGym.js';

export default {
    actions: {
        cancelSpotRequest,
        checkIn,
        checkOut,
        editCheckIn,
        getCheckInTotals,
        listTrainingNow,
        requestSpot,
        acceptCollaboration,
        endCollaboration,
        getCollaboration,
        leavePost,
        listCollaborators,
        listOwnCollaborations,
        proposeCollaboration,
        findSimilarGyms,
        moveGym,
        listGymPosts,
        listHiddenPosts,
        setPostHidden,
        deleteTrainerProfile,
        listTrainers,
        removeTrainer,
        saveTrainerProfile,
    },
    triggers: { profiles: syncNamesOnPosts, blocks: unlinkBlockedGym, users: syncRosterWithUser },
    sweeps: [closeExpiredCheckIns],
};
