/** Every area's manifest: `{ actions, triggers, sweeps }`. */
import accounts from './accounts/area.js';
import activity from './activity/area.js';
import auth from './auth/area.js';
import blocks from './blocks/area.js';
import chat from './chat/area.js';
import comments from './comments/area.js';
import crashes from './crashes/area.js';
import dating from './dating/area.js';
import explore from './explore/area.js';
import feed from './feed/area.js';
import follows from './follows/area.js';
import gyms from './gyms/area.js';
import likes from './likes/area.js';
import limits from './limits/area.js';
import location from './location/area.js';
import media from './media/area.js';
import moderation from './moderation/area.js';
import posts from './posts/area.js';
import privacy from './privacy/area.js';
import saved from './saved/area.js';
import search from './search/area.js';
import stories from './stories/area.js';
import streaks from './streaks/area.js';

export default {
    accounts,
    activity,
    auth,
    blocks,
    chat,
    comments,
    crashes,
    dating,
    explore,
    feed,
    follows,
    gyms,
    likes,
    limits,
    location,
    media,
    moderation,
    posts,
    privacy,
    saved,
    search,
    stories,
    streaks,
};
