/** The local project's identity and ports, shared by the dev entries, the launcher and tests. */
export const PROJECT_ID = 'demo-liftfolk';
export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const DEFAULT_PORTS = {
    app: 8081,
    standIns: 4010,
    auth: 9099,
    firestore: 8080,
    firestoreWebsocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
};

export function getPorts(offset) {
    return Object.fromEntries(
        Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
    );
}
