/** Direct chats, a group and a request for the test logins. Without ffmpeg there is no voice note. */
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { buildMessage } from '../../../functions/domain/chat.js';
import { FORMAT_VERSION, joinIds } from '../../../functions/domain/records.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { WAVEFORM_BAR_COUNT } from '../../../functions/domain/waveform.js';
import { adminDb } from '../../stack/admin.js';
import { hasFfmpeg } from '../../stack/prerequisites.js';
import { uploadBytes } from '../../standIns/serverServices.js';
import createDocuments from '../createDocuments.js';
import generateRecording from '../generateRecording.js';
import readJson from '../readJson.js';
import runAction from '../runAction.js';
import uploadPicture from '../uploadPicture.js';

const CHATS = readJson('content/chats.json');

async function openConversation(name, [owner, ...others], createdAt) {
    if (!name) {
        return (await runAction(owner, 'chat', 'openDirectChat', { userId: others[0].id }))
            .conversationId;
    }
    const conversationId = randomUUID();
    const memberIds = others.map(({ id }) => id);
    await runAction(owner, 'chat', 'createGroup', { conversationId, name, memberIds });
    // The "created the group" notice gets the real time, so it is moved before the messages.
    const { docs } = await adminDb
        .collection('messages')
        .where('conversationId', '==', conversationId)
        .get();
    await docs[0].ref.update({ createdAt: new Date(createdAt) });
    return conversationId;
}

async function uploadAttachment(sender, { picture, viewOnce, durationSec }, { random }) {
    if (picture)
        return { type: viewOnce ? 'viewOnce' : 'photo', ...(await uploadPicture(sender, picture)) };
    if (!durationSec) return null;
    const metadata = { ownerId: sender.id, kind: 'audio', contentType: 'audio/webm' };
    const { id } = await uploadBytes(await generateRecording(durationSec), metadata);
    return {
        type: 'voice',
        id,
        waveform: range(WAVEFORM_BAR_COUNT).map(() => random.nextInteger(20, 90)),
    };
}

async function createMessage(plan, { conversationId, previousId }, town) {
    const { id, sender, createdAt, kind = 'text', body = '', viewOnce = false, isReply } = plan;
    const upload = await uploadAttachment(sender, plan, town);
    const media =
        upload &&
        (await runAction(sender, 'chat', 'attachToMessage', {
            conversationId,
            messageId: id,
            upload,
        }));
    const sharedPost = town.posts.find((post) => post.type === 'reel') ?? town.posts[0];
    const message = buildMessage({
        conversationId,
        senderId: sender.id,
        kind,
        body,
        media,
        viewOnce,
        postId: kind === 'reel_share' ? sharedPost.id : null,
        replyToId: isReply ? previousId : null,
    });
    await createDocuments([{ path: `messages/${id}`, createdAt, ...message }]);
}

function markRead(conversationId, userId, readAt) {
    const presence = {
        v: FORMAT_VERSION,
        conversationId,
        userId,
        isPresent: false,
        heartbeatAt: new Date(readAt),
        readAt,
    };
    return adminDb.doc(`presences/${joinIds(conversationId, userId)}`).set(presence);
}

async function seedChat({ name, handles, messages }, town) {
    const members = handles.map(town.getMember);
    const plans = messages
        .filter(({ kind }) => kind !== 'voice' || hasFfmpeg())
        .map(({ from, minutesAgo, ...plan }) => ({
            ...plan,
            id: randomUUID(),
            sender: town.getMember(from),
            createdAt: town.now - minutesAgo * MINUTE_MS,
        }));
    const conversationId = await openConversation(name, members, plans[0].createdAt - MINUTE_MS);

    for (const [index, plan] of plans.entries()) {
        await createMessage(plan, { conversationId, previousId: plans[index - 1]?.id }, town);
        await markRead(conversationId, plan.sender.id, plan.createdAt);
        if (plan.reaction) {
            const reactor = members.find((member) => member !== plan.sender);
            await runAction(reactor, 'chat', 'setReaction', {
                entry: { receiptId: randomUUID(), sequence: 1 },
                messageId: plan.id,
                emoji: plan.reaction,
            });
        }
    }
}

export default async function seedChats(town) {
    await Promise.all(CHATS.map((chat) => seedChat(chat, town)));
}
