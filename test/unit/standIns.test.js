import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import uuid from 'react-native-uuid';
import createLocalMediaStore from '../../dev/standIns/createLocalMediaStore.js';
import createLocalNotifier from '../../dev/standIns/createLocalNotifier.js';
import testAppMediaStore from '../contracts/testAppMediaStore.js';
import testAppNotifier from '../contracts/testAppNotifier.js';

jest.mock('expo-notifications', () => ({
    addNotificationResponseReceivedListener: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

describe('the local MediaStore', () => {
    testAppMediaStore({
        createStore: () => createLocalMediaStore({ auth: { currentUser: { uid: uuid.v4() } } }),
        createFile(text) {
            const file = new File(Paths.cache, `${uuid.v4()}.webp`);
            file.write(text);
            return file.uri;
        },
        readUrl(url) {
            const file = new File(url);
            return file.exists ? file.text() : null;
        },
    });
});

describe('the local Notifier', () => {
    testAppNotifier({
        createNotifier: () => createLocalNotifier({ standInsUrl: '' }),
        setPermission(granted) {
            Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
        },
    });
});
