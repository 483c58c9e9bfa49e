/** Creates two friends and a gym with the longest handles and texts, and a right-to-left name. */
import { MAX_CAPTION_GRAPHEMES } from '../../functions/domain/postSchemas.js';
import { createGroup, openDirectChat, sendPhoto, sendText } from '../support/chat.js';
import { enableDating, listCards, swipeCard } from '../support/dating.js';
import {
    checkIn,
    createGym,
    saveTrainerProfile,
    sharePosition,
    startCollaboration,
} from '../support/gyms.js';
import { uploadImage } from '../support/media.js';
import { createMember, createUniqueName, makeFriends } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';
import { publishStory, uploadVideo, viewStory } from '../support/reelsAndStories.js';
import { createFolder, savePost } from '../support/saved.js';

const RIGHT_TO_LEFT_NAME = 'عبد الرحمن بن محمد الشمري';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen';
const LONG_TITLE = 'Wednesday morning weightlifting workshop';
const SENTENCE = 'Five sets of five, then a long walk home. ';

// createUniqueName adds 9 characters, so a prefix of 15 gives the longest handle.
const createLongHandle = () => createUniqueName('wwwmmm_wwwmmm_w');
const createText = (length) => ''.padEnd(length, SENTENCE);

async function createLifter(name, gym) {
    const member = await createMember({ name, handle: createLongHandle(), homeGymId: gym.id });
    await sharePosition(member, gym.position);
    await checkIn(member, gym, { category: 'bodybuilding' });
    await startCollaboration(gym, member);
    return enableDating(member, { position: gym.position, bio: createText(200) });
}

/** A pure white photo is the worst background for the text over it. */
async function uploadWhitePhoto(author, fields) {
    return { ...(await uploadImage(author, { color: 'white' })), kind: 'image', ...fields };
}

async function addPosts({ member, friend, gym }) {
    const fields = { caption: createText(MAX_CAPTION_GRAPHEMES), gymId: gym.id };
    const post = await publishPost(friend, {
        ...fields,
        type: 'transformation',
        musicTrackId: 'heavy-single',
        taggedUserIds: [member.id],
        collaboratorIds: [gym.id],
        media: [
            await uploadWhitePhoto(friend, { date: '2023-09-28' }),
            await uploadWhitePhoto(friend, { date: '2025-08-28' }),
            await uploadVideo(friend),
        ],
    });
    await addComment(member, post, createText(500));
    await savePost(member, post, await createFolder(member, LONG_TITLE));
    await publishStory(friend, { ...fields, media: [await uploadWhitePhoto(friend)] });
    await viewStory(friend, await publishStory(member));
}

async function addChats({ member, friend }) {
    const chatId = await openDirectChat(friend, member);
    await sendText(friend, chatId, `${RIGHT_TO_LEFT_NAME} ${RIGHT_TO_LEFT_NAME}`);
    await sendText(member, chatId, 'W'.repeat(60));
    await member.call('chat', 'setVanishMode', { conversationId: chatId, vanish: true });
    await sendPhoto(friend, chatId, { viewOnce: true });
    return { chatId, groupId: await createGroup(member, [friend], LONG_TITLE) };
}

async function likeFirstCard(dater) {
    const [card] = await listCards(dater);
    await swipeCard(dater, card);
}

export default async function createStressContent() {
    const gym = await createGym({ name: LONG_TITLE, handle: createLongHandle() });
    const friend = await createLifter(RIGHT_TO_LEFT_NAME, gym);
    const matchedMember = await createLifter(LONG_NAME, gym);
    await likeFirstCard(friend);
    await likeFirstCard(matchedMember);

    const member = await createLifter(LONG_NAME, gym);
    await makeFriends(member, friend);
    await saveTrainerProfile(friend, { gyms: [gym], specialties: ['Olympic lifting', 'Rehab'] });
    const accounts = { member, friend, gym };
    const [chatIds] = await Promise.all([addChats(accounts), addPosts(accounts)]);
    return { ...accounts, ...chatIds };
}
