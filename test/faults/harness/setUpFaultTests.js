/** Frees the emulators' memory and closes the connection after each file. */
import { db } from '../../../functions/runtime/firebase.js';
import clearProject from './clearProject.js';

afterAll(() => Promise.all([clearProject(), db.terminate()]));
