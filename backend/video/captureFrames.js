/** Captures a JPEG of a local video at each of `timesSec`. An undecodable frame gives null. */
import { SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../functions/domain/time.js';
import renderImage from '../media/renderImage.js';

const JPEG_QUALITY = 0.7;

async function capturePhoneFrame(uri, timeSec, width) {
    const fullFrame = await getThumbnailAsync(uri, { time: Math.round(timeSec * SECOND_MS) });
    const frame = await renderImage(fullFrame.uri, { size: { width } }, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return frame.uri;
}

function waitForEvent(video, eventName) {
    return new Promise((resolve, reject) => {
        video.addEventListener(eventName, resolve);
        video.addEventListener('error', () => reject(video.error));
    });
}

async function captureBrowserFrame(uri, timeSec, width) {
    const video = document.createElement('video');
    try {
        video.src = uri;
        await waitForEvent(video, 'loadedmetadata');
        // A browser without the video's codec loads the sound alone.
        if (video.videoWidth === 0) return null;
        video.currentTime = timeSec;
        await waitForEvent(video, 'seeked');

        const canvas = document.createElement('canvas');
        canvas.width = width;
        canvas.height = Math.round((width * video.videoHeight) / video.videoWidth);
        canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
        return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    } finally {
        // Releases the decoder.
        video.removeAttribute('src');
        video.load();
    }
}

const captureFrame = Platform.OS === 'web' ? captureBrowserFrame : capturePhoneFrame;

export default async function captureFrames(uri, timesSec, width) {
    const frameUris = [];
    // One at a time, because a phone has few hardware decoders.
    for (const timeSec of timesSec) {
        frameUris.push(await captureFrame(uri, timeSec, width).catch(() => null));
    }
    return frameUris;
}
