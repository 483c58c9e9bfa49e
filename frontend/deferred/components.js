/**
 * Everything that Welcome and Home do not need for their first paint. A screen is exported under
 * its route's name. This is one module because Expo moves whatever two dynamic imports share into
 * a script that loads before the first paint.
 */
export { default as MemberListeners } from '../navigation/MemberListeners.js';
export { default as Join } from '../screens/0.1_Join.js';
export { default as SignIn } from '../screens/0.2_SignIn.js';
export { default as CodeSignIn } from '../screens/0.3_CodeSignIn.js';
export { default as PasswordReset } from '../screens/0.4_PasswordReset.js';
export { default as ProfileSetup } from '../screens/0.5_ProfileSetup.js';
export { default as Banned } from '../screens/0.6_Banned.js';
export { default as CommunityRules } from '../screens/0.7_CommunityRules.js';
export { default as Privacy } from '../screens/0.8_Privacy.js';
export { default as Support } from '../screens/0.9_Support.js';
export { default as Create } from '../screens/1.4_Create.js';
export { default as Editor } from '../screens/1.5_Editor.js';
export { default as PostDetails } from '../screens/1.5.1_PostDetails.js';
export { default as TransformationComposer } from '../screens/1.6_TransformationComposer.js';
export { default as Story } from '../screens/1.7_StoryViewer.js';
export { default as Reels } from '../screens/1.8_Reels.js';
export { default as Explore } from '../screens/2_Explore.js';
export { default as ExplorePosts } from '../screens/2.0_ExplorePosts.js';
export { default as Post } from '../screens/2.1_SinglePost.js';
export { default as Member } from '../screens/2.2_Member.js';
export { default as Connections } from '../screens/2.3_Connections.js';
export { default as MemberPosts } from '../screens/2.4_MemberPosts.js';
export { default as Search } from '../screens/2.5_Search.js';
export { default as Progress } from '../screens/3_Progress.js';
export { default as MetricHistory } from '../screens/3.3_MetricHistory.js';
export { default as Meet } from '../screens/4_Meet.js';
export { default as Matches } from '../screens/4.3_Matches.js';
export { default as DatingProfile } from '../screens/4.4_DatingProfile.js';
export { default as You } from '../screens/5_You.js';
export { default as EditProfile } from '../screens/5.1_EditProfile.js';
export { default as DeleteAccount } from '../screens/5.10_DeleteAccount.js';
export { default as Saved } from '../screens/5.2_Saved.js';
export { default as SavedFolder } from '../screens/5.2.1_SavedFolder.js';
export { default as SavedPosts } from '../screens/5.2.2_SavedPosts.js';
export { default as Settings } from '../screens/5.3_Settings.js';
export { default as BlockedUsers } from '../screens/5.6_BlockedUsers.js';
export { default as ModerationQueue } from '../screens/5.7_ModerationQueue.js';
export { default as ModerationReview } from '../screens/5.7.1_ModerationReview.js';
export { default as NotificationSettings } from '../screens/5.8_NotificationSettings.js';
export { default as ChangePassword } from '../screens/5.9_ChangePassword.js';
