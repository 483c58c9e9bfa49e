/** Routes of gyms, check-ins, trainers and collaborations. */
import GymPosts from '../../screens/4.0.2_GymPosts.js';
import CheckInHistory from '../../screens/4.0.3_CheckInHistory.js';
import TrainingNow from '../../screens/4.0.4_TrainingNow.js';
import GymPage from '../../screens/4.0_GymPage.js';
import TrainerEditor from '../../screens/5.4_TrainerEditor.js';
import EditGym from '../../screens/5.5.1_EditGym.js';
import GymTrainers from '../../screens/5.5.2_GymTrainers.js';
import HiddenPosts from '../../screens/5.5.3_HiddenPosts.js';
import Collaborations from '../../screens/5.5.4_Collaborations.js';
import GymAdmin from '../../screens/5.5_GymAdmin.js';

export default [
    { name: 'Gym', path: 'gym/:gymId', component: GymPage },
    { name: 'GymPosts', path: 'gym/:gymId/posts', component: GymPosts },
    { name: 'TrainingNow', path: 'gym/:gymId/training-now', component: TrainingNow },
    { name: 'CheckInHistory', path: 'check-ins', component: CheckInHistory },
    { name: 'TrainerEditor', path: 'trainer-profile', component: TrainerEditor },
    { name: 'Collaborations', path: 'collaborations', component: Collaborations },
    { name: 'GymAdmin', path: 'gym-admin', component: GymAdmin },
    { name: 'EditGym', path: 'gym-admin/edit', component: EditGym },
    { name: 'GymTrainers', path: 'gym-admin/trainers', component: GymTrainers },
    { name: 'HiddenPosts', path: 'gym-admin/hidden', component: HiddenPosts },
];
