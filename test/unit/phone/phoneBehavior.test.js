import { advanceFrames, mountApp, pressByName } from '../../support/phone/mountApp.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { AppState, Linking, NativeModules } from 'react-native';
import { MAX_DRAFTS } from '../../../backend/drafts/draftTypes.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { emitAuthState } from '../../support/phone/mockFirebase.js';
import { DRAFTS, SELF } from '../../support/phone/records.js';

const buildDrafts = (count) => range(count).map((index) => ({ ...DRAFTS[0], id: `draft${index}` }));

const findStoryPhoto = () =>
    screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source.endsWith('/photo'));

test('a story photo that fails to load is requested again on Retry', async () => {
    await mountApp('stories/ana');
    act(() => findStoryPhoto().props.onError());
    await pressByName('Retry');
    expect(findStoryPhoto()).toBeDefined();
});

test('a reel that fails to load says so', async () => {
    await mountApp('reels/reel');
    const { player } = screen.UNSAFE_getByType(VideoView).props;
    act(() => player.emit('statusChange', { status: 'error' }));
    expect(screen.getByText("This video couldn't load.")).toBeOnTheScreen();
});

test('Create offers the gallery below the draft limit', async () => {
    await mountApp('create', { drafts: buildDrafts(MAX_DRAFTS - 1) });
    expect(screen.getByLabelText('Gallery')).toBeOnTheScreen();
});

test('Create states the draft limit instead of opening a picker', async () => {
    await mountApp('create', { drafts: buildDrafts(MAX_DRAFTS) });
    expect(screen.getByText(/up to 10 drafts/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Gallery')).toBeNull();
});

test('the birth date picker is not reopened when its screen renders again', async () => {
    await mountApp('join', { userId: null });
    await pressByName('Date of birth');
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    // iOS shows wheels in the form, and Android opens a dialog.
    const wheelCount = screen.UNSAFE_queryAllByType(DateTimePicker).length;
    expect(wheelCount + NativeModules.RNCDatePicker.open.mock.calls.length).toBe(1);
});

test('returning to the foreground rereads the network state', async () => {
    await mountApp('support');
    act(() => onlineManager.setOnline(false));
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceFrames();
    expect(onlineManager.isOnline()).toBe(true);
});

describe('a link', () => {
    const LINK_PATH = 'settings/password';
    const queryLinkedScreen = () => screen.queryByText('Save password');

    async function switchAccount(userId) {
        emitAuthState(userId);
        await advanceFrames();
    }

    test('that arrives while signed out opens after signing in', async () => {
        Linking.addEventListener.mockClear();
        await mountApp('', { userId: null });
        for (const [, listener] of Linking.addEventListener.mock.calls) {
            act(() => listener({ url: `liftfolk://${LINK_PATH}` }));
        }
        await switchAccount(SELF.id);
        expect(queryLinkedScreen()).toBeOnTheScreen();
    });

    test('that launched the app is not opened again for the next session', async () => {
        await mountApp(LINK_PATH);
        expect(queryLinkedScreen()).toBeOnTheScreen();
        await switchAccount(null);
        await switchAccount(SELF.id);
        expect(screen.getByLabelText('Activity', { exact: false })).toBeOnTheScreen();
        expect(queryLinkedScreen()).toBeNull();
    });
});
