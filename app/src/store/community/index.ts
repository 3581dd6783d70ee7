export { communityApi } from './mutations';
export {
  authorList,
  BLOCKED_LIST,
  feedList,
  followList,
  foundList,
  SUSPENDED_LIST,
} from './queries';
