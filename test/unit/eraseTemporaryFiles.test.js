import { File, Paths } from 'expo-file-system';
import eraseTemporaryFiles from '../../backend/device/eraseTemporaryFiles.js';

test("a picker's copy of a photo is erased", async () => {
    const file = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
    file.create({ intermediates: true });

    await eraseTemporaryFiles();

    expect(file.exists).toBe(false);
});
