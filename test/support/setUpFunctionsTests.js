/** Resets the server clock after each functions test, and closes connections after each file. */
import { adminDb } from './admin.js';
import { closeClients } from './clients.js';
import { resetClock } from './clock.js';

afterEach(() => resetClock());
afterAll(() => Promise.all([closeClients(), adminDb.terminate()]));
