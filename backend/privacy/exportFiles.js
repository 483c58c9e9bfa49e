/** Hands an export to the member: through the share sheet on a phone, as a download in a browser. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_NAME = 'liftfolk-data.json';
const MIME_TYPE = 'application/json';

const getDirectory = () => new Directory(Paths.cache, 'export');

const phoneFiles = {
    // The receiving app may read the file after shareAsync resolves, so it stays until sign-out.
    async save(json) {
        const file = new File(getDirectory(), FILE_NAME);
        file.create({ intermediates: true, overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
    },
    async erase() {
        if (getDirectory().exists) getDirectory().delete();
    },
};

let downloadUrl = null;

const browserFiles = {
    async save(json) {
        await browserFiles.erase();
        downloadUrl = URL.createObjectURL(new Blob([json], { type: MIME_TYPE }));
        const link = document.createElement('a');
        link.href = downloadUrl;
        link.download = FILE_NAME;
        link.click();
    },
    async erase() {
        URL.revokeObjectURL(downloadUrl);
    },
};

export default Platform.OS === 'web' ? browserFiles : phoneFiles;
