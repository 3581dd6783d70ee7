import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@core/community';
import { tidyName } from '@core/typedText';
import { MemberList } from '@/components/community/MemberList';
import { MemberScreen } from '@/components/community/MemberScreen';
import { withOwnDraft } from '@/components/community/withOwnDraft';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import { t } from '@/messages';
import { foundList } from '@/store/community';
import { column, space } from '@/theme/metrics';

const TYPING_PAUSE_MS = 300;

export const FindMembersScreen = withOwnDraft(function FindMembersScreen() {
  const [typed, setTyped] = useState('');
  const [name, setName] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setName(tidyName(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <MemberScreen
      title={t('community.findMembers')}
      above={
        <TextField
          autoFocus
          hideLabel
          label={t('community.memberName')}
          placeholder={t('community.memberName')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LIMITS.memberSearch.max}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.field}
        />
      }
    >
      {() =>
        name ? (
          <MemberList list={foundList(name)} emptyMessage={t('community.noMembersFound')} />
        ) : (
          <StatusView icon="search" message={t('community.typeAName')} />
        )
      }
    </MemberScreen>
  );
});

const styles = StyleSheet.create({
  field: { ...column, paddingHorizontal: space.l, marginBottom: space.m },
});
