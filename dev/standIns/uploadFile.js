/** POSTs a local file as the request body and reports progress. Resolves with { status, body }. */
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

function uploadFromPhone(url, localUri, { headers, onProgress, signal }) {
    const file = new File(localUri);
    return file.upload(url, {
        headers: { ...headers, 'Content-Type': file.type },
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        signal,
    });
}

// fetch() does not report upload progress.
async function uploadFromBrowser(url, localUri, { headers, onProgress, signal }) {
    const blob = await (await fetch(localUri, { signal })).blob();
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error(`POST ${url} failed with a network error.`));
        request.onabort = () => reject(signal.reason);
        signal?.addEventListener('abort', () => request.abort());
        request.send(blob);
    });
}

export default function uploadFile(url, localUri, options) {
    const upload = Platform.OS === 'web' ? uploadFromBrowser : uploadFromPhone;
    return upload(url, localUri, options);
}
