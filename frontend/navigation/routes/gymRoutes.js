/** Routes of gyms, check-ins, trainers and collaborations. */
export default [
    { name: 'Gym', path: 'gym/:gymId' },
    { name: 'GymPosts', path: 'gym/:gymId/posts' },
    { name: 'TrainingNow', path: 'gym/:gymId/training-now' },
    { name: 'CheckInHistory', path: 'check-ins' },
    { name: 'TrainerEditor', path: 'trainer-profile' },
    { name: 'Collaborations', path: 'collaborations' },
    { name: 'GymAdmin', path: 'gym-admin' },
    { name: 'EditGym', path: 'gym-admin/edit' },
    { name: 'GymTrainers', path: 'gym-admin/trainers' },
    { name: 'HiddenPosts', path: 'gym-admin/hidden' },
];
