/**
 * The app's CrashReporter interface, and its default, which reports to the crashes function.
 *
 * record(error, { source, screen }) -> Promise<void>
 *     Never rejects. `source` is 'render', 'uncaught' or 'unhandledRejection'.
 */
import { noop } from 'es-toolkit/function';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { summarizeError } from '../../functions/domain/crashReports.js';
import callAction from '../firebase/callAction.js';

async function record(error, { source, screen = null }) {
    const report = {
        ...summarizeError(error),
        source,
        screen,
        platform: Platform.OS,
        appVersion: Constants.expoConfig.version,
    };
    await callAction('crashes', 'recordCrash', report).catch(noop);
}

export const defaultCrashReporter = { record };
