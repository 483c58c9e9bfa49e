/** Connects mediabunny to local files: file handles on a phone, blobs in a browser. */
import { delay } from 'es-toolkit/promise';
import { File, FileMode, Paths } from 'expo-file-system';
import { BlobSource, BufferTarget, CustomSource, StreamTarget } from 'mediabunny';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

const WRITE_CHUNK_BYTES = 4 * 2 ** 20;

const phoneFiles = {
    /** The source closes the file when its Input is disposed. */
    async openSource(uri) {
        const handle = new File(uri).open(FileMode.ReadOnly);
        return new CustomSource({
            getSize: () => handle.size,
            read(start, end) {
                handle.offset = start;
                return handle.readBytes(end - start);
            },
            dispose: () => handle.close(),
            prefetchProfile: 'fileSystem',
        });
    },

    /** Calls `writeTo(target)` and returns the new file's `{ uri, byteLength }`. */
    async createMp4(writeTo) {
        const file = new File(Paths.cache, `${uuid.v4()}.mp4`);
        file.create();
        const handle = file.open(FileMode.ReadWrite);
        const stream = new WritableStream({
            async write({ data, position }) {
                handle.offset = position;
                handle.writeBytes(data);
                // File handles are synchronous, so yield to let the screen render.
                await delay(0);
            },
        });
        const target = new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
        try {
            await writeTo(target).finally(() => handle.close());
        } catch (error) {
            file.delete();
            throw error;
        }
        return { uri: file.uri, byteLength: file.size };
    },
};

const browserFiles = {
    async openSource(uri) {
        return new BlobSource(await (await fetch(uri)).blob());
    },

    async createMp4(writeTo) {
        const target = new BufferTarget();
        await writeTo(target);
        const blob = new Blob([target.buffer], { type: 'video/mp4' });
        return { uri: URL.createObjectURL(blob), byteLength: blob.size };
    },
};

export default Platform.OS === 'web' ? browserFiles : phoneFiles;
