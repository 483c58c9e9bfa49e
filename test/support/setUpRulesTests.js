/** Gives every rules test an empty database. */
import { setLogLevel } from 'firebase/firestore';
import { rulesEnvironment } from './rules.js';

// The SDK logs every denied write, and denials are what these tests expect.
setLogLevel('silent');

beforeEach(() => rulesEnvironment.clearFirestore());
afterAll(() => rulesEnvironment.cleanup());
