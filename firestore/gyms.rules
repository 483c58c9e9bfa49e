match /gyms/{gymId} {
    allow get: if canSeeProfile(gymId);
}
