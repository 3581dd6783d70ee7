import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedMember } from '@core/community';
import { tidyLine } from '@core/typedText';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';
import { RuledRow } from '../RuledRow';
import { Avatar } from './Avatar';
import { PagedList } from './PagedList';

interface Props {
  /** One of the lists of members in `store/community`. */
  list: string;
  emptyMessage: string;
  /** For members whose profile cannot be opened: the button that brings one back. */
  renderUndo?(member: ListedMember): ReactNode;
}

export function MemberList({ list, emptyMessage, renderUndo }: Props) {
  const navigation = useNavigation();
  const query = communityApi.useMembersInfiniteQuery(list);
  const open = ({ uid }: ListedMember) => navigation.navigate('Profile', { uid });
  return (
    <PagedList
      key={list}
      query={query}
      items={query.currentData?.pages.flatMap(({ users }) => users)}
      idOf={({ uid }) => uid}
      empty={{ icon: 'people-outline', message: emptyMessage }}
      renderItem={(member) => (
        <View style={styles.row}>
          <RuledRow
            title={member.displayName}
            leading={<Avatar of={member} />}
            {...(renderUndo
              ? { actions: renderUndo(member) }
              : { detail: tidyLine(member.bio), onPress: () => open(member) })}
          />
        </View>
      )}
    />
  );
}

// A ruled row brings its own spacing, so it takes back the list's.
const styles = StyleSheet.create({ row: { marginHorizontal: -space.m, marginTop: -space.m } });
