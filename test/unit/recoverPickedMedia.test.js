import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';
import { readDrafts } from '../../backend/drafts/draftStorage.js';
import recoverPickedMedia from '../../backend/drafts/recoverPickedMedia.js';

jest.mock('expo-image-picker');

function createCameraShot() {
    const file = new File(Paths.cache, 'shot.jpg');
    file.write('pixels');
    const image = { saveAsync: async () => ({ uri: file.uri }), release() {} };
    const context = { resize: () => context, renderAsync: async () => image, release() {} };
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
    return { uri: file.uri, type: 'image', width: 3000, height: 4000, mimeType: 'image/jpeg' };
}

test('a shot taken after Android ended the app is stored as a draft', async () => {
    getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [createCameraShot()] });
    await recoverPickedMedia('sam');
    expect(await readDrafts('sam')).toMatchObject([{ items: [{ kind: 'image', width: 3000 }] }]);
});

test('an ordinary launch recovers nothing', async () => {
    getPendingResultAsync.mockResolvedValue(null);
    expect(await recoverPickedMedia('ana')).toBeNull();
});
