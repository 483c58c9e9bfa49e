import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { Timestamp } from 'firebase-admin/firestore';
import UserError from '../../functions/domain/UserError.js';
import { WAVEFORM_BAR_COUNT } from '../../functions/domain/waveform.js';
import { PUBLISH_DEADLINE_MS } from '../../functions/posts/publishPost.js';
import loadRecord from '../../functions/runtime/loadRecord.js';
import withTemporaryDirectory from '../../functions/video/withTemporaryDirectory.js';
import { createMember, requestFollow, submitPost } from './harness/memberRequests.js';
import startTestServer from './harness/startTestServer.js';

const OUTAGE_MESSAGE = 'The media store is down.';

let server;
beforeEach(async () => {
    server = await startTestServer();
    await createMember(server, 'ana');
    await server.runTriggers();
});

function failNextCall(methodName, error = new Error(OUTAGE_MESSAGE)) {
    jest.spyOn(server.mediaStore, methodName).mockRejectedValueOnce(error);
}

async function takeDeletionEvent() {
    await submitPost(server, 'ana', 'squat');
    await server.runTriggers();
    await server.deleteDocument('posts/squat');
    return (await server.takeEvents())[0];
}

/** Uploads a short MP4 that has a video and an audio stream. */
async function uploadClip(kind) {
    const bytes = await withTemporaryDirectory(async (directory) => {
        const filePath = join(directory, 'clip.mp4');
        const sources = 'testsrc=size=64x64:duration=0.5[out0];sine=duration=0.5[out1]';
        execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', [
            '-v',
            'error',
            '-f',
            'lavfi',
            '-i',
            sources,
            filePath,
        ]);
        return readFile(filePath);
    });
    return server.mediaStore.addFile('clip', bytes, {
        ownerId: 'ana',
        kind,
        contentType: `${kind}/mp4`,
    });
}

test.each(['getMetadata', 'download', 'upload', 'remove'])(
    'a reel whose %s call fails is published by the retry, with no stray file',
    async (methodName) => {
        const item = {
            ...(await uploadClip('video')),
            kind: 'video',
            width: 64,
            height: 64,
            durationSec: 0.5,
        };
        await submitPost(server, 'ana', 'reel', { type: 'reel', media: [item] });
        const [event] = await server.takeEvents();
        failNextCall(methodName);
        await expect(server.deliverEvent(event)).rejects.toThrow(OUTAGE_MESSAGE);

        await server.deliverEvent(event);

        const {
            state,
            media: [{ id, posterId, thumbnailId }],
        } = await loadRecord('posts', 'reel');
        expect(state).toBe('published');
        expect(server.mediaStore.listIds()).toEqual([id, posterId, thumbnailId]);
    },
);

test('a voice note that is attached twice at once keeps its one file', async () => {
    await createMember(server, 'ben');
    await requestFollow(server, 'ben', 'ana');
    await server.runTriggers();
    const { conversationId } = await server.callAction('ana', 'chat', 'openDirectChat', {
        userId: 'ben',
    });
    const waveform = Array(WAVEFORM_BAR_COUNT).fill(0);
    const upload = { ...(await uploadClip('audio')), type: 'voice', waveform };
    const attachVoiceNote = () =>
        server.callAction('ana', 'chat', 'attachToMessage', {
            conversationId,
            messageId: 'voice',
            upload,
        });

    // The app's retry completes while the first call is still storing its copy.
    const { upload: uploadFile } = server.mediaStore;
    let retriedMedia;
    jest.spyOn(server.mediaStore, 'upload').mockImplementationOnce(async (...args) => {
        retriedMedia = await attachVoiceNote();
        return uploadFile(...args);
    });
    const media = await attachVoiceNote();

    expect(media).toEqual(retriedMedia);
    expect(server.mediaStore.listIds()).toEqual([media.id]);
});

test('a post that is still pending at the deadline is rejected', async () => {
    await submitPost(server, 'ana', 'squat');
    const [event] = await server.takeEvents();
    const overdueTime = Timestamp.fromMillis(
        event.data.after.updateTime.toMillis() - 2 * PUBLISH_DEADLINE_MS,
    );
    jest.spyOn(event.data.after, 'updateTime', 'get').mockReturnValueOnce(overdueTime);

    await server.deliverEvent(event);

    expect(await loadRecord('posts', 'squat')).toMatchObject({ state: 'rejected' });
});

test("a deleted post's files are removed by the retry after an outage", async () => {
    const event = await takeDeletionEvent();
    failNextCall('remove');
    await expect(server.deliverEvent(event)).rejects.toThrow(OUTAGE_MESSAGE);

    await server.deliverEvent(event);

    expect(server.mediaStore.listIds()).toEqual([]);
});

test('a trigger does not ask for a retry after a permanent error', async () => {
    const event = await takeDeletionEvent();
    failNextCall('remove', new UserError('Storage is not set up.'));

    await expect(server.deliverEvent(event)).resolves.toBeUndefined();
});
