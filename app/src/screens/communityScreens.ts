// The community loads as one piece. With several entries, the web build would move the libraries
// that they share into the start-up bundle.
export { CommentsScreen } from './Comments/CommentsScreen';
export { CommunityScreen } from './Community/CommunityScreen';
export { ComposeScreen } from './Compose/ComposeScreen';
export { EditProfileScreen } from './EditProfile/EditProfileScreen';
export { FindMembersScreen } from './FindMembers/FindMembersScreen';
export { FollowsScreen } from './Follows/FollowsScreen';
export { BlockedScreen } from './Blocked/BlockedScreen';
export { HiddenPostsScreen } from './HiddenPosts/HiddenPostsScreen';
export { ChangePasswordScreen } from './ChangePassword/ChangePasswordScreen';
export { PoliciesScreen } from './Policies/PoliciesScreen';
export { ModerationScreen } from './Moderation/ModerationScreen';
export { ProfileScreen } from './Profile/ProfileScreen';
export { SignInScreen } from './SignIn/SignInScreen';
export { startCommunity } from '@/store/community/startCommunity';
