export { communityApi } from './mutations';
export { authorList, feedList } from './queries';
