import { MemberScreen } from '@/components/community/MemberScreen';
import { t } from '@/messages';
import { HiddenList } from './HiddenList';

export function HiddenPostsScreen() {
  return <MemberScreen title={t('community.hiddenPosts')}>{() => <HiddenList />}</MemberScreen>;
}
