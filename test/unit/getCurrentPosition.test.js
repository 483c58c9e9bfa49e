import * as Location from 'expo-location';
import getCurrentPosition from '../../backend/location/getCurrentPosition.js';

jest.mock('expo-location', () => ({
    Accuracy: {},
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
    jest.useFakeTimers().resetAllMocks();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

afterEach(() => jest.useRealTimers());

test('without canPrompt, a missing permission rejects and shows no dialog', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    await expect(getCurrentPosition({ canPrompt: false })).rejects.toMatchObject({
        code: 'permission-denied',
    });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("without canPrompt, Android's location settings dialog is disabled", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

    await getCurrentPosition({ canPrompt: false });

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
        expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
});

test('a fix that takes 15 s rejects as too slow', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    await Promise.all([
        expect(getCurrentPosition()).rejects.toThrow('took too long'),
        jest.advanceTimersByTimeAsync(15_000),
    ]);
});

test('a provider error rejects with advice to turn location on', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    await expect(getCurrentPosition()).rejects.toThrow("Check that it's on");
});
