/** The file-handle part of expo-file-system on Node's fs, for running phone code in Jest. */
import * as fs from 'node:fs';
import { join } from 'node:path';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

/** A test sets `cache` to a directory of its own. */
export const Paths = { cache: null };

class FileHandle {
    offset = 0;

    constructor(descriptor) {
        this.descriptor = descriptor;
    }

    get size() {
        return fs.fstatSync(this.descriptor).size;
    }

    readBytes(length) {
        const bytes = new Uint8Array(length);
        this.offset += fs.readSync(this.descriptor, bytes, 0, length, this.offset);
        return bytes;
    }

    writeBytes(bytes) {
        this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }

    close() {
        fs.closeSync(this.descriptor);
    }
}

export class File {
    constructor(...segments) {
        this.uri = join(...segments);
    }

    get size() {
        return fs.statSync(this.uri).size;
    }

    create() {
        fs.writeFileSync(this.uri, '', { flag: 'wx' });
    }

    open(mode) {
        return new FileHandle(fs.openSync(this.uri, mode));
    }

    delete() {
        fs.rmSync(this.uri);
    }
}
